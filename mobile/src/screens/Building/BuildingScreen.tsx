import { Screen, ScreenHeader } from '../../components/ui';

export function BuildingScreen() {
  return (
    <Screen>
      <ScreenHeader title="Building" />
    </Screen>
  );
}
