import { Screen, ScreenHeader } from '../../components/ui';

export function TeamScreen() {
  return (
    <Screen>
      <ScreenHeader title="Team" />
    </Screen>
  );
}
