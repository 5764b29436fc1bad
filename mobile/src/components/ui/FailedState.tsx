import { translateError, useTranslation } from '../../locales';
import { EmptyState } from './EmptyState';

/** Replaces content that could not be loaded: the cause, and Retry. */
export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline"
      tone="danger"
      title={t('common.loadFailed')}
      message={translateError(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
