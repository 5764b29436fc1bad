import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/ui';
import { TILE_GAP } from './gridLayout';

const TILE_COUNTS = [4, 8, 4];

export function RoomGridSkeleton() {
  return (
    <Skeleton>
      {TILE_COUNTS.map((tileCount, floorIndex) => (
        <View key={floorIndex} style={styles.floor}>
          <View style={styles.label}>
            <SkeletonBlock width={96} height={14} />
          </View>
          {Array.from({ length: tileCount }, (_, tileIndex) => (
            <SkeletonBlock key={tileIndex} width="23.3%" height={64} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  floor: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: TILE_GAP,
  },
  label: { width: '100%', paddingTop: TILE_GAP },
});
