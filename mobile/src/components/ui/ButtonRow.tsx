import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Places buttons side by side at equal width, and stacks them when the text is large. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) return <View style={styles.stack}>{children}</View>;

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  cell: { flex: 1 },
});
