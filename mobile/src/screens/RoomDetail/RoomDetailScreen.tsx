import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { queryKeys } from '../../api/queryKeys';
import { fetchRoomDetail } from '../../api/roomDetail';
import { UndoBar, useUndoBarSpace } from '../../components/cleaning/UndoBar';
import { ReportSheet } from '../../components/reports/ReportSheet';
import { RoomCardSkeleton } from '../../components/RoomCardSkeleton';
import {
  EmptyState,
  FailedState,
  Notice,
  PullToRefresh,
  Screen,
  ScreenHeader,
  ScreenScroll,
  Skeleton,
} from '../../components/ui';
import type { Report } from '../../domain/report';
import { useRoom } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/types';
import { refreshBoard } from '../../stores/boardStore';
import { ActiveRoom } from './ActiveRoom';
import { BedsCard } from './BedsCard';
import { RoomReports } from './RoomReports';

/** The beds come from the board, so they work offline. Notes and extra time come from the API. */
export function RoomDetailScreen({ navigation, route }: RootScreenProps<'RoomDetail'>) {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const paddingBottom = useUndoBarSpace();
  const [report, setReport] = useState<Report | null>(null);
  const room = useRoom(roomId);
  const query = useQuery({
    queryKey: [...queryKeys.rooms, roomId],
    queryFn: () => fetchRoomDetail(roomId),
  });
  const refresh = () => Promise.all([query.refetch(), refreshBoard()]);

  const detail = query.data;
  const { name, type } = room ?? detail?.room ?? {};
  const floorName = room?.floor.name ?? detail?.floorName;

  function renderBody() {
    const reports = <RoomReports roomId={roomId} query={query} />;
    if (room) {
      return (
        <>
          <ActiveRoom room={room} onReport={setReport} />
          {reports}
        </>
      );
    }
    if (query.error?.errorCode === 'forbidden') {
      return (
        <EmptyState
          icon="swap-horizontal"
          title={t('roomDetail.notHeld.title')}
          message={t('roomDetail.notHeld.message')}
          action={{
            label: t('roomDetail.notHeld.action'),
            onPress: () => navigation.popTo('MyRooms'),
          }}
        />
      );
    }
    if (detail) {
      return (
        <>
          {detail.isArchived && (
            <Notice tone="warning" icon="archive-outline" message={t('roomDetail.archived')} />
          )}
          <BedsCard beds={detail.beds} />
          {reports}
        </>
      );
    }
    if (query.error) return <FailedState error={query.error} onRetry={refresh} />;
    return (
      <Skeleton>
        <RoomCardSkeleton />
      </Skeleton>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={name ?? t('roomDetail.title')}
        subtitle={type && `${t(`building.roomTypes.${type}`)}, ${floorName}`}
        onBack={navigation.goBack}
      />
      <ScreenScroll
        contentContainerStyle={{ paddingBottom }}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
      >
        {renderBody()}
      </ScreenScroll>
      <UndoBar />
      {report && <ReportSheet report={report} onClose={() => setReport(null)} />}
    </Screen>
  );
}
