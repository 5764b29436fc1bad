import { Screen, ScreenHeader } from '../../components/ui';

export function RequestsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Requests" />
    </Screen>
  );
}
