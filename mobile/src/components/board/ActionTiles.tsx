import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { preventHyphenBreak } from '../../domain/text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radius, sizes, spacing, tones, useColors, type Tone } from '../../theme';
import { AppText, Icon, PressableScale, useControlFill, type IconName } from '../ui';

/** Wraps a two-word label before it reaches the edges of one of four tiles. */
const MAX_LABEL_WIDTH = 72;

export interface TileAction {
  label: string;
  icon: IconName;
  tone: Tone;
  count?: number;
  /** Set to true or false where the tiles are a single choice. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Up to four actions or choices side by side, in two rows when the text is large. */
export function ActionTiles({ actions }: { actions: readonly TileAction[] }) {
  const isChoice = actions.some((action) => action.isSelected !== undefined);
  const { fontScale } = useWindowDimensions();
  const maxLabelWidth = actions.length > 2 ? MAX_LABEL_WIDTH * Math.max(fontScale, 1) : undefined;
  const flexBasis = useIsLargeText() ? '40%' : '20%';

  return (
    <View role={isChoice ? 'radiogroup' : undefined} style={styles.row}>
      {actions.map((action) => (
        <View key={action.label} style={{ flexBasis, flexGrow: 1 }}>
          <ActionTile action={action} maxLabelWidth={maxLabelWidth} />
        </View>
      ))}
    </View>
  );
}

function ActionTile({ action, maxLabelWidth }: { action: TileAction; maxLabelWidth?: number }) {
  const { label, icon, tone, count, isSelected, disabled, onPress } = action;
  const colors = useColors();
  const controlFill = useControlFill();
  const { foreground, background } = tones[tone];
  const color = isSelected ? 'onPrimary' : foreground;
  const restingFill = isSelected === undefined ? background : controlFill;
  const backgroundColor = colors[isSelected ? foreground : restingFill];
  // In the dark theme the neutral fill is also the color of the floating bar.
  const borderColor =
    tone === 'neutral' && isSelected === undefined ? colors.border : 'transparent';

  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor, borderColor }, disabled && styles.disabled]}
    >
      <View style={styles.iconRow}>
        <Icon name={icon} size={18} color={color} />
        {count !== undefined && (
          <AppText variant="bedLabel" color={color} maxFontSizeMultiplier={1.4}>
            {count}
          </AppText>
        )}
      </View>
      <AppText
        variant="caption"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.4}
        style={{ maxWidth: maxLabelWidth }}
      >
        {preventHyphenBreak(label)}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.control,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, minHeight: 22 },
  disabled: { opacity: 0.4 },
});
