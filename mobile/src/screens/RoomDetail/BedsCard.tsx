import { useState, type ReactNode } from 'react';

import type { Bed } from '../../api/types';
import { RoomCard } from '../../components/RoomCard';
import { Button } from '../../components/ui';
import { getProgress } from '../../domain/progress';
import { useTranslation } from '../../locales';

const PREVIEW_BED_COUNT = 12;

type Props<T> = { beds: T[]; renderBeds: (visibleBeds: T[]) => ReactNode; footer?: ReactNode };

/** A room's progress and beds. A large dorm starts shortened, so that its notes stay in reach. */
export function BedsCard<T extends Bed>({ beds, renderBeds, footer }: Props<T>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isShortened = !isExpanded && beds.length > PREVIEW_BED_COUNT;

  return (
    <RoomCard
      {...getProgress(beds)}
      name={t('common.bedCount', { count: beds.length })}
      footer={footer}
    >
      {renderBeds(isShortened ? beds.slice(0, PREVIEW_BED_COUNT) : beds)}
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
