import { StyleSheet, View } from 'react-native';

import type { NotePreset } from '../../domain/report';
import { useTranslation } from '../../locales';
import { radius, sizes, spacing, useColors } from '../../theme';
import { describePreset } from '../../domain/describeNote';
import { AppText, ButtonRow, Icon, PressableScale, type IconName } from '../ui';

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

  function renderPreset(preset: NotePreset) {
    const isChosen = preset === value;
    const label = describePreset(t, preset);
    return (
      <PressableScale
        role="radio"
        aria-label={label}
        aria-checked={isChosen}
        onPress={() => onChange(isChosen ? null : preset)}
        style={[
          styles.preset,
          { backgroundColor: colors[isChosen ? 'primary' : 'surfaceVariant'] },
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
    <View role="radiogroup" style={styles.rows}>
      <ButtonRow>
        {renderPreset('guestStillHere')}
        {renderPreset('belongingsLeft')}
      </ButtonRow>
      <ButtonRow>
        {renderPreset('outOfLinen')}
        {renderPreset('somethingBroken')}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  preset: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.row,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.field,
  },
  label: { flex: 1 },
});
