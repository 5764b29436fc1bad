import { screen, waitFor } from '@testing-library/react-native';

import { buildSession } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { errorReply, stubApi } from '../../testing/stubApi';
import { ManagerSignUpScreen } from './ManagerSignUpScreen';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Lisbon' }],
  getLocales: () => [],
}));

beforeEach(() => seedStores({ account: null }));

async function signUp(password = 'fresh-linen') {
  renderWithProviders(<ManagerSignUpScreen />);
  fillFields({
    'Hostel name': 'Casa Azul',
    'Your name': 'Elena Vega',
    'E-mail': 'elena@example.com',
    Password: password,
  });
  await pressControl('Create hostel');
}

test("the hostel is created with the current language and the phone's time zone", async () => {
  const requests = stubApi({ 'POST /auth/manager/signup': buildSession() });
  await signUp();
  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      hostelName: 'Casa Azul',
      displayName: 'Elena Vega',
      email: 'elena@example.com',
      password: 'fresh-linen',
      language: 'en',
      timeZone: 'Europe/Lisbon',
    }),
  );
});

test('a short password is refused with the minimum length', async () => {
  await signUp('short');
  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
});

test('an address in use is reported beside its field', async () => {
  stubApi({ 'POST /auth/manager/signup': errorReply(409, 'email_taken', { field: 'email' }) });
  await signUp();
  expect(await screen.findByHintText(/already uses this e-mail/)).toHaveDisplayValue(
    'elena@example.com',
  );
});
