import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import type { User } from '../../api/types';
import { buildAccount, buildAssignment, buildBoard } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { errorReply, stubApi, type StubRequest } from '../../testing/stubApi';
import { TeamScreen } from './TeamScreen';

const manager = buildAccount().user;
const maria = buildAccount({ role: 'housekeeper' }).user;

function renderTeam(users: User[], routes: Parameters<typeof stubApi>[0] = {}) {
  const requests = stubApi({ 'GET /users': users, ...routes });
  renderWithProviders(<TeamScreen />);
  return requests;
}

function getWrittenBody(requests: StubRequest[]): unknown {
  return requests.find(({ route }) => !route.startsWith('GET'))?.body;
}

beforeEach(() => seedStores({ board: buildBoard({ assignments: [buildAssignment()] }) }));
afterEach(() => jest.restoreAllMocks());

describe('list', () => {
  test('a failed load offers a retry', async () => {
    renderWithProviders(<TeamScreen />);
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('a team without housekeepers offers to add one', async () => {
    renderTeam([manager]);
    expect(await screen.findByRole('button', { name: 'Add a housekeeper' })).toBeOnTheScreen();
  });

  test('a login with a temporary password is marked as pending', async () => {
    renderTeam([manager, { ...maria, mustChange: true }]);
    expect(
      await screen.findByRole('button', { name: 'Maria, maria.k, Pending' }),
    ).toBeOnTheScreen();
  });

  test('a deactivated login is not counted', async () => {
    renderTeam([manager, { ...maria, active: false }]);
    expect(await screen.findByText('0 housekeepers, 1 manager')).toBeOnTheScreen();
  });
});

describe('new login', () => {
  test('a housekeeper needs only a name', async () => {
    const requests = renderTeam([manager, maria], { 'POST /users': maria });
    await pressControl('Add person');
    fillFields({ Name: 'María Klein' });
    await pressControl('Create login');
    await screen.findByText('Login for Maria');
    expect(getWrittenBody(requests)).toEqual({
      role: 'housekeeper',
      displayName: 'María Klein',
      username: 'maria.k2',
      temporaryPassword: expect.stringMatching(/^\w{11}$/),
    });
  });

  test('a manager is sent with an e-mail address and no username', async () => {
    const requests = renderTeam([manager], { 'POST /users': manager });
    await pressControl('Add person');
    await pressControl('Manager', 'radio');
    fillFields({ Name: 'Noor', 'E-mail': 'noor@example.com', 'Temporary password': 'first-day' });
    await pressControl('Create login');
    await screen.findByText(/^Login for/);
    expect(getWrittenBody(requests)).toEqual({
      role: 'manager',
      displayName: 'Noor',
      email: 'noor@example.com',
      temporaryPassword: 'first-day',
    });
  });

  test('an edited username no longer follows the name', async () => {
    renderTeam([manager]);
    await pressControl('Add person');
    fillFields({ Username: 'mk1' });
    fillFields({ Name: 'Maria Kovač' });
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('mk1');
  });

  test('another password can be generated', async () => {
    renderTeam([manager]);
    await pressControl('Add person');
    fillFields({ 'Temporary password': '' });
    await pressControl('Generate another password');
    expect(screen.getByLabelText('Temporary password')).toHaveDisplayValue(/^\w{11}$/);
  });

  test('a taken username is refused beside its field', async () => {
    renderTeam([manager], {
      'POST /users': errorReply(409, 'username_taken', { field: 'username' }),
    });
    await pressControl('Add person');
    fillFields({ Name: 'Maria' });
    await pressControl('Create login');
    await screen.findByRole('alert');
    expect(screen.getByLabelText('Username')).toHaveProp(
      'accessibilityHint',
      'Someone in your hostel already has this username.',
    );
  });

  test('offline, the form keeps its input', async () => {
    renderTeam([manager]);
    await pressControl('Add person');
    fillFields({ Name: 'Maria' });
    await pressControl('Create login');
    await screen.findByText(/Can't reach the server/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maria');
  });

  test("the sign-in details are shared in the hostel's language", async () => {
    seedStores({ account: buildAccount({ hostel: { defaultLanguage: 'es' } }) });
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    renderTeam([manager], { 'POST /users': maria });
    await pressControl('Add person');
    fillFields({ Name: 'Maria', 'Temporary password': 'first-day' });
    await pressControl('Create login');
    await pressControl('Share');
    expect(share.mock.calls[0]?.[0].message).toContain(
      'Código del hostel: K7M2QX\nUsuario: maria.k\nContraseña temporal: first-day',
    );
  });
});

describe('existing login', () => {
  test('a login is renamed', async () => {
    const requests = renderTeam([manager, maria], { 'PATCH /users/housekeeper-1': maria });
    await pressControl(/^Maria/);
    await pressControl('Rename');
    fillFields({ Name: 'Maria Kovač' });
    await pressControl('Save');
    await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
    expect(getWrittenBody(requests)).toEqual({ displayName: 'Maria Kovač' });
  });

  test('a password reset ends with the new password to hand over', async () => {
    renderTeam([manager, maria], { 'POST /users/housekeeper-1/password-reset': maria });
    await pressControl(/^Maria/);
    await pressControl('Reset password');
    fillFields({ 'Temporary password': 'second-day' });
    await pressControl('Set new password');
    expect(await screen.findByLabelText('Temporary password, second-day')).toBeOnTheScreen();
  });

  test('deactivation says how many beds become unassigned', async () => {
    renderTeam([manager, maria]);
    await pressControl(/^Maria/);
    await pressControl('Deactivate');
    expect(screen.getByText('4 unfinished beds become unassigned.')).toBeOnTheScreen();
  });

  test('a deactivated login is reactivated', async () => {
    const requests = renderTeam([manager, { ...maria, active: false }], {
      'PATCH /users/housekeeper-1': maria,
    });
    await pressControl(/^Maria/);
    await pressControl('Reactivate');
    await pressControl('Reactivate login');
    await waitFor(() => expect(screen.queryAllByTestId('sheet').length).toBe(0));
    expect(getWrittenBody(requests)).toEqual({ active: true });
  });

  test('managers cannot lock themselves out', async () => {
    renderTeam([manager]);
    await pressControl(/^Elena/);
    expect(screen.queryByRole('button', { name: /Deactivate|Reset password/ })).toBeNull();
  });
});
