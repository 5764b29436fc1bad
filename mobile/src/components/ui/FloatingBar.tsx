import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, floatingShadow, sizes, spacing } from '../../theme';
import { BottomFade } from './BottomFade';

type Props = PropsWithChildren<{
  /** The distance from the bottom edge, usually `useFloatingBarOffset()`. */
  bottom: number;
  style?: StyleProp<ViewStyle>;
}>;

/** A rounded bar that floats over the content: the tab bar, a bulk bar or an undo bar. */
export function FloatingBar({ bottom, style, children }: Props) {
  const styles = useStyles();
  return (
    <>
      <BottomFade height={bottom + sizes.tabBar} />
      <View style={[styles.anchor, { bottom }]}>
        <View style={[styles.bar, style]}>{children}</View>
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  anchor: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderRadius: sizes.tabBar / 2,
    backgroundColor: colors.floatingSurface,
    boxShadow: floatingShadow,
  },
}));
