import { Easing, type WithSpringConfig } from 'react-native-reanimated';

export const PRESSED_SCALE = 0.97;

/** A sheet blocks touches until it has closed, so it has a fixed duration instead of a spring. */
export const sheetTiming = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Critically damped, so nothing bounces. Reanimated skips them under Reduce Motion. */
export const springs = {
  quick: { duration: 120, dampingRatio: 1 },
  standard: { duration: 300, dampingRatio: 1 },
} satisfies Record<string, WithSpringConfig>;
