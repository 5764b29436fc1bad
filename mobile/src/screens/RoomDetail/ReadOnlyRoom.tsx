import type { RoomDetail } from '../../api/roomDetail';
import { BedGrid } from '../../components/BedGrid';
import { BedTile } from '../../components/BedTile';
import { Notice } from '../../components/ui';
import { useTranslation } from '../../locales';
import { BedsCard } from './BedsCard';

/** A room that is not on this phone's board, usually because it is archived. */
export function ReadOnlyRoom({ detail }: { detail: RoomDetail }) {
  const { t } = useTranslation();
  return (
    <>
      {detail.isArchived && (
        <Notice tone="warning" icon="archive-outline" message={t('roomDetail.archived')} />
      )}
      <BedsCard
        beds={detail.beds}
        renderBeds={(beds) => (
          <BedGrid
            beds={beds}
            renderBed={({ id, label, state, cleanStatus }) => (
              <BedTile id={id} label={label} state={state} cleanStatus={cleanStatus} />
            )}
          />
        )}
      />
    </>
  );
}
