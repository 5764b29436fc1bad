import { useNavigation } from '@react-navigation/native';

import { SettingsButton } from '../../components/SettingsButton';
import { Screen, ScreenHeader } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useInbox } from '../../hooks/useInbox';
import { useTranslation } from '../../locales';
import { InboxList } from './InboxList';

/** A tab for a manager, and a pushed screen for a housekeeper. */
export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useAccount().user.role === 'manager';
  const firstPage = useInbox().data?.pages[0];
  const count = firstPage?.unreadCount ?? 0;
  const status = count > 0 ? t('inbox.unreadCount', { count }) : t('inbox.allRead');

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.inbox')}
        subtitle={firstPage?.entries.length ? status : undefined}
        onBack={isManager ? undefined : navigation.goBack}
        actions={isManager && <SettingsButton />}
      />
      <InboxList />
    </Screen>
  );
}
