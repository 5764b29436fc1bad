import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { label: string; tone?: Tone; icon?: IconName };

/** A status word on a soft background. It is not tappable. */
export function Tag({ label, tone = 'neutral', icon }: Props) {
  const colors = useColors();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="caption" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: 24,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
