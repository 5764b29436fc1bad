import { useNavigation } from '@react-navigation/native';

import { useUnreadCount } from '../hooks/useInbox';
import { useTranslation } from '../locales';
import { IconButton } from './ui';

/** Opens a housekeeper's inbox from a screen header, and shows the unread count. */
export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const label = t('common.tabs.inbox');

  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('common.tabs.labelWithBadge', { label, count }) : label}
      badgeCount={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
