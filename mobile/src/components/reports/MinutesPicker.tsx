import { StyleSheet, View } from 'react-native';

import { limits } from '../../api/limits';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { AppText, ButtonRow, Chip, IconButton } from '../ui';

const STEP_MINUTES = 5;
const QUICK_CHOICES = [10, 15, 30, 60];

type Props = { value: number; onChange: (minutes: number) => void };

/** Chooses a duration within the limits of extra time, without a keyboard. */
export function MinutesPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const unit = t('reports.extraTime.unit');

  return (
    <View>
      <View style={styles.stepper}>
        <IconButton
          size="large"
          color="primary"
          icon="remove"
          label={t('reports.extraTime.decrease', { minutes: STEP_MINUTES })}
          disabled={value <= limits.extraTimeMinMinutes}
          onPress={() => onChange(value - STEP_MINUTES)}
        />
        <View accessible aria-live="polite" aria-label={`${value} ${unit}`} style={styles.value}>
          <AppText variant="figure">{value}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {unit}
          </AppText>
        </View>
        <IconButton
          size="large"
          color="primary"
          icon="add"
          label={t('reports.extraTime.increase', { minutes: STEP_MINUTES })}
          disabled={value >= limits.extraTimeMaxMinutes}
          onPress={() => onChange(value + STEP_MINUTES)}
        />
      </View>
      <View role="radiogroup" aria-label={unit}>
        <ButtonRow>
          {QUICK_CHOICES.map((minutes) => (
            <Chip
              key={minutes}
              size="large"
              label={String(minutes)}
              isSelected={minutes === value}
              onPress={() => onChange(minutes)}
            />
          ))}
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.md,
  },
  value: { alignItems: 'center', minWidth: 150 },
});
