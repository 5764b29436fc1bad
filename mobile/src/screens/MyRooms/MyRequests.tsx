import type { RoomRequest } from '../../api/requests';
import { REPORT_APPEARANCE, type Appearance } from '../../components/reports/reportAppearance';
import { ReportRow } from '../../components/reports/ReportRow';
import { AppText, Group, SectionHeader } from '../../components/ui';
import { getUnsentWrites } from '../../domain/report';
import { useRoomRequests } from '../../hooks/useRoomRequests';
import { usePendingWrites } from '../../hooks/useWrites';
import { useTranslation } from '../../locales';

const STATUS_APPEARANCE: Record<RoomRequest['status'], Appearance> = {
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  approved: { icon: 'checkmark', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
};

/** The housekeeper's extra-room requests: unsent, waiting, or answered on `date` or later. */
export function MyRequests({ date }: { date: string }) {
  const { t, formatPattern, formatTime } = useTranslation();
  const { pending = [], answered = [] } = useRoomRequests().data ?? {};
  const unsentWrites = getUnsentWrites(usePendingWrites(), 'request', [...pending, ...answered]);
  const recentAnswers = answered.filter(
    ({ resolvedAt }) => resolvedAt && formatPattern(resolvedAt, 'yyyy-MM-dd') >= date,
  );
  const requests = [...pending, ...recentAnswers];
  if (unsentWrites.length + requests.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('myRooms.requests.title')} />
      <Group>
        {unsentWrites.map((write) => (
          <ReportRow
            key={write.id}
            {...REPORT_APPEARANCE.request}
            title={t('reports.request.title')}
            details={[write.body.message, formatTime(write.occurredAt)]}
            write={write}
          />
        ))}
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </Group>
    </>
  );
}

function RequestRow({ request }: { request: RoomRequest }) {
  const { t, formatTime } = useTranslation();
  const { status, approvedRoom, rejectReason } = request;

  return (
    <ReportRow
      {...STATUS_APPEARANCE[status]}
      title={t(`myRooms.requests.${status}`, { room: approvedRoom?.name ?? '' })}
      details={[request.message, formatTime(request.occurredAt)]}
      photoUrl={status === 'pending' ? request.photoUrl : null}
    >
      {rejectReason ? (
        <AppText variant="valueStrong">
          {t('myRooms.requests.reason', { reason: rejectReason })}
        </AppText>
      ) : null}
    </ReportRow>
  );
}
