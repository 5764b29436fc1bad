import { Screen, ScreenHeader } from '../../components/ui';

export function MyRoomsScreen() {
  return (
    <Screen>
      <ScreenHeader title="MyRooms" />
    </Screen>
  );
}
