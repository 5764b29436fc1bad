import { StyleSheet, View } from 'react-native';

import { radius, sizes, useColors, type ColorName, type TextVariant } from '../../theme';
import { AppText } from './AppText';

const SIZES = {
  small: { diameter: 28, variant: 'caption' },
  regular: { diameter: 40, variant: 'valueStrong' },
  header: { diameter: sizes.touchTarget, variant: 'button' },
  large: { diameter: 56, variant: 'heading' },
} satisfies Record<string, { diameter: number; variant: TextVariant }>;

/** Returns the first letter of the first two words: "Maria Kovač" and "maria.k" give "MK". */
function getInitials(name: string): string {
  const words = name.split(/[\s._]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

type Props = { name: string; size?: keyof typeof SIZES; backgroundColor?: ColorName };

export function Avatar({ name, size = 'regular', backgroundColor = 'primarySoft' }: Props) {
  const colors = useColors();
  const { diameter, variant } = SIZES[size];

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: colors[backgroundColor] },
      ]}
    >
      <AppText variant={variant} color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
