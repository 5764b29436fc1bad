import { BoardNotice } from '../../components/board/BoardNotice';
import { NotificationPrompt } from '../../components/NotificationPrompt';
import { EmptyState, PullToRefresh, ScreenScroll } from '../../components/ui';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { MyRequests } from './MyRequests';

type Props = { date: string; onRequestRoom: () => void };

export function NoAssignments({ date, onRequestRoom }: Props) {
  const { t } = useTranslation();
  return (
    <ScreenScroll refreshControl={<PullToRefresh onRefresh={refreshBoard} />}>
      <BoardNotice />
      <EmptyState
        icon="cafe"
        title={t('myRooms.empty.title')}
        message={t('myRooms.empty.message')}
        action={{ label: t('reports.request.open'), icon: 'add', onPress: onRequestRoom }}
      />
      <MyRequests date={date} />
      <NotificationPrompt />
    </ScreenScroll>
  );
}
