import { Screen, ScreenHeader } from '../../components/ui';

export function HistoryScreen() {
  return (
    <Screen>
      <ScreenHeader title="History" />
    </Screen>
  );
}
