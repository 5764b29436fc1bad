import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  FailedState,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../../components/ui';
import { useBoard } from '../../hooks/useBoard';
import { capitalize, useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { DayReport } from './DayReport';
import { ExportSheet } from './ExportSheet';

export function HistoryScreen() {
  const { t, formatDay } = useTranslation();
  const navigation = useNavigation();
  const { view, error } = useBoard();
  const [pickedDate, setPickedDate] = useState<string>();
  const [isExportOpen, setIsExportOpen] = useState(false);
  // The board's date is the hostel's today, whatever the phone's clock says.
  const today = view?.date;
  const date = pickedDate ?? today;

  return (
    <Screen>
      <ScreenHeader
        title={t('history.title')}
        subtitle={date && capitalize(formatDay(date))}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="share-outline"
            label={t('history.export.title')}
            disabled={!today}
            onPress={() => setIsExportOpen(true)}
          />
        }
      />
      {today && date ? (
        <DayReport date={date} today={today} onChangeDate={setPickedDate} />
      ) : (
        <ScreenScroll>
          {error ? <FailedState error={error} onRetry={refreshBoard} /> : <ListSkeleton />}
        </ScreenScroll>
      )}
      {today && isExportOpen && (
        <ExportSheet today={today} onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}
