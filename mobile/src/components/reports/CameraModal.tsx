import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useFloatingBarOffset } from '../../hooks/useBottomSpace';
import { useTranslation } from '../../locales';
import { createStyles, darkColors, radius, sizes, spacing } from '../../theme';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  IconButton,
  PressableScale,
  Screen,
  ScreenHeader,
} from '../ui';
import { SurfaceContext } from '../ui/SurfaceContext';

const SHUTTER_SIZE = 80;

type Props = {
  onCapture: (photoUri: string) => void;
  /** Called when the camera cannot start, for example on a device without one. */
  onUnavailable: () => void;
  onClose: () => void;
};

/** The capture screen: a viewfinder, then a review of the picture. Needs the camera permission. */
export function CameraModal({ onCapture, onUnavailable, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useFloatingBarOffset();
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const [isLightOn, setIsLightOn] = useState(false);
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const isBusy = status === 'starting' || status === 'capturing';

  async function takePicture() {
    setStatus('capturing');
    const picture = await cameraRef.current?.takePictureAsync().catch(() => undefined);
    setPhotoUri(picture?.uri ?? null);
    setStatus(picture ? 'ready' : 'failed');
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <SurfaceContext value="background">
        <Screen>
          <ScreenHeader title={t('reports.camera.title')} onBack={onClose} />
          <View style={[styles.body, { paddingBottom }]}>
            <View style={styles.viewfinder}>
              <CameraView
                ref={cameraRef}
                enableTorch={isLightOn && !photoUri}
                onCameraReady={() => setStatus('ready')}
                onMountError={onUnavailable}
                style={StyleSheet.absoluteFill}
              />
              {photoUri && (
                <Image
                  accessible
                  alt={t('reports.photo.preview')}
                  source={photoUri}
                  contentFit="contain"
                  style={styles.review}
                />
              )}
            </View>
            {status === 'failed' && <ErrorNotice message={t('reports.camera.failed')} />}
            <View style={styles.controls}>
              {photoUri ? (
                <ButtonRow>
                  <Button
                    variant="soft"
                    label={t('reports.camera.retake')}
                    onPress={() => setPhotoUri(null)}
                  />
                  <Button label={t('reports.camera.use')} onPress={() => onCapture(photoUri)} />
                </ButtonRow>
              ) : (
                <View style={styles.shutterRow}>
                  <PressableScale
                    aria-label={t('reports.camera.shutter')}
                    disabled={isBusy}
                    onPress={takePicture}
                    style={[styles.shutter, isBusy && styles.busy]}
                  >
                    <View style={styles.shutterCenter} />
                  </PressableScale>
                  <IconButton
                    size="large"
                    variant={isLightOn ? 'filled' : 'soft'}
                    icon={isLightOn ? 'flashlight' : 'flashlight-outline'}
                    label={t(isLightOn ? 'reports.camera.lightOff' : 'reports.camera.lightOn')}
                    onPress={() => setIsLightOn(!isLightOn)}
                  />
                </View>
              )}
            </View>
          </View>
        </Screen>
      </SurfaceContext>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  body: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.md },
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: darkColors.background,
  },
  review: { flex: 1, backgroundColor: darkColors.background },
  controls: { justifyContent: 'center', minHeight: SHUTTER_SIZE },
  shutterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    // Balances the light button, so that the shutter is in the middle of the screen.
    paddingLeft: sizes.control + spacing.xxl,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xxs,
    borderWidth: spacing.xxs,
    borderColor: colors.primary,
    borderRadius: radius.pill,
  },
  shutterCenter: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.primary },
  busy: { opacity: 0.45 },
}));
