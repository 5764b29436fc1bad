import { Screen, ScreenHeader } from '../../components/ui';

export function RoomDetailScreen() {
  return (
    <Screen>
      <ScreenHeader title="RoomDetail" />
    </Screen>
  );
}
