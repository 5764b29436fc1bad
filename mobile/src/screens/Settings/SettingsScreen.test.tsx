import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getServices } from '../../services/registry';
import { getLanguage } from '../../stores/language';
import { useSessionStore } from '../../stores/sessionStore';
import { writeBeds } from '../../stores/writeActions';
import { buildAccount, buildBoard } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { errorReply, stubApi } from '../../testing/stubApi';
import { SettingsScreen } from './SettingsScreen';

const { hostel } = buildAccount();

beforeEach(() => seedStores({ board: buildBoard() }));

test('the hostel code and the plan are shown', () => {
  renderWithProviders(<SettingsScreen />);
  expect(screen.getByText('K7M2QX')).toBeOnTheScreen();
  expect(screen.getByText('Free')).toBeOnTheScreen();
});

test('a housekeeper cannot edit the hostel', () => {
  seedStores({ account: buildAccount({ role: 'housekeeper' }) });
  renderWithProviders(<SettingsScreen />);
  expect(screen.queryByRole('button', { name: /^(Name|Time zone|Team language),/ })).toBeNull();
});

test('a language applies without a connection', async () => {
  renderWithProviders(<SettingsScreen />);
  await pressControl('Language, English');
  await pressControl('Español', 'radio');
  expect(getLanguage()).toBe('es');
});

test('a renamed hostel shows its new name', async () => {
  stubApi({ 'PATCH /hostel': { ...hostel, name: 'Casa Verde' } });
  renderWithProviders(<SettingsScreen />);
  await pressControl('Name, Casa Azul');
  fillFields({ 'Hostel name': 'Casa Verde' });
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Name, Casa Verde' })).toBeOnTheScreen();
});

test('a time zone is found by city and saved', async () => {
  const requests = stubApi({ 'PATCH /hostel': { ...hostel, timeZone: 'Europe/Lisbon' } });
  renderWithProviders(<SettingsScreen />);
  await pressControl('Time zone, Rome');
  fillFields({ 'Search for a city': 'lisb' });
  await pressControl(/^Lisbon/, 'radio');
  await pressControl('Use Lisbon time');
  await screen.findByRole('button', { name: 'Time zone, Lisbon' });
  expect(requests[0]?.body).toEqual({ timeZone: 'Europe/Lisbon' });
});

test('a wrong current password is reported beside its field', async () => {
  stubApi({
    'POST /auth/password': errorReply(422, 'wrong_password', { field: 'currentPassword' }),
  });
  renderWithProviders(<SettingsScreen />);
  await pressControl('Change password');
  fillFields({ 'Current password': 'mistyped', 'New password': 'fresh-linen' });
  await pressControl('Save password');
  expect(await screen.findByHintText("That isn't your current password.")).toHaveDisplayValue(
    'mistyped',
  );
});

test('a mistyped hostel code is reported, and the deletion sheet stays open', async () => {
  stubApi({
    'POST /hostel/deletion-request': errorReply(422, 'wrong_hostel_code', { field: 'hostelCode' }),
  });
  renderWithProviders(<SettingsScreen />);
  await pressControl('Delete hostel data');
  fillFields({ 'Type the hostel code, K7M2QX, to confirm': 'K7M2QQ' });
  await pressControl('Request deletion');
  expect(await screen.findByHintText("That isn't your hostel's code.")).toBeOnTheScreen();
});

test('a manager sees the date of a requested erasure', () => {
  seedStores({ account: buildAccount({ hostel: { erasesAt: '2027-01-24T09:00:00Z' } }) });
  renderWithProviders(<SettingsScreen />);
  expect(screen.getByText(/will be erased on 24 January 2027/)).toBeOnTheScreen();
});

test("the privacy link opens the server's page in the user's language", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderWithProviders(<SettingsScreen />, { language: 'it' });
  await pressControl('Dati conservati', 'link');
  expect(openUrl).toHaveBeenCalledWith(`${getServices().apiUrl}/privacy?language=it`);
});

test('signing out without pending writes asks nothing', async () => {
  renderWithProviders(<SettingsScreen />);
  await pressControl('Sign out');
  await waitFor(() => expect(useSessionStore.getState().account).toBeNull());
});

test('signing out with pending writes warns first, with their count', async () => {
  writeBeds(['bed-1', 'bed-2'], { cleanStatus: 'clean' });
  renderWithProviders(<SettingsScreen />);
  await pressControl('Sign out');
  expect(screen.getByText(/^2 changes haven't been sent yet/)).toBeOnTheScreen();
  expect(useSessionStore.getState().account).not.toBeNull();
});
