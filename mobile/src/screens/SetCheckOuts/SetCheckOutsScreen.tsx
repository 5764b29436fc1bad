import { Screen, ScreenHeader } from '../../components/ui';

export function SetCheckOutsScreen() {
  return (
    <Screen>
      <ScreenHeader title="SetCheckOuts" />
    </Screen>
  );
}
