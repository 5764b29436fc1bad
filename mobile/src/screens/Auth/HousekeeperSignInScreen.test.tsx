import { screen, waitFor } from '@testing-library/react-native';

import { useDeviceStore } from '../../stores/deviceStore';
import { signOut } from '../../stores/sessionActions';
import { useSessionStore } from '../../stores/sessionStore';
import { writeBeds } from '../../stores/writeActions';
import { buildAccount, buildBoard, buildSession } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { errorReply, stubApi } from '../../testing/stubApi';
import { HousekeeperSignInScreen } from './HousekeeperSignInScreen';

const LOGIN_ROUTE = 'POST /auth/housekeeper/login';
const RECENT_LOGIN = {
  userId: 'housekeeper-1',
  hostelCode: 'K7M2QX',
  username: 'maria.k',
  displayName: 'Maria Kovač',
};

beforeEach(() => seedStores({ account: null }));

async function signIn() {
  renderWithProviders(<HousekeeperSignInScreen />);
  fillFields({ 'Hostel code': 'K7M2QX', Username: 'maria.k', Password: 'fresh-linen' });
  await pressControl('Sign in');
}

test('correct details start a session', async () => {
  stubApi({ [LOGIN_ROUTE]: buildSession({ role: 'housekeeper' }) });
  await signIn();
  await waitFor(() => expect(useSessionStore.getState().account?.user.username).toBe('maria.k'));
});

test('wrong details get one message that names no single field', async () => {
  stubApi({ [LOGIN_ROUTE]: errorReply(401, 'invalid_credentials') });
  await signIn();
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Code, username or password not recognised.',
  );
});

test('a lock names the first whole minute after it ends', async () => {
  stubApi({
    [LOGIN_ROUTE]: errorReply(423, 'sign_in_locked', { lockedUntil: '2027-01-10T10:26:20Z' }),
  });
  await signIn();
  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again at 10:27/);
});

test('the hostel code of the last sign-in is filled in', () => {
  useDeviceStore.setState({ hostelCode: 'K7M2QX' });
  renderWithProviders(<HousekeeperSignInScreen />);
  expect(screen.getByLabelText('Hostel code')).toHaveDisplayValue('K7M2QX');
});

describe('a recent login', () => {
  beforeEach(() => useDeviceStore.setState({ recentLogins: [RECENT_LOGIN] }));

  test('fills in the username', async () => {
    renderWithProviders(<HousekeeperSignInScreen />);
    await pressControl('Maria Kovač, maria.k', 'radio');
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('maria.k');
  });

  test('clears a password that someone else typed', async () => {
    renderWithProviders(<HousekeeperSignInScreen />);
    fillFields({ Password: 'not-marias' });
    await pressControl('Maria Kovač, maria.k', 'radio');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  test('shows how many changes wait for that person', async () => {
    seedStores({ account: buildAccount({ role: 'housekeeper' }), board: buildBoard() });
    useDeviceStore.setState({ recentLogins: [RECENT_LOGIN] });
    writeBeds(['bed-1', 'bed-2'], { cleanStatus: 'clean' });
    await signOut();

    renderWithProviders(<HousekeeperSignInScreen />);

    expect(await screen.findByText('2 changes waiting')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    renderWithProviders(<HousekeeperSignInScreen />);
    await pressControl('Remove Maria Kovač from this phone');
    expect(screen.queryByText('Maria Kovač')).toBeNull();
  });
});
