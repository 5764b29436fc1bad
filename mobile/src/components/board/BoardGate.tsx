import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { BoardView } from '../../domain/boardView';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { RoomCardSkeleton } from '../RoomCardSkeleton';
import { EmptyState, FailedState, PullToRefresh, Screen, ScreenScroll, Skeleton } from '../ui';

type Props = {
  /** The screen's header, while there is no board to show. */
  header: ReactNode;
  /** Above the skeleton of the room cards. */
  skeleton?: ReactNode;
  children: (view: BoardView) => ReactNode;
};

/** A manager's screen that needs the board. It draws the loading, failed and no-rooms states. */
export function BoardGate({ header, skeleton, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        {status === 'ready' && (
          <EmptyState
            icon="business"
            title={t('today.noRooms.title')}
            message={t('today.noRooms.message')}
            action={{
              label: t('today.noRooms.action'),
              onPress: () => navigation.navigate('Building'),
            }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
