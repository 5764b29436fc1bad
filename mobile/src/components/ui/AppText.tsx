import { Text, type TextProps } from 'react-native';

import {
  maxFontScales,
  textVariants,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../theme';

const DEFAULT_MAX_FONT_SCALE = 2;

type Props = TextProps & { variant?: TextVariant; color?: ColorName; align?: 'center' | 'right' };

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
