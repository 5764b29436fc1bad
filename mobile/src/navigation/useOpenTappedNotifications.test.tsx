import { act, render, screen } from '@testing-library/react-native';

import type { InboxEntry } from '../api/inbox';
import { App } from '../App';
import { getServices } from '../services/registry';
import { buildAccount, buildBoard } from '../testing/builders';
import { createTestPushGateway } from '../testing/pushGateway';
import { buildInboxEntry, buildRoomRequest } from '../testing/reportBuilders';
import { seedStores } from '../testing/stores';
import { stubApi } from '../testing/stubApi';
import { navigationRef } from './navigationRef';

jest.mock('../sync/startSync');

const requestEntry = buildInboxEntry({ kind: 'requestNew', refId: 'request-1', room: null });

/** Starts a manager's app, from the notification of `launchEntry` if given. */
function launchApp(launchEntry?: InboxEntry) {
  const pushGateway = createTestPushGateway();
  pushGateway.subscribeToOpen.mockImplementation((onOpen) => {
    if (launchEntry) onOpen(launchEntry.recipientId, launchEntry);
    return () => undefined;
  });
  seedStores({ account: buildAccount(), board: buildBoard(), services: { pushGateway } });
  stubApi({ 'GET /requests': { pending: [buildRoomRequest()], answered: [] } });
  render(<App services={getServices()} />);
  return pushGateway;
}

it('opens the request of the notification that started the app', async () => {
  launchApp(requestEntry);

  expect(await screen.findByLabelText('Request')).toBeOnTheScreen();
});

it('opens the room of a notification that is tapped later', async () => {
  const [onOpen] = launchApp().subscribeToOpen.mock.lastCall!;

  await act(async () => onOpen('manager-1', buildInboxEntry()));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'RoomDetail',
    params: { roomId: 'room-1' },
  });
});

it("ignores another user's notification", async () => {
  const [onOpen] = launchApp().subscribeToOpen.mock.lastCall!;

  await act(async () => onOpen('manager-2', buildInboxEntry()));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Today');
});
