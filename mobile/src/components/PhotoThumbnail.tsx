import { useState } from 'react';

import { useTranslation } from '../locales';
import { createStyles, radius } from '../theme';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { PressableScale } from './ui';

type Props = {
  /** A `photoUrl` of the API, or the URI of a local file. */
  url: string;
  label: string;
  size?: 'small' | 'wide';
};

/** A cropped photo that opens full screen. */
export function PhotoThumbnail({ url, label, size = 'small' }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <PressableScale
        aria-label={label}
        accessibilityHint={t('notes.photo.openHint')}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, styles[size]]}
      >
        <Photo
          key={url}
          url={url}
          label={label}
          isCompact={size === 'small'}
          style={styles.photo}
        />
      </PressableScale>
      {isViewerOpen && (
        <PhotoViewer url={url} label={label} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colors.surfaceVariant },
  small: { width: 72, height: 72 },
  wide: { width: '100%', maxWidth: 480, aspectRatio: 16 / 9 },
  photo: { flex: 1 },
}));
