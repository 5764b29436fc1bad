import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../stores/sessionStore';
import { buildAccount } from '../../testing/builders';
import { fillFields, pressControl } from '../../testing/interactions';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { seedStores } from '../../testing/stores';
import { stubApi } from '../../testing/stubApi';
import { ChangeTemporaryPasswordScreen } from './ChangeTemporaryPasswordScreen';

beforeEach(() => seedStores({ account: buildAccount({ role: 'housekeeper', mustChange: true }) }));

test('the password typed at sign-in is not asked for again', async () => {
  useSessionStore.setState({ temporaryPassword: 'first-shift' });
  const requests = stubApi({ 'POST /auth/password': buildAccount({ role: 'housekeeper' }) });
  renderWithProviders(<ChangeTemporaryPasswordScreen />);

  fillFields({ 'New password': 'fresh-linen' });
  await pressControl('Save password');

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      currentPassword: 'first-shift',
      newPassword: 'fresh-linen',
    }),
  );
});

test('the temporary password is asked for after a restart', () => {
  renderWithProviders(<ChangeTemporaryPasswordScreen />);
  expect(screen.getByLabelText('Temporary password')).toBeOnTheScreen();
});
