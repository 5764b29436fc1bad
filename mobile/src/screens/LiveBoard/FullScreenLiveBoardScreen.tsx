import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect } from 'react';

import { IconButton, Screen, ScreenHeader } from '../../components/ui';
import { useBoard } from '../../hooks/useBoard';
import { capitalize, useTranslation } from '../../locales';
import { LiveBoardContent } from './LiveBoardContent';
import { useProgressSummary } from './useProgressSummary';

/** Lifts the app's portrait lock. A device that refuses, such as an iPad, rotates by itself. */
function useAnyOrientation(): void {
  useEffect(() => {
    unlockAsync().catch(() => undefined);
    return () => void lockAsync(OrientationLock.PORTRAIT_UP).catch(() => undefined);
  }, []);
}

/** The Live board for a reception desk: it covers the tabs and keeps the display on. */
export function FullScreenLiveBoardScreen() {
  const { t, formatDay } = useTranslation();
  const navigation = useNavigation();
  const { view } = useBoard();
  const summary = useProgressSummary();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnyOrientation();

  return (
    <Screen>
      <ScreenHeader
        title={summary ?? t('liveBoard.title')}
        subtitle={view ? capitalize(formatDay(view.date)) : undefined}
        actions={
          <IconButton
            icon="contract"
            label={t('liveBoard.exitFullScreen')}
            onPress={navigation.goBack}
          />
        }
      />
      <LiveBoardContent />
    </Screen>
  );
}
