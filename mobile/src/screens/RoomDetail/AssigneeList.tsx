import { StyleSheet, View } from 'react-native';

import { Avatar, Group, IconCircle, ListRow, Notice, SectionHeader } from '../../components/ui';
import type { AssignmentView, BedView, RoomView } from '../../domain/boardView';
import { summarizeBeds } from '../../domain/describeBeds';
import { getProgress } from '../../domain/progress';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';

const MAX_LISTED_LABELS = 8;

/** Who holds which beds of `room`, with their instructions. */
export function AssigneeList({ room }: { room: RoomView }) {
  const { t } = useTranslation();
  const unassignedBeds = room.beds.filter((bed) => bed.assignee === null);
  if (room.beds.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('roomDetail.assignedTo')} />
      <Group>
        {room.assignments.map((assignment) => (
          <AssigneeRow key={assignment.id} assignment={assignment} roomBeds={room.beds} />
        ))}
        {unassignedBeds.length > 0 && (
          <ListRow
            leading={<IconCircle icon="person-outline" tone="neutral" />}
            title={t('roomDetail.nobody')}
            subtitle={
              room.assignments.length > 0
                ? summarizeBeds(t, unassignedBeds, MAX_LISTED_LABELS)
                : undefined
            }
          />
        )}
      </Group>
    </>
  );
}

type RowProps = { assignment: AssignmentView; roomBeds: BedView[] };

function AssigneeRow({ assignment: { housekeeper, bedIds, instructions }, roomBeds }: RowProps) {
  const { t } = useTranslation();
  const isWholeRoom = bedIds.length === 0;
  const beds = roomBeds.filter((bed) => isWholeRoom || bedIds.includes(bed.id));
  const { cleanCount, totalCount } = getProgress(beds);

  return (
    <View style={instructions ? styles.withInstructions : undefined}>
      <ListRow
        leading={<Avatar name={housekeeper.displayName} />}
        title={housekeeper.displayName}
        subtitle={
          isWholeRoom ? t('reports.note.wholeRoom') : summarizeBeds(t, beds, MAX_LISTED_LABELS)
        }
        value={totalCount > 0 ? `${cleanCount}/${totalCount}` : undefined}
      />
      {instructions ? <Notice icon="chatbubble-ellipses-outline" message={instructions} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ withInstructions: { paddingBottom: spacing.md } });
