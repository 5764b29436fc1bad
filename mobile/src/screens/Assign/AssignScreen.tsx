import { BoardTaskScreen } from '../../components/board/BoardTaskScreen';
import { useTranslation } from '../../locales';
import { AssignBoard } from './AssignBoard';

export function AssignScreen() {
  const { t } = useTranslation();
  return (
    <BoardTaskScreen title={t('assign.title')} hint={t('today.selection.hint')}>
      {(view) => <AssignBoard view={view} />}
    </BoardTaskScreen>
  );
}
