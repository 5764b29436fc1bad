import { BoardTaskScreen } from '../../components/board/BoardTaskScreen';
import { useTranslation } from '../../locales';
import { SplitEditor } from './SplitEditor';
import { useShift } from './useShift';

export function SplitEvenlyScreen() {
  const { t } = useTranslation();
  const shift = useShift();
  return (
    <BoardTaskScreen title={t('assign.split.title')} hint={t('assign.split.hint')}>
      {(view) => shift && <SplitEditor view={view} shift={shift} />}
    </BoardTaskScreen>
  );
}
