import { Screen, ScreenHeader } from '../../components/ui';

export function HostelScreen() {
  return (
    <Screen>
      <ScreenHeader title="Hostel" />
    </Screen>
  );
}
