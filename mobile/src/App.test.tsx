import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from './App';
import { navigationRef } from './navigation/navigationRef';
import * as welcomeRoom from './screens/Auth/WelcomeRoom';
import { getServices } from './services/registry';
import { buildAccount, buildBoard } from './testing/builders';
import { pressControl } from './testing/interactions';
import { seedStores } from './testing/stores';

jest.mock('./sync/startSync');

function renderApp(seed: Parameters<typeof seedStores>[0]) {
  seedStores(seed);
  render(<App services={getServices()} />);
}

async function expectRoute(name: string) {
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
}

afterEach(() => jest.restoreAllMocks());

test('a signed-out phone opens Welcome', async () => {
  renderApp({ account: null });
  await expectRoute('Welcome');
});

test('a manager opens Today', async () => {
  renderApp({ board: buildBoard() });
  await expectRoute('Today');
});

test('a manager whose hostel has no rooms opens Building', async () => {
  renderApp({ board: buildBoard({ floors: [], rooms: [], beds: [] }) });
  await expectRoute('Building');
});

test('a housekeeper opens My rooms', async () => {
  renderApp({ account: buildAccount({ role: 'housekeeper' }), board: buildBoard() });
  await expectRoute('MyRooms');
});

test('a temporary password leaves no screen but the password change', async () => {
  renderApp({ account: buildAccount({ role: 'housekeeper', mustChange: true }) });
  await waitFor(() =>
    expect(navigationRef.getRootState()?.routeNames).toEqual(['ChangeTemporaryPassword']),
  );
});

test('the language switch translates Welcome', async () => {
  renderApp({ account: null });
  await pressControl('Language, English');
  await pressControl('Italiano', 'radio');
  expect(screen.getByRole('button', { name: 'Gestisco un ostello' })).toBeOnTheScreen();
});

test('Restart recovers from a screen that crashed', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const crashingRoom = jest.spyOn(welcomeRoom, 'WelcomeRoom').mockImplementation(() => {
    throw new Error('Render failed.');
  });
  renderApp({ account: null });

  crashingRoom.mockRestore();
  await pressControl('Restart');

  expect(screen.getByRole('button', { name: 'I manage a hostel' })).toBeOnTheScreen();
});
