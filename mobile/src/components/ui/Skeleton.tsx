import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '../../locales';
import { radius as radii, sizes, spacing, useColors } from '../../theme';
import { Card } from './Card';
import { Group } from './Group';
import { useControlFill } from './SurfaceContext';

/** Pulses the blocks inside it, and reads as one "Loading" element. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

type BlockProps = { height: number; width?: DimensionValue; radius?: number };

export function SkeletonBlock({ height, width = '100%', radius = radii.tile }: BlockProps) {
  const backgroundColor = useColors()[useControlFill()];
  return <View style={{ height, width, borderRadius: radius, backgroundColor }} />;
}

/** A complete skeleton for a list of rows with an avatar and two lines. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <Group>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} radius={radii.pill} />
            <View style={styles.lines}>
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="80%" height={10} />
            </View>
          </View>
        ))}
      </Group>
    </Skeleton>
  );
}

/** A complete skeleton for cards with a heading, two lines and a button. */
export function CardListSkeleton({ cardCount = 2 }: { cardCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="45%" height={20} />
          <SkeletonBlock width="85%" height={14} />
          <SkeletonBlock width="60%" height={14} />
          <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, height: sizes.row },
  lines: { flex: 1, gap: spacing.xs },
});
