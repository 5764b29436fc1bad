import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../../theme';

const MAX_BED_COUNT = 12;
const MAX_SINGLE_ROW_BED_COUNT = 3;
const BED_WIDTH = 13;
const GAP = 3;
/** Below this window width, relative to the text size, the room's name needs the whole row. */
const MIN_WINDOW_WIDTH = 350;

/** A small floor plan that shows the size of a room at a glance. */
export function BedPictogram({ bedCount }: { bedCount: number }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_WINDOW_WIDTH) return null;

  const shownCount = Math.min(bedCount, MAX_BED_COUNT);
  const columnCount =
    shownCount > MAX_SINGLE_ROW_BED_COUNT ? Math.ceil(shownCount / 2) : shownCount;

  return (
    <View aria-hidden style={[styles.plan, { width: columnCount * (BED_WIDTH + GAP) }]}>
      {Array.from({ length: shownCount }, (_, index) => (
        <View key={index} style={styles.bed}>
          <View style={styles.pillow} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  plan: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: GAP },
  bed: {
    width: BED_WIDTH,
    height: 19,
    padding: 2.5,
    borderRadius: 4,
    backgroundColor: colors.primarySoft,
  },
  pillow: { height: 3.5, borderRadius: 2, backgroundColor: colors.linen },
}));
