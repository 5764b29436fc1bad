import { Screen, ScreenHeader } from '../../components/ui';

export function LiveBoardScreen() {
  return (
    <Screen>
      <ScreenHeader title="LiveBoard" />
    </Screen>
  );
}
