import type { ApiError } from '../api/ApiError';
import type { BoardView, RoomView } from '../domain/boardView';
import { useBoardStore } from '../stores/boardStore';
import { useBoardViewStore } from '../stores/boardViewStore';

export interface BoardResult {
  view: BoardView | null;
  status: 'loading' | 'failed' | 'ready';
  error: ApiError | null;
  /** Whether there is a view although its most recent refresh failed. */
  isStale: boolean;
  /** Whether the view's day has ended. It is then read-only, and no bed is ready. */
  isEarlierDay: boolean;
}

export function useBoard(): BoardResult {
  const view = useBoardViewStore((state) => state.view);
  const error = useBoardStore((state) => state.error);
  const isEarlierDay = useBoardStore((state) => state.isEarlierDay);
  const statusWithoutView = error ? 'failed' : 'loading';
  return {
    view,
    status: view ? 'ready' : statusWithoutView,
    error,
    isStale: view !== null && error !== null,
    isEarlierDay,
  };
}

export function useRoom(roomId: string): RoomView | undefined {
  return useBoardViewStore((state) => state.view?.roomsById.get(roomId));
}
