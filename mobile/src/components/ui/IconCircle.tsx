import { StyleSheet, View } from 'react-native';

import { radius, tones, useColors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

/** An icon on a soft circle, the size of an avatar, for the start of a row. */
export function IconCircle({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const colors = useColors();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
