import { create } from 'zustand';

import { toApiError, type ApiError } from '../api/ApiError';
import { fetchBoard } from '../api/board';
import type { BedUpdate, Board } from '../api/types';
import { getNewestRevision, mergeBeds, mergeFetchedBoard } from '../domain/mergeBoard';
import { createBoardCache, type BoardCache } from './boardCache';
import { getServerTime } from './clock';

interface BoardState {
  /** As the server last confirmed it, without the pending writes. */
  board: Board | null;
  etag: string | null;
  /** Why the most recent refresh failed. */
  error: ApiError | null;
  isEarlierDay: boolean;
  /** Belongs to the signed-in user, so its identity also tells whether that user has changed. */
  cache: BoardCache | null;
  runningRefresh: Promise<void> | null;
  nextRefresh: Promise<void> | null;
}

export const useBoardStore = create<BoardState>(() => ({
  board: null,
  etag: null,
  error: null,
  isEarlierDay: false,
  cache: null,
  runningRefresh: null,
  nextRefresh: null,
}));

const { getState, setState } = useBoardStore;

function hasDayEnded(board: Board | null): boolean {
  return board !== null && getServerTime() >= Date.parse(board.endsAt);
}

export function updateIsEarlierDay(): boolean {
  const isEarlierDay = hasDayEnded(getState().board);
  setState({ isEarlierDay });
  return isEarlierDay;
}

export async function restoreBoard(userId: string): Promise<void> {
  const cache = createBoardCache(userId);
  const board = await cache.load();
  setState({ cache, board, isEarlierDay: hasDayEnded(board) });
}

async function setBoard(board: Board): Promise<void> {
  if (board === getState().board) return;
  setState({ board, isEarlierDay: hasDayEnded(board) });
  await getState().cache?.save(board);
}

async function loadBoard(): Promise<void> {
  const { board: knownBoard, etag, cache } = getState();
  if (!knownBoard) setState({ error: null });
  try {
    const response = await fetchBoard(etag);
    if (getState().cache !== cache) return;
    if (response) {
      // Revisions go backwards only when the server's database was restored from a backup.
      const isRolledBack = knownBoard && response.board.revision < getNewestRevision(knownBoard);
      void setBoard(mergeFetchedBoard(isRolledBack ? null : getState().board, response.board));
    }
    setState({ etag: response ? response.etag : etag, error: null, runningRefresh: null });
  } catch (error) {
    if (getState().cache === cache) setState({ error: toApiError(error), runningRefresh: null });
  }
  updateIsEarlierDay();
}

/**
 * Fetches the board, and never rejects. A running request may predate the caller's change, so
 * callers that arrive during one share a single further request.
 */
export function refreshBoard(): Promise<void> {
  const { runningRefresh, nextRefresh, cache } = getState();
  if (nextRefresh) return nextRefresh;
  if (!runningRefresh) {
    const refresh = loadBoard();
    setState({ runningRefresh: refresh });
    return refresh;
  }
  const refresh = runningRefresh.then(async () => {
    if (getState().cache !== cache) return;
    setState({ nextRefresh: null });
    await refreshBoard();
  });
  setState({ nextRefresh: refresh });
  return refresh;
}

/** Merges the beds of an event or a write's result, and resolves once they are stored. */
export async function receiveBeds(update: BedUpdate): Promise<void> {
  const { board } = getState();
  const knownBedIds = new Set(board?.beds.map((bed) => bed.id));
  const isBoardBehind =
    !board || update.date > board.date || update.beds.some((bed) => !knownBedIds.has(bed.id));
  if (isBoardBehind) void refreshBoard();
  if (board) await setBoard(mergeBeds(board, update));
}
