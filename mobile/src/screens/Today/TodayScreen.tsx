import { Screen, ScreenHeader } from '../../components/ui';

export function TodayScreen() {
  return (
    <Screen>
      <ScreenHeader title="Today" />
    </Screen>
  );
}
