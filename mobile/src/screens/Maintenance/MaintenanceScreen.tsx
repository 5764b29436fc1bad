import { Screen, ScreenHeader } from '../../components/ui';

export function MaintenanceScreen() {
  return (
    <Screen>
      <ScreenHeader title="Maintenance" />
    </Screen>
  );
}
