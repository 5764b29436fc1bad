import { Avatar, ChoiceRow, Group, Sheet } from '../../components/ui';
import type { BedGroup } from '../../domain/bedGroups';
import type { PersonShare } from '../../domain/split';
import { useTranslation } from '../../locales';
import { describeShare } from './shareText';

type Props = {
  group: BedGroup;
  currentPersonId: string;
  shares: readonly PersonShare[];
  onMove: (personId: string) => void;
  onClose: () => void;
};

export function MoveRoomSheet({ group, currentPersonId, shares, onMove, onClose }: Props) {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t('assign.split.moveRoom', { room: group.room.name })}
      subtitle={t('assign.split.moveTo', { count: group.beds.length })}
      onClose={onClose}
    >
      <Group>
        {shares.map((share) => (
          <ChoiceRow
            key={share.person.id}
            title={share.person.displayName}
            subtitle={describeShare(t, share)}
            leading={<Avatar name={share.person.displayName} />}
            isChecked={share.person.id === currentPersonId}
            onPress={() => {
              onMove(share.person.id);
              onClose();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
