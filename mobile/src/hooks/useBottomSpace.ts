import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** Returns the distance between the bottom edge and a bar that floats above the home indicator. */
export function useFloatingBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the bottom padding that keeps content clear of the home indicator and any tab bar. */
export function useBottomSpace(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useFloatingBarOffset() + (isInTab ? sizes.tabBar + spacing.sm : 0);
}
