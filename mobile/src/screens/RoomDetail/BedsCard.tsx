import { useState, type ReactNode } from 'react';

import type { Bed } from '../../api/types';
import { BedGrid } from '../../components/BedGrid';
import { BedTile } from '../../components/BedTile';
import { RoomCard } from '../../components/RoomCard';
import { Button } from '../../components/ui';
import { getNightsCaption } from '../../domain/describeBeds';
import { getProgress } from '../../domain/progress';
import { useTranslation } from '../../locales';

const PREVIEW_BED_COUNT = 12;

type Props = {
  beds: (Bed & { isPendingSync?: boolean })[];
  /** Without it, the beds are read-only. */
  onPressBed?: (bedId: string) => void;
  footer?: ReactNode;
};

/** A room's progress and beds. A large dorm starts shortened, so that its notes stay in reach. */
export function BedsCard({ beds, onPressBed, footer }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isShortened = !isExpanded && beds.length > PREVIEW_BED_COUNT;

  return (
    <RoomCard
      {...getProgress(beds)}
      name={t('common.bedCount', { count: beds.length })}
      footer={footer}
    >
      <BedGrid
        beds={isShortened ? beds.slice(0, PREVIEW_BED_COUNT) : beds}
        renderBed={(bed) => (
          <BedTile
            bed={bed}
            caption={getNightsCaption(t, bed)}
            onPress={onPressBed}
            onLongPress={onPressBed}
          />
        )}
      />
      {isShortened && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('roomDetail.showAllBeds', { total: beds.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RoomCard>
  );
}
