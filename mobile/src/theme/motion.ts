import type { WithSpringConfig } from 'react-native-reanimated';

export const PRESSED_SCALE = 0.97;

/** Critically damped, so nothing bounces. Reanimated skips them under Reduce Motion. */
export const springs = {
  quick: { duration: 120, dampingRatio: 1 },
  standard: { duration: 300, dampingRatio: 1 },
} satisfies Record<string, WithSpringConfig>;
