import { StyleSheet } from 'react-native';

import { Button, showToast } from '../../components/ui';
import { useMarkInboxRead, useUnreadCount } from '../../hooks/useInbox';
import { translateError, useTranslation } from '../../locales';
import { spacing } from '../../theme';

/** Renders nothing while no entry is unread. */
export function MarkAllReadButton() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const { mutate: markRead } = useMarkInboxRead();
  if (unreadCount === 0) return null;

  function markAllRead() {
    markRead({}, { onError: (error) => showToast(translateError(t, error), 'error') });
  }

  return (
    <Button
      variant="plain"
      size="small"
      label={t('inbox.markAllRead')}
      onPress={markAllRead}
      style={styles.button}
    />
  );
}

// The button takes no more height than its heading, so the list stays still when it goes.
const styles = StyleSheet.create({
  button: { maxWidth: '60%', marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
