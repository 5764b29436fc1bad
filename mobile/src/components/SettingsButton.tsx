import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../hooks/useAccount';
import { useTranslation } from '../locales';
import { TOUCH_SLOP } from '../theme';
import { Avatar, PressableScale } from './ui';

/** The user's avatar in a screen header. It opens Settings. */
export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();

  return (
    <PressableScale
      aria-label={t('common.settings')}
      hitSlop={TOUCH_SLOP}
      onPress={() => navigation.navigate('Settings')}
    >
      <Avatar name={user.displayName} size="header" backgroundColor="surface" />
    </PressableScale>
  );
}
