import { sizes } from '../theme';
import { BedGrid } from './BedGrid';
import { Card, SkeletonBlock } from './ui';

/** The shape of a RoomCard, for use inside a Skeleton. */
export function RoomCardSkeleton({ bedCount = 4 }: { bedCount?: number }) {
  const beds = Array.from({ length: bedCount }, (_, index) => ({ id: String(index), label: '' }));
  return (
    <Card>
      <SkeletonBlock width="35%" height={22} />
      <SkeletonBlock height={8} />
      <BedGrid beds={beds} renderBed={() => <SkeletonBlock height={sizes.bedTile} />} />
    </Card>
  );
}
