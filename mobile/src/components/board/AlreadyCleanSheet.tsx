import { getBeds, type BedGroup } from '../../domain/bedGroups';
import { formatBedLabels } from '../../domain/describeBeds';
import { useTranslation } from '../../locales';
import { ConfirmSheet, Group, ListRow } from '../ui';

type Props = { groups: readonly BedGroup[]; onConfirm: () => void; onClose: () => void };

/** Asks before beds that ended yesterday dirty are shown as ready, and names each of them. */
export function AlreadyCleanSheet({ groups, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const count = getBeds(groups).length;

  return (
    <ConfirmSheet
      variant="filled"
      title={t('today.alreadyClean.title', { count })}
      message={t('today.alreadyClean.message', { count })}
      confirmLabel={t('today.alreadyClean.confirm', { count })}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Group>
        {groups.map(({ room, beds }) => (
          <ListRow key={room.id} title={room.name} subtitle={formatBedLabels(t, beds)} />
        ))}
      </Group>
    </ConfirmSheet>
  );
}
