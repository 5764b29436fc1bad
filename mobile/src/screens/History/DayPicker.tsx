import { useState } from 'react';

import { Button, Sheet } from '../../components/ui';
import { shiftDate } from '../../domain/calendarDates';
import { useTranslation } from '../../locales';
import { MonthCalendar } from './MonthCalendar';
import { Stepper } from './Stepper';

type Props = { date: string; today: string; onChange: (date: string) => void };

export function DayPicker({ date, today, onChange }: Props) {
  const { t, formatPattern } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function getLabel(): string {
    if (date === today) return t('history.today');
    if (date === shiftDate(today, -1)) return t('history.yesterday');
    return formatPattern(date, 'PP');
  }

  function pickDate(pickedDate: string) {
    onChange(pickedDate);
    setIsCalendarOpen(false);
  }

  return (
    <>
      <Stepper
        unit="day"
        hasNext={date < today}
        onStep={(offset) => onChange(shiftDate(date, offset))}
      >
        <Button
          variant="soft"
          size="small"
          icon="calendar-outline"
          label={getLabel()}
          accessibilityLabel={`${getLabel()}, ${t('history.pickDay')}`}
          onPress={() => setIsCalendarOpen(true)}
        />
      </Stepper>
      {isCalendarOpen && (
        <Sheet title={t('history.pickDay')} onClose={() => setIsCalendarOpen(false)}>
          <MonthCalendar
            selection={{ startDate: date, endDate: date }}
            maxDate={today}
            onPick={pickDate}
          />
        </Sheet>
      )}
    </>
  );
}
