import { useState } from 'react';
import { View } from 'react-native';

import { AppText, PressableScale } from '../../components/ui';
import { getMonth, getWeeks, isInRange, type DateRange } from '../../domain/calendarDates';
import { capitalize, useTranslation } from '../../locales';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Stepper } from './Stepper';

const MAX_WEEK_COUNT = 6;
const MAX_FONT_SCALE = 1.4;

type Props = {
  selection: DateRange;
  /** The last date that can be picked. */
  maxDate: string;
  onPick: (date: string) => void;
};

/** Shows one day or a range of days. It opens on the month in which `selection` ends. */
export function MonthCalendar({ selection, maxDate, onPick }: Props) {
  const { formatPattern, formatDate } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(() => getMonth(selection.endDate));
  const weeks = getWeeks(month);

  function renderDay(date: string) {
    if (!isInRange(date, month)) return <View key={date} style={styles.cell} />;
    const isSelected = isInRange(date, selection);
    const isStart = date === selection.startDate;
    const isEnd = date === selection.endDate;
    const isDisabled = date > maxDate;
    return (
      <View
        key={date}
        style={[
          styles.cell,
          isSelected && styles.selectedCell,
          isStart && styles.startCell,
          isEnd && styles.endCell,
        ]}
      >
        <PressableScale
          role="checkbox"
          aria-label={formatDate(date)}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={() => onPick(date)}
          style={[styles.day, (isStart || isEnd) && styles.edgeDay, isDisabled && styles.disabled]}
        >
          <AppText
            color={isStart || isEnd ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatPattern(date, 'd')}
          </AppText>
        </PressableScale>
      </View>
    );
  }

  return (
    <View style={styles.calendar}>
      <Stepper
        unit="month"
        hasNext={month.endDate < maxDate}
        onStep={(offset) => setMonth(getMonth(month.startDate, offset))}
      >
        <AppText variant="heading" align="center" role="heading">
          {capitalize(formatPattern(month.startDate, 'LLLL yyyy'))}
        </AppText>
      </Stepper>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.cell}
          >
            {formatPattern(date, 'EEE')}
          </AppText>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  calendar: { gap: spacing.xs },
  // A constant height keeps the month buttons under the finger.
  weeks: { minHeight: MAX_WEEK_COUNT * sizes.touchTarget },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  selectedCell: { backgroundColor: colors.primarySoft },
  startCell: { borderTopLeftRadius: radius.pill, borderBottomLeftRadius: radius.pill },
  endCell: { borderTopRightRadius: radius.pill, borderBottomRightRadius: radius.pill },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderRadius: radius.pill,
  },
  edgeDay: { backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
}));
