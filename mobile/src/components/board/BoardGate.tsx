import type { ReactNode } from 'react';

import type { BoardView } from '../../domain/boardView';
import { useBoard } from '../../hooks/useBoard';
import { refreshBoard } from '../../stores/boardStore';
import { RoomCardSkeleton } from '../RoomCardSkeleton';
import { FailedState, PullToRefresh, Screen, ScreenScroll, Skeleton } from '../ui';
import { NoRoomsState } from './NoRoomsState';

type Props = {
  /** The screen's header, while there is no board to show. */
  header: ReactNode;
  /** Above the skeleton of the room cards. */
  skeleton?: ReactNode;
  children: (view: BoardView) => ReactNode;
};

/** A manager's screen that needs the board. It draws the loading, failed and no-rooms states. */
export function BoardGate({ header, skeleton, children }: Props) {
  const { view, status, error } = useBoard();

  if (view && view.rooms.length > 0) return <Screen>{children(view)}</Screen>;

  return (
    <Screen>
      {header}
      <ScreenScroll refreshControl={<PullToRefresh onRefresh={refreshBoard} />}>
        {status === 'loading' && (
          <Skeleton>
            {skeleton}
            <RoomCardSkeleton />
            <RoomCardSkeleton bedCount={8} />
          </Skeleton>
        )}
        {status === 'failed' && <FailedState error={error} onRetry={refreshBoard} />}
        {status === 'ready' && <NoRoomsState />}
      </ScreenScroll>
    </Screen>
  );
}
