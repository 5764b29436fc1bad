import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { DayHistory } from '../../api/history';
import { AppText, PressableScale } from '../../components/ui';
import { useTranslation } from '../../locales';
import { spacing, useColors } from '../../theme';

export const CHART_HEIGHT = 176;

const MAX_BAR_HEIGHT = 88;
/** A day without cleanings still shows a stub. */
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH = 26;
const BAR_RADIUS = 8;
const MAX_FONT_SCALE = 1.3;

type Props = { days: DayHistory['dayCounts']; date: string; onPick: (date: string) => void };

/** The beds cleaned on each of `days`. A bar selects its day. */
export function CleaningChart({ days, date, onPick }: Props) {
  const { t, formatDay, formatPattern } = useTranslation();
  const colors = useColors();
  const maxCount = Math.max(1, ...days.map((day) => day.bedCount));

  function renderDay({ date: barDate, bedCount }: Props['days'][number]) {
    const isSelected = barDate === date;
    const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * bedCount) / maxCount);
    const textProps = {
      color: isSelected ? 'text' : 'textSecondary',
      maxFontSizeMultiplier: MAX_FONT_SCALE,
    } as const;

    return (
      <PressableScale
        key={barDate}
        role="radio"
        aria-label={`${formatDay(barDate)}, ${t('common.bedCount', { count: bedCount })}`}
        aria-checked={isSelected}
        onPress={() => onPick(barDate)}
        style={styles.day}
      >
        <AppText variant="label" {...textProps}>
          {bedCount}
        </AppText>
        <Svg width={BAR_WIDTH} height={height}>
          <Rect
            width={BAR_WIDTH}
            height={height}
            rx={Math.min(BAR_RADIUS, height / 2)}
            fill={isSelected ? colors.primary : colors.primarySoft}
          />
        </Svg>
        <AppText variant="caption" align="center" {...textProps}>
          {formatPattern(barDate, 'EEE')}
          {'\n'}
          {formatPattern(barDate, 'd')}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <View style={styles.chart}>
      <AppText variant="label" color="textSecondary">
        {t('history.chartTitle')}
      </AppText>
      <View role="radiogroup" style={styles.days}>
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, minHeight: CHART_HEIGHT },
  days: { flexGrow: 1, flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xxs },
});
