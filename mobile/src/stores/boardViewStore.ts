import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { applyPendingWrites } from '../domain/applyPendingWrites';
import { buildBoardView, type BoardView } from '../domain/boardView';
import { useBoardStore } from './boardStore';
import { useConnectionStore } from './connectionStore';
import { useWriteQueueStore } from './writeQueueStore';

/** The confirmed board with the pending writes applied. Derived from the other stores. */
export const useBoardViewStore = create<{ view: BoardView | null }>(() => ({ view: null }));

export function getBoardView(): BoardView | null {
  return useBoardViewStore.getState().view;
}

let previousDependencies: unknown[] = [];

function updateBoardView(): void {
  const { board, isEarlierDay } = useBoardStore.getState();
  const { writes, authorId, isDelayed } = useWriteQueueStore.getState();
  const isSyncDelayed = isDelayed || !useConnectionStore.getState().isOnline;

  const dependencies = [board, writes, authorId, isEarlierDay, isSyncDelayed];
  if (shallow(previousDependencies, dependencies)) return;
  previousDependencies = dependencies;

  if (!board || !authorId) {
    useBoardViewStore.setState({ view: null });
    return;
  }
  const beds = applyPendingWrites(board, writes, authorId);
  const view = buildBoardView(board, beds, { isEarlierDay, isSyncDelayed }, getBoardView());
  useBoardViewStore.setState({ view });
}

useBoardStore.subscribe(updateBoardView);
useWriteQueueStore.subscribe(updateBoardView);
useConnectionStore.subscribe(updateBoardView);
updateBoardView();
