import { Screen, ScreenHeader } from '../../components/ui';

export function SplitEvenlyScreen() {
  return (
    <Screen>
      <ScreenHeader title="SplitEvenly" />
    </Screen>
  );
}
