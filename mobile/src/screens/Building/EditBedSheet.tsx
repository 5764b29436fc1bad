import { deleteBed, renameBed } from '../../api/building';
import { limits } from '../../api/limits';
import { NameSheet } from '../../components/NameSheet';
import { Notice } from '../../components/ui';
import type { BedView, RoomView } from '../../domain/boardView';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { DeleteButton } from './DeleteButton';

type Props = { bed: BedView; room: RoomView; onClose: () => void };

export function EditBedSheet({ bed, room, onClose }: Props) {
  const { t } = useTranslation();
  const isRequired = room.type === 'private' && room.beds.length === 1;

  return (
    <NameSheet
      title={t('building.beds.named', { label: bed.label })}
      label={t('building.beds.label')}
      initialName={bed.label}
      maxLength={limits.bedLabelLength}
      onSave={(label) => renameBed(bed.id, label).then(refreshBoard)}
      onClose={onClose}
    >
      {isRequired ? (
        <Notice message={t('errors.codes.last_bed')} />
      ) : (
        <DeleteButton
          label={t('building.beds.delete')}
          question={t('building.deletion.bedTitle', { label: bed.label })}
          message={t('building.deletion.bed', { room: room.name })}
          beds={[bed]}
          onDelete={() => deleteBed(bed.id)}
        />
      )}
    </NameSheet>
  );
}
