import { StyleSheet, View } from 'react-native';
// On Android, a sheet's pan gesture takes the touch from React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '../../theme';
import { Chip } from './Chip';
import type { IconName } from './Icon';

type Props<Value> = {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `scroll` is one line that extends to the screen edges; `wrap` suits cards and sheets. */
  layout?: 'scroll' | 'wrap';
  size?: 'regular' | 'large';
};

/** A single choice among chips. */
export function ChipRow<Value>({
  options,
  value,
  onChange,
  layout = 'scroll',
  size,
}: Props<Value>) {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      size={size}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  if (layout === 'wrap') {
    return (
      <View role="radiogroup" style={styles.wrap}>
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.xxs,
  },
  scrollContent: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
});
