import { useNavigation } from '@react-navigation/native';

import { SettingsButton } from '../../components/SettingsButton';
import { IconButton, Screen, ScreenHeader } from '../../components/ui';
import { useTranslation } from '../../locales';
import { LiveBoardContent } from './LiveBoardContent';
import { useProgressSummary } from './useProgressSummary';

export function LiveBoardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useProgressSummary();

  return (
    <Screen>
      <ScreenHeader
        title={t('liveBoard.title')}
        subtitle={summary}
        actions={
          <>
            {summary !== undefined && (
              <IconButton
                icon="expand"
                label={t('liveBoard.enterFullScreen')}
                onPress={() => navigation.navigate('FullScreenLiveBoard')}
              />
            )}
            <SettingsButton />
          </>
        }
      />
      <LiveBoardContent />
    </Screen>
  );
}
