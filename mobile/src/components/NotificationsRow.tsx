import { Linking } from 'react-native';

import { useTranslation } from '../locales';
import { usePushStore } from '../stores/pushStore';
import { requestPushPermission } from '../sync/push';
import { ListRow } from './ui';

/** Shows the permission. It asks while the OS still allows that, then opens the phone's settings. */
export function NotificationsRow() {
  const { t } = useTranslation();
  const permission = usePushStore((state) => state.permission);
  const isOn = permission === 'granted';

  return (
    <ListRow
      icon={isOn ? 'notifications-outline' : 'notifications-off-outline'}
      title={t('inbox.push.title')}
      subtitle={isOn ? undefined : t('inbox.push.offHint')}
      value={t(isOn ? 'inbox.push.on' : 'inbox.push.off')}
      onPress={permission === 'undetermined' ? requestPushPermission : () => Linking.openSettings()}
    />
  );
}
