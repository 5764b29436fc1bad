import { Gabarito_700Bold } from '@expo-google-fonts/gabarito/700Bold';
import { Gabarito_800ExtraBold } from '@expo-google-fonts/gabarito/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Gabarito_700Bold, Gabarito_800ExtraBold };

export const textVariants = {
  figure: { fontFamily: 'Gabarito_800ExtraBold', fontSize: 60, lineHeight: 66, letterSpacing: -1 },
  display: { fontFamily: 'Gabarito_800ExtraBold', fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  title: { fontFamily: 'Gabarito_800ExtraBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  compactTitle: { fontFamily: 'Gabarito_800ExtraBold', fontSize: 23, lineHeight: 29 },
  heading: { fontFamily: 'Gabarito_700Bold', fontSize: 20, lineHeight: 26 },
  bedLabel: { fontFamily: 'Gabarito_700Bold', fontSize: 18, lineHeight: 22 },
  lead: { fontSize: 20, lineHeight: 27 },
  body: { fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 20, fontWeight: '600' },
  value: { fontSize: 15, lineHeight: 20 },
  valueStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Variants that are already large grow less than the 200% that the others allow. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  figure: 1.2,
  display: 1.2,
  title: 1.4,
  compactTitle: 1.4,
};
