import { useNavigation } from '@react-navigation/native';

import { BoardGate } from '../../components/board/BoardGate';
import { ScreenHeader } from '../../components/ui';
import { useTranslation } from '../../locales';
import { SplitEditor } from './SplitEditor';
import { useShift } from './useShift';

export function SplitEvenlyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shift = useShift();
  const header = (
    <ScreenHeader
      title={t('assign.split.title')}
      subtitle={t('assign.split.hint')}
      onBack={navigation.goBack}
    />
  );

  return (
    <BoardGate header={header}>
      {(view) => (
        <>
          {header}
          {shift && <SplitEditor key={view.date} view={view} shift={shift} />}
        </>
      )}
    </BoardGate>
  );
}
