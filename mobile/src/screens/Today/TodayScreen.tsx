import { BoardGate } from '../../components/board/BoardGate';
import { SummarySkeleton } from './SummaryCard';
import { TodayBoard } from './TodayBoard';
import { TodayHeader } from './TodayHeader';

export function TodayScreen() {
  return (
    <BoardGate header={<TodayHeader />} skeleton={<SummarySkeleton />}>
      {/* A new day starts without yesterday's filter and selection. */}
      {(view) => <TodayBoard key={view.date} view={view} />}
    </BoardGate>
  );
}
