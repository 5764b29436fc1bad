import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LanguageSheet } from '../../components/LanguageSheet';
import { AppText, Button, Screen, ScreenScroll } from '../../components/ui';
import { LANGUAGE_NAMES, useTranslation } from '../../locales';
import { chooseLanguage } from '../../stores/language';
import { sizes, spacing } from '../../theme';
import { WelcomeRoom } from './WelcomeRoom';

export function WelcomeScreen() {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <Screen>
      <ScreenScroll contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.heading}>
            <AppText variant="display" role="heading">
              Topsheet
            </AppText>
            <AppText variant="lead" color="textSecondary">
              {t('auth.welcome.tagline')}
            </AppText>
          </View>
          <WelcomeRoom />
        </View>
        <View style={styles.actions}>
          <Button
            label={t('auth.welcome.manager')}
            onPress={() => navigation.navigate('ManagerSignIn')}
          />
          <Button
            variant="soft"
            label={t('auth.welcome.housekeeper')}
            onPress={() => navigation.navigate('HousekeeperSignIn')}
          />
          <Button
            variant="plain"
            size="small"
            icon="language"
            label={LANGUAGE_NAMES[language]}
            accessibilityLabel={`${t('settings.language')}, ${LANGUAGE_NAMES[language]}`}
            onPress={() => setIsChoosingLanguage(true)}
          />
        </View>
      </ScreenScroll>
      {isChoosingLanguage && (
        <LanguageSheet
          value={language}
          onChange={chooseLanguage}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.md,
  },
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
