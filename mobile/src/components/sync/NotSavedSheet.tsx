import { StyleSheet, View } from 'react-native';

import { getWriteText, getWriteTitle, listBeds } from '../../domain/describeWrite';
import type { PendingWrite } from '../../domain/pendingWrite';
import { useTranslation } from '../../locales';
import { removeWrite } from '../../stores/writeQueueStore';
import { spacing } from '../../theme';
import { AppText, Button, Group, IconCircle, ListRow, Sheet, type IconName } from '../ui';
import { PendingWriteStatus } from './PendingWriteStatus';

const ICONS: Record<PendingWrite['kind'], IconName> = {
  beds: 'bed-outline',
  note: 'create-outline',
  extraTime: 'timer-outline',
  request: 'hand-left-outline',
};

function UnsavedWrite({ write }: { write: PendingWrite }) {
  const { t, formatDateTime } = useTranslation();
  const text = write.kind === 'beds' ? listBeds(t, write) : getWriteText(t, write);

  return (
    <View style={styles.write}>
      <ListRow
        leading={<IconCircle icon={ICONS[write.kind]} />}
        title={getWriteTitle(t, write)}
        subtitle={formatDateTime(write.occurredAt)}
      />
      {text !== '' && <AppText selectable>{text}</AppText>}
      <PendingWriteStatus write={write} />
    </View>
  );
}

type Props = { writes: PendingWrite[]; onClose: () => void };

/** Lists the writes that wait for the user: rejected ones, drafts, and one that blocks the queue. */
export function NotSavedSheet({ writes, onClose }: Props) {
  const { t } = useTranslation();
  const rejectedWrites = writes.filter((write) => write.status === 'rejected');

  return (
    <Sheet
      title={t('sync.notSaved')}
      subtitle={t('sync.notSavedSubtitle')}
      closeLabel={t('common.close')}
      onClose={onClose}
      footer={
        rejectedWrites.length > 1 ? (
          <Button
            label={t('sync.dismissAll')}
            onPress={() => rejectedWrites.forEach((write) => removeWrite(write.id))}
          />
        ) : undefined
      }
    >
      <Group>
        {writes.map((write) => (
          <UnsavedWrite key={write.id} write={write} />
        ))}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  write: { gap: spacing.xs, paddingTop: spacing.xxs, paddingBottom: spacing.md },
});
