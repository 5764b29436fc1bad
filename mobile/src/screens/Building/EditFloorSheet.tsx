import { deleteFloor, renameFloor } from '../../api/building';
import { NameSheet } from '../../components/NameSheet';
import { getBeds } from '../../domain/bedGroups';
import type { FloorView } from '../../domain/boardView';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { DeleteButton } from './DeleteButton';

export function EditFloorSheet({ floor, onClose }: { floor: FloorView; onClose: () => void }) {
  const { t } = useTranslation();
  const beds = getBeds(floor.rooms);
  const lossMessage = t('building.deletion.floor', {
    rooms: t('common.roomCount', { count: floor.rooms.length }),
    beds: t('common.bedCount', { count: beds.length }),
  });

  return (
    <NameSheet
      title={t('building.floor.edit')}
      label={t('building.floor.name')}
      initialName={floor.name}
      onSave={(name) => renameFloor(floor.id, name).then(refreshBoard)}
      onClose={onClose}
    >
      <DeleteButton
        label={t('building.floor.delete')}
        question={t('building.deletion.title', { name: floor.name })}
        message={floor.rooms.length > 0 ? lossMessage : t('building.deletion.emptyFloor')}
        beds={beds}
        onDelete={() => deleteFloor(floor.id)}
      />
    </NameSheet>
  );
}
