import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../locales';
import { EmptyState } from '../ui';

export function NoRoomsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="business"
      title={t('today.noRooms.title')}
      message={t('today.noRooms.message')}
      action={{ label: t('today.noRooms.action'), onPress: () => navigation.navigate('Building') }}
    />
  );
}
