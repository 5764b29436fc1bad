import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { useControlFill } from './SurfaceContext';

type Props = {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

/** An inline message on a soft background: an instruction, a warning or an error. */
export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'neutral',
  action,
}: Props) {
  const colors = useColors();
  const controlFill = useControlFill();
  const { foreground, background } =
    tone === 'neutral'
      ? ({ foreground: 'primary', background: controlFill } as const)
      : tones[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText
        variant="value"
        role={tone === 'danger' ? 'alert' : undefined}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <PressableScale
          aria-label={action.label}
          hitSlop={spacing.sm}
          onPress={() => action.onPress()}
        >
          <AppText variant="valueStrong" color={foreground}>
            {action.label}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.field,
  },
  message: { flex: 1 },
});
