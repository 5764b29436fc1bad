import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { darkColors, useColors } from '../theme';

/** Returns the palette in React Navigation's format, so that transitions show no white frame. */
export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(() => {
    const { primary, background, surface, text, border, danger } = colors;
    return {
      dark: colors === darkColors,
      fonts: DefaultTheme.fonts,
      colors: { primary, background, card: surface, text, border, notification: danger },
    };
  }, [colors]);
}
