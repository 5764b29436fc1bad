import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { isBlocked, type PendingWrite } from '../../domain/pendingWrite';
import { joinFacts } from '../../domain/text';
import { useTranslation } from '../../locales';
import { getServices } from '../../services/registry';
import { spacing, type Tone } from '../../theme';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { PendingWriteStatus } from '../sync/PendingWriteStatus';
import { AppText, IconCircle, type IconName } from '../ui';

type Props = PropsWithChildren<{
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Shown in one line below the title, such as the author and the time. */
  details: (string | null | undefined)[];
  photoUrl?: string | null;
  /** The queued write of a row that the server does not have yet. It brings its own photo. */
  write?: PendingWrite;
}>;

/** A note, an extra-time entry or a request, saved or still on this phone. */
export function ReportRow({ icon, tone, title, details, photoUrl, write, children }: Props) {
  const { t } = useTranslation();
  const url = write?.photo ? getServices().photoStore.getUri(write.photo.id) : photoUrl;
  // A status without buttons lines up with the text; one with buttons takes the full width.
  const isWaiting = write?.status === 'queued' && !isBlocked(write);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.body}>
          <View>
            <AppText>{title}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {joinFacts(...details)}
            </AppText>
          </View>
          {children}
          {url ? <PhotoThumbnail url={url} label={t('reports.photo.preview')} /> : null}
          {isWaiting && (
            <View style={styles.status}>
              <PendingWriteStatus write={write} />
            </View>
          )}
        </View>
      </View>
      {write && !isWaiting && <PendingWriteStatus write={write} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  body: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  status: { alignSelf: 'stretch' },
});
