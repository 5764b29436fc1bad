import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, waitFor } from '@testing-library/react-native';

import type { RootStackParamList } from '../../navigation/types';
import { useSessionStore } from '../../stores/sessionStore';
import { buildSession } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { errorReply, stubApi } from '../../testing/stubApi';
import { ResetPasswordScreen } from './ResetPasswordScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();
const CONFIRM_ROUTE = 'POST /auth/password-reset/confirm';

beforeEach(() => {
  seedStores({ account: null });
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen
        name="ResetPassword"
        component={ResetPasswordScreen}
        initialParams={{ email: 'elena@example.com' }}
      />
    </Stack.Navigator>,
  );
});

async function submitCode() {
  fillFields({ '8-digit code': '12345678', 'New password': 'fresh-linen' });
  await pressControl('Save password');
}

test('the correct code signs the manager in', async () => {
  stubApi({ [CONFIRM_ROUTE]: buildSession() });
  await submitCode();
  await waitFor(() => expect(useSessionStore.getState().account?.user.role).toBe('manager'));
});

test('a wrong code is reported beside its field', async () => {
  stubApi({ [CONFIRM_ROUTE]: errorReply(422, 'invalid_reset_code', { field: 'code' }) });
  await submitCode();
  expect(await screen.findByHintText('That code is wrong or has expired.')).toHaveDisplayValue(
    '12345678',
  );
});

test('a new code is requested for the same address', async () => {
  const requests = stubApi({ 'POST /auth/password-reset': null });
  await pressControl('Send a new code');
  await screen.findByText('A new code is on its way.');
  expect(requests[0]?.body).toEqual({ email: 'elena@example.com' });
});
