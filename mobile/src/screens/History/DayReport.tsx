import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchHistory } from '../../api/history';
import { queryKeys } from '../../api/queryKeys';
import {
  Card,
  FailedState,
  ListSkeleton,
  PullToRefresh,
  ScreenScroll,
  Skeleton,
  SkeletonBlock,
  StaleLine,
} from '../../components/ui';
import { CHART_HEIGHT, CleaningChart } from './CleaningChart';
import { DayActivity } from './DayActivity';
import { DayPicker } from './DayPicker';

type Props = { date: string; today: string; onChangeDate: (date: string) => void };

export function DayReport({ date, today, onChangeDate }: Props) {
  const { data, error, refetch, isPlaceholderData } = useQuery({
    queryKey: [...queryKeys.history, date],
    queryFn: () => fetchHistory(date),
    // The chart stays in place while another day loads.
    placeholderData: keepPreviousData,
  });
  const isLoading = !error && (!data || isPlaceholderData);

  return (
    <ScreenScroll refreshControl={<PullToRefresh onRefresh={refetch} />}>
      {error && data && <StaleLine onRetry={refetch} />}
      <Card>
        <DayPicker date={date} today={today} onChange={onChangeDate} />
        {data && <CleaningChart days={data.dayCounts} date={date} onPick={onChangeDate} />}
        {isLoading && !data && (
          <Skeleton>
            <SkeletonBlock height={CHART_HEIGHT} />
          </Skeleton>
        )}
      </Card>
      {error && !data && <FailedState error={error} onRetry={refetch} />}
      {isLoading ? <ListSkeleton rowCount={3} /> : data && <DayActivity history={data} />}
    </ScreenScroll>
  );
}
