import { Screen, ScreenHeader } from '../../components/ui';

export function InboxScreen() {
  return (
    <Screen>
      <ScreenHeader title="Inbox" />
    </Screen>
  );
}
