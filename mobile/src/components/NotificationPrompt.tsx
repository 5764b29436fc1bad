import { StyleSheet, View } from 'react-native';

import { useAccount } from '../hooks/useAccount';
import { useTranslation } from '../locales';
import { updatePushState, usePushStore } from '../stores/pushStore';
import { requestPushPermission } from '../sync/push';
import { spacing } from '../theme';
import { AppText, Button, ButtonRow, Card, IconCircle } from './ui';

/** Says what notifications are for before the OS asks. Renders nothing once it is answered. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isVisible = usePushStore(
    (state) => state.permission === 'undetermined' && !state.isPromptDismissed,
  );
  if (!isVisible) return null;

  const dismiss = () => updatePushState({ isPromptDismissed: true });

  function allowNotifications() {
    dismiss();
    requestPushPermission();
  }

  return (
    <Card>
      <View style={styles.header}>
        <IconCircle icon="notifications-outline" />
        <View style={styles.text}>
          <AppText variant="bodyStrong" role="heading">
            {t('inbox.push.promptTitle')}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`inbox.push.promptMessage.${user.role}`)}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button variant="soft" label={t('inbox.push.dismiss')} onPress={dismiss} />
        <Button label={t('inbox.push.allow')} onPress={allowNotifications} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
