import { useQuery } from '@tanstack/react-query';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fetchLiveBoard } from '../../api/liveBoard';
import { queryKeys } from '../../api/queryKeys';
import { NoRoomsState } from '../../components/board/NoRoomsState';
import { FailedState, ScreenScroll } from '../../components/ui';
import { UpgradeExplanation } from '../../components/UpgradeExplanation';
import { useBoard } from '../../hooks/useBoard';
import { useIsPaidPlan } from '../../hooks/useIsPaidPlan';
import { refreshBoard } from '../../stores/boardStore';
import { ConnectionLine } from './ConnectionLine';
import { FLOOR_LABEL_HEIGHT } from './gridLayout';
import { RoomGrid } from './RoomGrid';
import { RoomGridSkeleton } from './RoomGridSkeleton';
import { TeamCard } from './TeamCard';

/** From this window width, the team stands beside the grid instead of below it. */
const SIDE_PANEL_MIN_WINDOW_WIDTH = 840;
const SIDE_PANEL_WIDTH = 340;

/** Progress comes from the board store, so a cleaned bed shows without a request. */
export function LiveBoardContent() {
  const hasSidePanel = useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
  const isPaidPlan = useIsPaidPlan();
  const { view, error } = useBoard();
  const liveBoard = useQuery({
    queryKey: queryKeys.liveBoard,
    queryFn: fetchLiveBoard,
    enabled: isPaidPlan,
  });

  if (!isPaidPlan || liveBoard.error?.errorCode === 'plan_required') {
    return <UpgradeExplanation feature="liveBoard" />;
  }
  if (!view) {
    return (
      <ScreenScroll>
        {error ? <FailedState error={error} onRetry={refreshBoard} /> : <RoomGridSkeleton />}
      </ScreenScroll>
    );
  }
  if (view.rooms.length === 0) {
    return (
      <ScreenScroll>
        <NoRoomsState />
      </ScreenScroll>
    );
  }

  const teamCard = <TeamCard view={view} extraMinutes={liveBoard.data?.extraMinutes} />;
  return (
    <>
      <ConnectionLine />
      <View style={styles.columns}>
        <RoomGrid
          floors={view.floors}
          ticketCounts={liveBoard.data?.ticketCounts}
          footer={hasSidePanel ? null : teamCard}
          onRefresh={() => Promise.all([refreshBoard(), liveBoard.refetch()])}
        />
        {hasSidePanel && (
          <View style={styles.sidePanel}>
            <ScreenScroll contentContainerStyle={styles.sidePanelContent}>{teamCard}</ScreenScroll>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  sidePanelContent: { paddingTop: FLOOR_LABEL_HEIGHT, paddingLeft: 0 },
});
