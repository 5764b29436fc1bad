import { StyleSheet, View } from 'react-native';

import { explainRejection, getWriteText, listBeds } from '../../domain/describeWrite';
import { isBlocked, type PendingWrite } from '../../domain/pendingWrite';
import { useUploadProgress } from '../../hooks/useWrites';
import { useTranslation } from '../../locales';
import { removeWrite, retryUpload, sendWithoutPhoto } from '../../stores/writeQueueStore';
import { spacing } from '../../theme';
import { copyText } from '../copyText';
import { AppText, Button, ButtonRow, Notice, ProgressBar, Tag } from '../ui';
import { DiscardButton } from './DiscardButton';

type Props = { write: PendingWrite };

function QueuedStatus({ write }: Props) {
  const { t } = useTranslation();
  const fraction = useUploadProgress(write.id);

  if (fraction === null) {
    return (
      <View style={styles.tagRow}>
        <Tag icon="cloud-offline" label={t('common.bed.pendingSync')} />
      </View>
    );
  }
  return (
    <View style={styles.status}>
      <AppText variant="secondary" color="textSecondary">
        {t('sync.uploading', { percent: Math.round(fraction * 100) })}
      </AppText>
      <ProgressBar value={fraction} total={1} />
    </View>
  );
}

function DraftStatus({ write }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      <Button icon="refresh" label={t('sync.uploadFailed')} onPress={() => retryUpload(write.id)} />
      <ButtonRow isProportional>
        <Button
          variant="soft"
          label={t('sync.sendWithoutPhoto')}
          onPress={() => sendWithoutPhoto(write.id)}
        />
        <DiscardButton write={write} />
      </ButtonRow>
    </View>
  );
}

function BlockedStatus({ write }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      <Notice tone="warning" icon="warning" message={t('sync.blocked')} />
      <DiscardButton write={write} />
    </View>
  );
}

function RejectedStatus({ write }: Props) {
  const { t } = useTranslation();
  const text = getWriteText(t, write);

  const messages = write.rejections.map((rejection) => {
    const reason = explainRejection(t, write, rejection);
    const subject =
      write.kind === 'beds' && write.rejections.length > 1
        ? listBeds(t, write, rejection.bedIds)
        : t('sync.notSaved');
    return `${subject}. ${reason}`;
  });

  return (
    <View style={styles.status}>
      <Notice tone="danger" icon="alert-circle" message={messages.join('\n')} />
      <ButtonRow>
        {text !== '' && (
          <Button
            variant="soft"
            label={t('sync.copyText')}
            onPress={() => copyText(t, text, t('sync.copied'))}
          />
        )}
        <Button variant="soft" label={t('sync.dismiss')} onPress={() => removeWrite(write.id)} />
      </ButtonRow>
    </View>
  );
}

/** Says how far a write has got, with the actions that it waits for. */
export function PendingWriteStatus({ write }: Props) {
  if (write.status === 'draft') return <DraftStatus write={write} />;
  if (write.status === 'rejected') return <RejectedStatus write={write} />;
  return isBlocked(write) ? <BlockedStatus write={write} /> : <QueuedStatus write={write} />;
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
  tagRow: { flexDirection: 'row' },
});
