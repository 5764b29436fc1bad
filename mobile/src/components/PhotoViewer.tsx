import { StatusBar } from 'expo-status-bar';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';

import { useTranslation } from '../locales';
import { darkColors, spacing } from '../theme';
import { Photo } from './Photo';
import { IconButton } from './ui';

const MAX_SCALE = 4;

type Props = { url: string; label: string; onClose: () => void };

/** A full-screen photo, open while mounted. A pinch or double tap zooms; a swipe down closes. */
export function PhotoViewer({ url, label, onClose }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, right } = useSafeAreaInsets();

  function handleSwipe(direction: SwipeDirection) {
    if (direction === 'down') onClose();
  }

  return (
    <Modal
      aria-label={label}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop} onAccessibilityEscape={onClose}>
        <StatusBar style="light" />
        <ResumableZoom maxScale={MAX_SCALE} onSwipe={handleSwipe}>
          <Photo url={url} label={label} contentFit="contain" style={{ width, height }} />
        </ResumableZoom>
        <View style={[styles.close, { top: top + spacing.sm, right: right + spacing.md }]}>
          <IconButton icon="close" size="large" label={t('common.close')} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: darkColors.background },
  close: { position: 'absolute' },
});
