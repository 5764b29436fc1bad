import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';

type Props = PropsWithChildren<{
  /** Sizes each button to its label, for labels that differ too much for equal widths. */
  isProportional?: boolean;
}>;

/** Places buttons side by side, and stacks them when the text is large. */
export function ButtonRow({ isProportional = false, children }: Props) {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={styles.stack}>{children}</View>;

  const cellStyle = isProportional ? styles.proportionalCell : styles.cell;
  return (
    <View style={[styles.row, isProportional && styles.wrappingRow]}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappingRow: { flexWrap: 'wrap' },
  cell: { flex: 1 },
  proportionalCell: { flexGrow: 1, flexShrink: 1 },
});
