import { useEffect } from 'react';

import type { Person } from '../../api/types';
import { findBedsById } from '../../domain/bedGroups';
import type { BedView } from '../../domain/boardView';
import { getNightsCaption } from '../../domain/describeBeds';
import { isReady } from '../../domain/progress';
import { joinFacts } from '../../domain/text';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { Group, IconCircle, ListRow, Sheet } from '../ui';
import { ActionTiles } from './ActionTiles';
import { useBedActions } from './useBedActions';

type Props = { bedId: string; onClose: () => void };

/** A manager's long-press menu. It closes if the bed is deleted or the day ends. */
export function BedMenuSheet({ bedId, onClose }: Props) {
  const { t } = useTranslation();
  const { view, isEarlierDay } = useBoard();
  const groups = findBedsById(view?.rooms ?? [], [bedId]);
  const { stateActions, cleaningActions, assignAction, sheet } = useBedActions(groups, onClose);
  const [group] = groups;
  const bed = isEarlierDay ? undefined : group?.beds[0];
  const statusText = useStatusText(bed, view?.people ?? []);

  useEffect(() => {
    if (!bed) onClose();
  }, [bed, onClose]);

  if (!group || !bed) return null;
  if (sheet) return sheet;

  const assignDetail = bed.assignee
    ? t('assign.heldBy', { name: bed.assignee.displayName })
    : t('today.room.unassigned');
  const rowActions = [
    ...cleaningActions.filter((action) => !action.disabled),
    { ...assignAction, detail: assignDetail },
  ];

  return (
    <Sheet title={bed.label} subtitle={joinFacts(group.room.name, statusText)} onClose={onClose}>
      <ActionTiles
        actions={stateActions.map((action) => ({
          ...action,
          isSelected: action.state === bed.state,
        }))}
      />
      <Group>
        {rowActions.map(({ label, detail, icon, tone, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={detail}
            leading={<IconCircle icon={icon} tone={tone} />}
            trailing={null}
            onPress={onPress}
          />
        ))}
      </Group>
    </Sheet>
  );
}

/** Says why the bed is clean, or how long it has been a stay-over. */
function useStatusText(bed: BedView | undefined, people: readonly Person[]): string | undefined {
  const { t, formatTime } = useTranslation();
  if (!bed) return undefined;
  if (!isReady(bed)) return getNightsCaption(t, bed);
  if (bed.isUnused) return t('today.bed.unused');
  const cleaner = people.find((person) => person.id === bed.cleanedById);
  if (!cleaner || !bed.cleanedAt) return undefined;
  return t('today.bed.cleanedBy', { name: cleaner.displayName, time: formatTime(bed.cleanedAt) });
}
