import { useState } from 'react';

import type { BedValue } from '../../api/types';
import { getBeds, type BedGroup } from '../../domain/bedGroups';
import { BED_STATES } from '../../domain/bedState';
import type { BedView } from '../../domain/boardView';
import { isReady, isToDo } from '../../domain/progress';
import { useTranslation } from '../../locales';
import { writeBeds } from '../../stores/writeActions';
import { BED_STATE_APPEARANCE } from '../bedAppearance';
import type { TileAction } from './ActionTiles';
import { AlreadyCleanSheet } from './AlreadyCleanSheet';
import { AssignSheet } from './AssignSheet';

export type BedAction = TileAction & { detail?: string };

/**
 * What a manager can do to the beds of `groups`, for the bed menu and the bulk bar. Each action
 * changes only the beds that it applies to. The caller renders `sheet`, the step that one opened.
 */
export function useBedActions(groups: readonly BedGroup[], onDone: () => void) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'alreadyClean' | 'assign' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const beds = getBeds(groups);
  const unreadyBeds = beds.filter((bed) => !isReady(bed));
  const dirtyYesterdayGroups = groups
    .map((group) => ({
      ...group,
      beds: group.beds.filter((bed) => bed.wasDirtyYesterday && !isReady(bed)),
    }))
    .filter((group) => group.beds.length > 0);

  function createWrite(targets: readonly BedView[], value: BedValue) {
    const bedIds = targets.map((bed) => bed.id);
    return {
      disabled: targets.length === 0,
      onPress: () => {
        writeBeds(bedIds, value);
        onDone();
      },
    };
  }
  const alreadyCleanWrite = createWrite(unreadyBeds, { isUnused: true });

  const stateActions = BED_STATES.map((state) => ({
    state,
    label: t(`common.bedStates.${state}`),
    ...BED_STATE_APPEARANCE[state],
    ...createWrite(beds, { state }),
  }));

  const cleaningActions: BedAction[] = [
    {
      label: t('today.actions.markClean'),
      detail: t('today.actions.markCleanDetail'),
      icon: 'checkmark-circle',
      tone: 'success',
      ...createWrite(beds.filter(isToDo), { cleanStatus: 'clean' }),
    },
    {
      label: t('today.actions.alreadyClean'),
      detail: t('today.bed.unused'),
      icon: 'sparkles',
      tone: 'success',
      ...alreadyCleanWrite,
      ...(dirtyYesterdayGroups.length > 0 && { onPress: () => setOpenSheet('alreadyClean') }),
    },
    {
      label: t('today.actions.cleanAgain'),
      detail: t('today.actions.cleanAgainDetail'),
      icon: 'refresh',
      tone: 'warning',
      ...createWrite(beds.filter(isReady), { cleanStatus: 'pending' }),
    },
  ];

  const assignAction: BedAction = {
    label: t('assign.title'),
    icon: 'person-add',
    tone: 'primary',
    disabled: beds.length === 0,
    onPress: () => setOpenSheet('assign'),
  };

  const sheets = {
    alreadyClean: (
      <AlreadyCleanSheet
        groups={dirtyYesterdayGroups}
        onConfirm={alreadyCleanWrite.onPress}
        onClose={closeSheet}
      />
    ),
    assign: <AssignSheet bedIds={beds.map((bed) => bed.id)} onClose={closeSheet} onDone={onDone} />,
  };

  return { stateActions, cleaningActions, assignAction, sheet: openSheet && sheets[openSheet] };
}
