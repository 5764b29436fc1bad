import { StyleSheet, View } from 'react-native';

import { describePreset, NOTE_PRESETS, type NotePreset } from '../../domain/describeNote';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslation } from '../../locales';
import { radius, sizes, spacing, useColors } from '../../theme';
import { AppText, Icon, PressableScale, type IconName } from '../ui';

const PRESET_ICONS: Record<NotePreset, IconName> = {
  guestStillHere: 'person-outline',
  belongingsLeft: 'bag-handle-outline',
  outOfLinen: 'layers-outline',
  somethingBroken: 'hammer-outline',
};

type Props = { value: NotePreset | null; onChange: (preset: NotePreset | null) => void };

/** The notes that need no typing. A tap on the chosen one clears the choice. */
export function PresetPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const flexBasis = useIsLargeText() ? '100%' : '40%';

  function renderPreset(preset: NotePreset) {
    const isChosen = preset === value;
    const label = describePreset(t, preset);
    return (
      <PressableScale
        key={preset}
        role="radio"
        aria-label={label}
        aria-checked={isChosen}
        onPress={() => onChange(isChosen ? null : preset)}
        style={[
          styles.preset,
          { flexBasis, backgroundColor: colors[isChosen ? 'primary' : 'surfaceVariant'] },
        ]}
      >
        <Icon name={PRESET_ICONS[preset]} size={20} color={isChosen ? 'onPrimary' : 'primary'} />
        <AppText variant="label" color={isChosen ? 'onPrimary' : 'text'} style={styles.label}>
          {label}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <View role="radiogroup" style={styles.grid}>
      {NOTE_PRESETS.map(renderPreset)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  preset: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.row,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.field,
  },
  label: { flex: 1 },
});
