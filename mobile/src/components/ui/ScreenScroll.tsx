import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useBottomSpace } from '../../hooks/useBottomSpace';
import { spacing } from '../../theme';

/** The scrolling body of a screen: standard margins and gaps, clear of the bars at the bottom. */
export function ScreenScroll({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  const paddingBottom = useBottomSpace();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
});
