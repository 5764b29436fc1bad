import { useNavigation } from '@react-navigation/native';

import { BoardGate } from '../../components/board/BoardGate';
import { ScreenHeader } from '../../components/ui';
import { useTranslation } from '../../locales';
import { AssignBoard } from './AssignBoard';

export function AssignScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <ScreenHeader
      title={t('assign.title')}
      subtitle={t('today.selection.hint')}
      onBack={navigation.goBack}
    />
  );

  return (
    <BoardGate header={header}>
      {(view) => (
        <>
          {header}
          <AssignBoard key={view.date} view={view} />
        </>
      )}
    </BoardGate>
  );
}
