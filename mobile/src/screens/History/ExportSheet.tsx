import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { limits } from '../../api/limits';
import { Button, ChipRow, ErrorNotice, Sheet } from '../../components/ui';
import { countDays, getMonth, shiftDate, type DateRange } from '../../domain/calendarDates';
import { translateError, useTranslation } from '../../locales';
import { MonthCalendar } from './MonthCalendar';
import { shareHistory } from './shareHistory';

const PRESETS = ['lastWeek', 'thisMonth', 'lastMonth'] as const;

type Preset = (typeof PRESETS)[number];

interface Selection {
  range: DateRange;
  /** Null once the user has picked days in the calendar. */
  preset: Preset | null;
  /** Whether the next picked day completes the range instead of starting a new one. */
  isAwaitingEnd?: boolean;
}

function selectPreset(preset: Preset, today: string): Selection {
  const ranges: Record<Preset, DateRange> = {
    lastWeek: { startDate: shiftDate(today, -6), endDate: today },
    thisMonth: { ...getMonth(today), endDate: today },
    lastMonth: getMonth(today, -1),
  };
  return { range: ranges[preset], preset };
}

function selectDate({ range, isAwaitingEnd }: Selection, date: string): Selection {
  if (!isAwaitingEnd) {
    return { range: { startDate: date, endDate: date }, preset: null, isAwaitingEnd: true };
  }
  const edge = date < range.startDate ? 'startDate' : 'endDate';
  return { range: { ...range, [edge]: date }, preset: null };
}

export function ExportSheet({ today, onClose }: { today: string; onClose: () => void }) {
  const { t, formatPattern } = useTranslation();
  const [selection, setSelection] = useState(() => selectPreset('lastWeek', today));
  // Counts the presets chosen, as the key that returns the calendar to the chosen month.
  const [presetCount, setPresetCount] = useState(0);
  const { mutate: shareRange, isPending, error } = useMutation({ mutationFn: shareHistory });
  const { range, preset, isAwaitingEnd } = selection;
  const isTooLong = countDays(range) > limits.exportDays;

  function choosePreset(chosenPreset: Preset | null) {
    if (!chosenPreset) return;
    setSelection(selectPreset(chosenPreset, today));
    setPresetCount(presetCount + 1);
  }

  return (
    <Sheet
      title={t('history.export.title')}
      subtitle={
        isAwaitingEnd
          ? t('history.export.pickEnd')
          : `${formatPattern(range.startDate, 'PP')} – ${formatPattern(range.endDate, 'PP')}`
      }
      onClose={onClose}
      footer={
        <>
          {isTooLong && (
            <ErrorNotice message={t('history.export.tooLong', { maximum: limits.exportDays })} />
          )}
          {error && <ErrorNotice message={translateError(t, error)} />}
          <Button
            icon="share-outline"
            label={t('history.export.action', { count: countDays(range) })}
            disabled={isTooLong}
            isLoading={isPending}
            onPress={() => shareRange(range, { onSuccess: onClose })}
          />
        </>
      }
    >
      <ChipRow
        layout="wrap"
        options={PRESETS.map((value) => ({ value, label: t(`history.export.presets.${value}`) }))}
        value={preset}
        onChange={choosePreset}
      />
      <MonthCalendar
        key={presetCount}
        selection={range}
        maxDate={today}
        onPick={(date) => setSelection(selectDate(selection, date))}
      />
    </Sheet>
  );
}
