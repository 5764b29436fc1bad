import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';

const GAP = spacing.xs;
/** The screen margin and the card padding, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.md;
const MIN_TILE_WIDTH = 66;
/** Estimates for a label in the bedLabel variant; a longer label wraps. */
const CHARACTER_WIDTH = 9;
const ICON_AND_PADDING_WIDTH = 24;
const MAX_CHARACTERS_PER_LINE = 12;

/** Returns how many tiles fit in a row: four on most phones, fewer with long labels or large text. */
export function getColumnCount(windowWidth: number, fontScale: number, labels: string[]): number {
  const longestLength = Math.max(0, ...labels.map((label) => label.length));
  const labelWidth =
    Math.min(longestLength, MAX_CHARACTERS_PER_LINE) * CHARACTER_WIDTH + ICON_AND_PADDING_WIDTH;
  const tileWidth = Math.max(MIN_TILE_WIDTH, labelWidth) * Math.max(fontScale, 1);
  const fittingCount = Math.floor((windowWidth - HORIZONTAL_INSET + GAP) / (tileWidth + GAP));
  const preferredCount = Math.max(4, Math.floor(windowWidth / 100));
  return Math.max(1, Math.min(fittingCount, preferredCount));
}

type Props<Bed> = { beds: readonly Bed[]; renderBed: (bed: Bed) => ReactNode };

/** Lays out the tiles of one card in equal columns. */
export function BedGrid<Bed extends { id: string; label: string }>({
  beds,
  renderBed,
}: Props<Bed>) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getColumnCount(
    width,
    fontScale,
    beds.map((bed) => bed.label),
  );
  // Slightly under 100%, so that rounding never wraps the last column.
  const cellWidth = `${99.99 / columnCount}%` as const;

  return (
    <View style={styles.grid}>
      {beds.map((bed) => (
        <View key={bed.id} style={[styles.cell, { width: cellWidth }]}>
          {renderBed(bed)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
