import type { RoomRequest } from '../../api/requests';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { AppText, Avatar, ListRow } from '../../components/ui';
import { describeLoad } from '../../domain/describeBeds';
import { findHeldBeds } from '../../domain/workload';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { useFormatRecentTime } from './useFormatRecentTime';

/** Who asks, how much work they have left, and what they sent. */
export function RequestContent({ request }: { request: RoomRequest }) {
  const { t } = useTranslation();
  const formatRecentTime = useFormatRecentTime();
  const { view } = useBoard();
  const { housekeeper, message, photoUrl } = request;
  const name = housekeeper.displayName;
  const showsLoad = view !== null && request.status === 'pending';

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={showsLoad ? describeLoad(t, findHeldBeds(view, housekeeper)) : undefined}
        value={formatRecentTime(request.occurredAt)}
      />
      <AppText color={message ? 'text' : 'textSecondary'}>
        {message ?? t('requests.noMessage')}
      </AppText>
      {photoUrl && (
        <PhotoThumbnail url={photoUrl} label={t('requests.photoOf', { name })} size="wide" />
      )}
    </>
  );
}
