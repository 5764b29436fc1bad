import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useColors } from '../../theme';
import { SurfaceContext } from './SurfaceContext';

type Props = ViewProps & { color?: 'surface' | 'successSoft' };

export function Card({ color = 'surface', style, ...viewProps }: Props) {
  const colors = useColors();
  return (
    <SurfaceContext value={color}>
      <View style={[styles.card, { backgroundColor: colors[color] }, style]} {...viewProps} />
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
});
