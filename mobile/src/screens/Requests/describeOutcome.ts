import type { RoomRequest } from '../../api/requests';
import type { IconName } from '../../components/ui';
import type { Translate } from '../../locales';
import type { Tone } from '../../theme';

type Outcome = { text: string; icon: IconName; tone: Tone };

/** Describes the answer to a request that is no longer pending. */
export function describeOutcome(t: Translate, request: RoomRequest): Outcome {
  const { approvedRoom, rejectReason: reason } = request;
  if (approvedRoom) {
    const text = t('requests.outcome.approved', { room: approvedRoom.name });
    return { text, icon: 'checkmark', tone: 'success' };
  }
  const text = reason
    ? t('requests.outcome.rejectedWithReason', { reason })
    : t('requests.outcome.rejected');
  return { text, icon: 'close', tone: 'danger' };
}
