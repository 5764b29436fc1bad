import { ActivityIndicator } from 'react-native';

import { Group, Icon, ListRow } from '../../components/ui';
import type { RoomView } from '../../domain/boardView';
import type { RoomChoice, RoomChoiceGroup } from '../../domain/roomChoices';
import { joinFacts } from '../../domain/text';
import { useTranslation, type Translate } from '../../locales';
import { useColors } from '../../theme';

/** A sheet mounts every row, so a large hostel reaches the rest by searching. */
const MAX_ROW_COUNT = 30;

function describeChoice(t: Translate, { room, toDoCount, holders }: RoomChoice): string {
  const work = toDoCount > 0 && t('assign.toCleanCount', { count: toDoCount });
  const names = holders.map((person) => person.displayName).join(', ');
  return joinFacts(work, names || room.floor.name);
}

type Props = RoomChoiceGroup & {
  savingRoomId: string | null;
  onChoose: (room: RoomView) => void;
};

export function RoomChoiceList({ category, choices, savingRoomId, onChoose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const hiddenCount = choices.length - MAX_ROW_COUNT;
  const footnotes = [
    hiddenCount > 0 && t('requests.picker.moreRooms', { count: hiddenCount }),
    category === 'assigned' && t('requests.picker.reassignHint'),
  ].filter(Boolean);

  return (
    <Group title={t(`requests.picker.${category}`)} footnote={footnotes.join(' ') || undefined}>
      {choices.slice(0, MAX_ROW_COUNT).map((choice) => (
        <ListRow
          key={choice.room.id}
          title={choice.room.name}
          subtitle={describeChoice(t, choice)}
          disabled={savingRoomId !== null}
          trailing={
            choice.room.id === savingRoomId ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon name="add-circle-outline" size={26} color="primary" />
            )
          }
          onPress={() => onChoose(choice.room)}
        />
      ))}
    </Group>
  );
}
