import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { createStyles, radius, springs, tones, useColors } from '../theme';
import type { BedAppearance } from './bedAppearance';
import { SurfaceContext } from './ui';

/** The length of mattress that the blanket leaves uncovered. */
export const BED_HEAD_LENGTH = 25;

const CORNER_SIZE = 18;
const PILLOW_TILT_DEGREES = -6;

type Props = Pick<BedAppearance, 'shape' | 'tone'> & {
  /** Puts the pillow on the left instead of at the top. */
  isHorizontal: boolean;
};

/**
 * Draws a bed from above, filling its parent. When `shape` becomes "made", the pillow straightens,
 * the corner folds away and the top sheet is drawn across.
 */
export function BedLinen({ shape, tone, isHorizontal }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const layout = isHorizontal ? horizontalLayout : verticalLayout;
  const isOnDoneCard = use(SurfaceContext) === 'successSoft';
  const blanketColor = isOnDoneCard ? colors.surface : colors[tones[tone].background];

  const unmadeRatio = useDerivedValue(() =>
    withSpring(shape === 'unmade' ? 1 : 0, springs.standard),
  );
  const pillowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${PILLOW_TILT_DEGREES * unmadeRatio.get()}deg` }],
  }));
  const cornerStyle = useAnimatedStyle(() => ({ transform: [{ scale: unmadeRatio.get() }] }));
  const topSheetStyle = useAnimatedStyle(() => {
    const scale = 1 - unmadeRatio.get();
    return { transform: [isHorizontal ? { scaleY: scale } : { scaleX: scale }] };
  });

  if (shape === 'occupied') {
    return (
      <View style={[styles.frame, styles.outline]}>
        <View style={[styles.occupiedPillow, layout.pillow]} />
      </View>
    );
  }
  return (
    <View style={[styles.frame, styles.mattress]}>
      <Animated.View style={[styles.pillow, layout.pillow, pillowStyle]} />
      <View style={[styles.blanket, layout.blanket, { backgroundColor: blanketColor }]}>
        <Animated.View style={[styles.topSheet, layout.topSheet, topSheetStyle]} />
        <Animated.View
          style={[
            styles.corner,
            isHorizontal ? styles.leftCorner : styles.rightCorner,
            cornerStyle,
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radius.tile },
  mattress: { backgroundColor: colors.surfaceVariant },
  outline: { borderWidth: 1.5, borderColor: colors.border },
  pillow: { position: 'absolute', borderRadius: 6, backgroundColor: colors.linen },
  occupiedPillow: {
    position: 'absolute',
    borderRadius: 6,
    backgroundColor: colors.border,
    opacity: 0.45,
  },
  blanket: { position: 'absolute', right: 0, bottom: 0 },
  topSheet: {
    position: 'absolute',
    top: 0,
    left: 0,
    opacity: 0.38,
    transformOrigin: 'left top',
    backgroundColor: colors.success,
  },
  // Two borders meet on the diagonal: one is the exposed mattress, the other the turned-back flap.
  corner: {
    position: 'absolute',
    top: 0,
    borderTopWidth: CORNER_SIZE,
    borderTopColor: colors.surfaceVariant,
  },
  rightCorner: {
    right: 0,
    transformOrigin: 'right top',
    borderLeftWidth: CORNER_SIZE,
    borderLeftColor: colors.linen,
  },
  leftCorner: {
    left: 0,
    transformOrigin: 'left top',
    borderRightWidth: CORNER_SIZE,
    borderRightColor: colors.linen,
  },
}));

const verticalLayout = StyleSheet.create({
  pillow: { top: 6, alignSelf: 'center', width: 38, height: 14 },
  blanket: { top: BED_HEAD_LENGTH, left: 0 },
  topSheet: { right: 0, height: 6 },
});

const horizontalLayout = StyleSheet.create({
  pillow: { left: 6, top: '20%', width: 14, height: '60%' },
  blanket: { top: 0, left: BED_HEAD_LENGTH },
  topSheet: { bottom: 0, width: 6 },
});
