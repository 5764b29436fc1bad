import { useTranslation } from '../../locales';
import { Notice } from './Notice';

/** Sits above cached data whose refresh failed. */
export function StaleLine({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={t('common.stale')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
