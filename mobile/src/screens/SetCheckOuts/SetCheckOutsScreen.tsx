import { BoardTaskScreen } from '../../components/board/BoardTaskScreen';
import { useTranslation } from '../../locales';
import { CheckOutEditor } from './CheckOutEditor';

export function SetCheckOutsScreen() {
  const { t } = useTranslation();
  return (
    <BoardTaskScreen title={t('today.checkOuts.title')} hint={t('today.checkOuts.hint')}>
      {(view) => <CheckOutEditor view={view} />}
    </BoardTaskScreen>
  );
}
