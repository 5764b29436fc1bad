import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bed } from '../../api/types';
import { AlreadyCleanSheet } from '../../components/board/AlreadyCleanSheet';
import { EarlierDayNotice } from '../../components/board/EarlierDayNotice';
import { RoomList } from '../../components/board/RoomList';
import { ScreenFooter } from '../../components/board/ScreenFooter';
import { Button, ConfirmSheet } from '../../components/ui';
import { findBeds, getBeds } from '../../domain/bedGroups';
import type { BoardView } from '../../domain/boardView';
import {
  countMarks,
  getCheckOutChange,
  getMark,
  markBeds,
  type BedMark,
  type CheckOutDraft,
} from '../../domain/checkOuts';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation, type Translate } from '../../locales';
import { writeBedChanges } from '../../stores/writeActions';
import { spacing } from '../../theme';
import { CheckOutRoomCard } from './CheckOutRoomCard';
import { ToolPicker } from './ToolPicker';
import { useLeaveGuard } from './useLeaveGuard';

function getSaveLabel(t: Translate, counts: Record<BedMark, number>): string {
  const checkOutCount = counts.toClean + counts.lateCheckout + counts.earlyCheckin;
  const totals = [
    t('today.checkOuts.checkOutCount', { count: checkOutCount }),
    t('today.checkOuts.emptyCount', { count: counts.empty }),
    t('today.checkOuts.stayOverCount', { count: counts.stayOver }),
  ];
  // A line breaks between two totals, never within one.
  const unbrokenTotals = totals.map((total) => total.replace(' ', '\u00a0').replace('-', '\u2011'));
  return t('today.checkOuts.save', { totals: unbrokenTotals.join(', ') });
}

export function CheckOutEditor({ view }: { view: BoardView }) {
  const { t } = useTranslation();
  const { isEarlierDay } = useBoard();
  const [tool, setTool] = useState<BedMark>('toClean');
  const [draft, setDraft] = useState<CheckOutDraft>(new Map());
  const [isConfirmingEmpty, setIsConfirmingEmpty] = useState(false);
  const guard = useLeaveGuard(draft.size > 0);

  const beds = getBeds(view.rooms);
  const counts = countMarks(beds, draft);
  const dirtyYesterdayGroups = findBeds(
    view.rooms,
    (bed) => bed.wasDirtyYesterday && draft.get(bed.id)?.mark === 'empty',
  );

  const setMarks = useCallback((targets: Bed[], mark: BedMark) => {
    setDraft((current) => markBeds(current, targets, mark));
  }, []);

  function save() {
    const changes = beds.flatMap((bed) => getCheckOutChange(bed, draft.get(bed.id)) ?? []);
    if (changes.length === 0 || writeBedChanges(changes)) guard.leave();
  }

  return (
    <>
      <View style={styles.tools}>
        <EarlierDayNotice />
        <ToolPicker tool={tool} counts={counts} onChange={setTool} />
      </View>
      <RoomList
        groups={findBeds(view.rooms, () => true)}
        renderRoom={({ room }) => (
          <CheckOutRoomCard
            room={room}
            marks={room.beds.map((bed) => getMark(bed, draft))}
            tool={tool}
            onMark={setMarks}
          />
        )}
      />
      <ScreenFooter>
        <Button
          label={getSaveLabel(t, counts)}
          disabled={isEarlierDay}
          isLoading={guard.isLeaving}
          onPress={dirtyYesterdayGroups.length > 0 ? () => setIsConfirmingEmpty(true) : save}
        />
      </ScreenFooter>
      {isConfirmingEmpty && (
        <AlreadyCleanSheet
          groups={dirtyYesterdayGroups}
          onConfirm={save}
          onClose={() => setIsConfirmingEmpty(false)}
        />
      )}
      {guard.isAsking && (
        <ConfirmSheet
          title={t('today.checkOuts.discardTitle')}
          message={t('today.checkOuts.discardMessage', { count: draft.size })}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={guard.leave}
          onClose={guard.closeQuestion}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
