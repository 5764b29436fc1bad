import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFloatingBarOffset } from '../../hooks/useBottomSpace';
import { sizes, spacing } from '../../theme';

/** Holds a pushed screen's main button below its list, clear of the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren) {
  return <View style={[styles.footer, { paddingBottom: useFloatingBarOffset() }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    gap: spacing.xs,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
