import { Image } from 'expo-image';
import { useState } from 'react';
import { Keyboard, Linking, View } from 'react-native';

import type { PhotoReport } from '../../domain/report';
import { useAccount } from '../../hooks/useAccount';
import { useTranslation } from '../../locales';
import { getServices } from '../../services/registry';
import { pickReportPhoto } from '../../stores/interruptedReport';
import { createStyles, radius, spacing } from '../../theme';
import { ActionTiles } from '../board/ActionTiles';
import { AppText, Button, IconButton, Notice } from '../ui';
import { CameraModal } from './CameraModal';

type Props = {
  /** The surrounding form with its current values, which include the photo's URI. */
  report: PhotoReport;
  onChange: (photoUri: string | null) => void;
};

/** Attaches one photo from the camera or the library. When one is refused, it offers the other. */
export function PhotoField({ report, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = useAccount();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [refusedSource, setRefusedSource] = useState<'camera' | 'library' | null>(null);
  const photoUri = report.values?.photoUri;

  function attachPhoto(uri: string) {
    setIsCameraOpen(false);
    setRefusedSource(null);
    onChange(uri);
  }

  function reportCameraRefusal() {
    setIsCameraOpen(false);
    setRefusedSource('camera');
  }

  async function openCamera() {
    Keyboard.dismiss();
    const isAllowed = await getServices()
      .photoSource.requestCameraPermission()
      .catch(() => false);
    if (isAllowed) setIsCameraOpen(true);
    else reportCameraRefusal();
  }

  async function openLibrary() {
    try {
      const uri = await pickReportPhoto(user.id, report);
      if (uri) attachPhoto(uri);
    } catch {
      setRefusedSource('library');
    }
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('reports.photo.label')}</AppText>
      {refusedSource && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          message={t(`reports.photo.${refusedSource}Unavailable`)}
        />
      )}
      {photoUri ? (
        <View>
          <Image
            accessible
            alt={t('reports.photo.preview')}
            source={photoUri}
            style={styles.preview}
          />
          <View style={styles.removeButton}>
            <IconButton
              size="large"
              color="danger"
              icon="trash-outline"
              label={t('reports.photo.remove')}
              onPress={() => onChange(null)}
            />
          </View>
        </View>
      ) : (
        <ActionTiles
          actions={[
            {
              icon: 'camera',
              tone: 'primary',
              label: t('reports.photo.take'),
              onPress: openCamera,
            },
            {
              icon: 'images',
              tone: 'primary',
              label: t('reports.photo.choose'),
              onPress: openLibrary,
            },
          ]}
        />
      )}
      {refusedSource && (
        <Button
          variant="plain"
          label={t('reports.photo.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
      {isCameraOpen && (
        <CameraModal
          onCapture={attachPhoto}
          onUnavailable={reportCameraRefusal}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xs },
  preview: { height: 160, borderRadius: radius.field, backgroundColor: colors.surfaceVariant },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
