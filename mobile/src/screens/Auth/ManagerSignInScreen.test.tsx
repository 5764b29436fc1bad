import { screen } from '@testing-library/react-native';

import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { errorReply, stubApi } from '../../testing/stubApi';
import { ManagerSignInScreen } from './ManagerSignInScreen';

beforeEach(() => seedStores({ account: null }));

async function signIn(email: string) {
  renderWithProviders(<ManagerSignInScreen />);
  fillFields({ 'E-mail': email, Password: 'fresh-linen' });
  await pressControl('Sign in');
}

test('wrong details are explained in terms of e-mail and password', async () => {
  stubApi({ 'POST /auth/manager/login': errorReply(401, 'invalid_credentials') });
  await signIn('elena@example.com');
  expect(await screen.findByRole('alert')).toHaveTextContent('E-mail or password not recognised.');
});

test('a malformed address is explained beside its field', async () => {
  await signIn('elena');
  expect(await screen.findByHintText(/Enter an e-mail address/)).toHaveDisplayValue('elena');
});

test('an unreachable server is not reported as wrong details', async () => {
  await signIn('elena@example.com');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach the server/);
});
