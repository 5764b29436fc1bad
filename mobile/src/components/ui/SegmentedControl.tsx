import { View } from 'react-native';

import { createStyles, radius, sizes, spacing, useColors } from '../../theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { useControlFill } from './SurfaceContext';

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single choice among two to four short options of equal width. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const backgroundColor = useColors()[useControlFill()];

  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} align="center">
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', padding: spacing.xxs, borderRadius: radius.sheet },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.sheet - spacing.xxs,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
