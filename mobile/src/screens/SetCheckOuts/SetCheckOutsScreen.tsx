import { useNavigation } from '@react-navigation/native';

import { BoardGate } from '../../components/board/BoardGate';
import { ScreenHeader } from '../../components/ui';
import { useTranslation } from '../../locales';
import { CheckOutEditor } from './CheckOutEditor';

export function SetCheckOutsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <ScreenHeader
      title={t('today.checkOuts.title')}
      subtitle={t('today.checkOuts.hint')}
      onBack={navigation.goBack}
    />
  );

  return (
    <BoardGate header={header}>
      {(view) => (
        <>
          {header}
          <CheckOutEditor key={view.date} view={view} />
        </>
      )}
    </BoardGate>
  );
}
