import { useBoard } from '../../hooks/useBoard';
import { refreshBoard } from '../../stores/boardStore';
import { StaleLine } from '../ui';
import { EarlierDayNotice } from './EarlierDayNotice';

/** Says that the board is of an earlier day, or that its refresh failed. Otherwise nothing. */
export function BoardNotice() {
  const { isStale, isEarlierDay } = useBoard();
  if (isEarlierDay) return <EarlierDayNotice />;
  return isStale && <StaleLine onRetry={refreshBoard} />;
}
