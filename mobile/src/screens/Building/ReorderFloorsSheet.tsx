import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { reorderFloors } from '../../api/building';
import type { Floor } from '../../api/types';
import { Button, ErrorNotice, Group, IconButton, ListRow, Sheet } from '../../components/ui';
import { translateError, useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';

type Props = { floors: readonly Floor[]; onClose: () => void };

export function ReorderFloorsSheet({ floors, onClose }: Props) {
  const { t } = useTranslation();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  // A floor that another phone adds meanwhile goes last, and one that it deletes drops out.
  const orderedFloors = [
    ...chosenIds.flatMap((id) => floors.filter((floor) => floor.id === id)),
    ...floors.filter((floor) => !chosenIds.includes(floor.id)),
  ];
  const orderedIds = orderedFloors.map((floor) => floor.id);
  const save = useMutation({
    mutationFn: () => reorderFloors(orderedIds).then(refreshBoard),
    onSuccess: onClose,
  });

  function moveFloor(floorId: string, toIndex: number) {
    const ids = orderedIds.filter((id) => id !== floorId);
    ids.splice(toIndex, 0, floorId);
    setChosenIds(ids);
  }

  return (
    <Sheet
      title={t('building.order.title')}
      subtitle={t('building.order.hint')}
      onClose={onClose}
      footer={
        <>
          {save.isError && <ErrorNotice message={translateError(t, save.error)} />}
          <Button label={t('common.save')} isLoading={save.isPending} onPress={save.mutate} />
        </>
      }
    >
      <Group>
        {orderedFloors.map(({ id, name }, index) => (
          <ListRow
            key={id}
            title={name}
            trailing={
              <>
                <IconButton
                  icon="arrow-up"
                  label={t('building.order.moveUp', { name })}
                  disabled={index === 0}
                  onPress={() => moveFloor(id, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('building.order.moveDown', { name })}
                  disabled={index === floors.length - 1}
                  onPress={() => moveFloor(id, index + 1)}
                />
              </>
            }
          />
        ))}
      </Group>
    </Sheet>
  );
}
