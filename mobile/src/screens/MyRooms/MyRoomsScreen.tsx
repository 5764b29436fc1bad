import { useState } from 'react';

import { UndoBar } from '../../components/cleaning/UndoBar';
import { InboxButton } from '../../components/InboxButton';
import { ReportSheet } from '../../components/reports/ReportSheet';
import { RoomCardSkeleton } from '../../components/RoomCardSkeleton';
import { SettingsButton } from '../../components/SettingsButton';
import { FailedState, Screen, ScreenHeader, ScreenScroll, Skeleton } from '../../components/ui';
import type { Report } from '../../domain/report';
import { useBoard } from '../../hooks/useBoard';
import { capitalize, useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { MyRoomList } from './MyRoomList';
import { NoAssignments } from './NoAssignments';

export function MyRoomsScreen() {
  const { t, formatDay, formatPattern } = useTranslation();
  const { view, status, error, isStale, isEarlierDay } = useBoard();
  const [report, setReport] = useState<Report | null>(null);

  // A notice above the list would shift the beds each time the connection drops.
  const describeDate = (date: string) =>
    isStale
      ? t('myRooms.stale', { date: formatPattern(date, 'd MMM') })
      : capitalize(formatDay(date));

  return (
    <Screen>
      <ScreenHeader
        title={t('myRooms.title')}
        subtitle={view ? describeDate(view.date) : undefined}
        actions={
          <>
            <InboxButton />
            <SettingsButton />
          </>
        }
      />
      {status === 'loading' && (
        <ScreenScroll>
          <Skeleton>
            <RoomCardSkeleton bedCount={8} />
            <RoomCardSkeleton />
          </Skeleton>
        </ScreenScroll>
      )}
      {status === 'failed' && (
        <ScreenScroll>
          <FailedState error={error} onRetry={refreshBoard} />
        </ScreenScroll>
      )}
      {view?.rooms.length === 0 && (
        <NoAssignments date={view.date} onRequestRoom={() => setReport({ kind: 'request' })} />
      )}
      {view && view.rooms.length > 0 && (
        <MyRoomList view={view} isEarlierDay={isEarlierDay} onReport={setReport} />
      )}
      <UndoBar />
      {report && <ReportSheet report={report} onClose={() => setReport(null)} />}
    </Screen>
  );
}
