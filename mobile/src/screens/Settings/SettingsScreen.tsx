import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Card, Screen, ScreenHeader, ScreenScroll } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useTranslation } from '../../locales';
import { sizes, spacing } from '../../theme';
import { HostelSettings } from './HostelSettings';
import { PersonalSettings } from './PersonalSettings';
import { PrivacySettings } from './PrivacySettings';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader title={t('common.settings')} onBack={navigation.goBack} />
      <ScreenScroll contentContainerStyle={styles.content}>
        <ProfileCard />
        <PersonalSettings />
        <HostelSettings />
        <PrivacySettings />
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}

function ProfileCard() {
  const { t } = useTranslation();
  const { user } = useAccount();

  return (
    <Card>
      <View style={styles.profile}>
        <Avatar name={user.displayName} size="large" />
        <View style={styles.profileText}>
          <AppText variant="heading">{user.displayName}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`common.roles.${user.role}`)}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {user.email ?? user.username}
          </AppText>
        </View>
      </View>
      <SignOutButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  profileText: { flex: 1 },
});
