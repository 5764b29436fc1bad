import { Skeleton, SkeletonBlock } from '../../components/ui';
import { radius, sizes } from '../../theme';

const ROOM_COUNT = 5;

export function BuildingSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="45%" height={sizes.chip} />
      {Array.from({ length: ROOM_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={sizes.row} radius={radius.card} />
      ))}
    </Skeleton>
  );
}
