import type { FallbackProps } from 'react-error-boundary';

import { EmptyState, Screen, ScreenScroll } from '../../components/ui';
import { useTranslation } from '../../locales';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          icon="alert"
          tone="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.restart'), onPress: resetErrorBoundary }}
        />
      </ScreenScroll>
    </Screen>
  );
}
