import { screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import type { PushPermission } from '../services/types';
import { usePushStore } from '../stores/pushStore';
import { pressControl } from '../testing/interactions';
import { createTestPushGateway } from '../testing/pushGateway';
import { renderWithProviders } from '../testing/renderWithProviders';
import { seedStores } from '../testing/stores';
import { NotificationPrompt } from './NotificationPrompt';
import { NotificationsRow } from './NotificationsRow';

/** The user grants the permission when the OS asks. */
function renderWithPermission(element: ReactElement, permission: PushPermission) {
  const pushGateway = createTestPushGateway('granted');
  seedStores({ services: { pushGateway } });
  usePushStore.setState({ installationId: 'installation-1', permission });
  renderWithProviders(element);
  return pushGateway;
}

describe('the prompt', () => {
  it.each(['granted', 'denied'] as const)('is hidden while the permission is %s', (permission) => {
    renderWithPermission(<NotificationPrompt />, permission);

    expect(screen.queryByText('Turn on notifications?')).toBeNull();
  });

  it('registers the phone after "Turn on"', async () => {
    const gateway = renderWithPermission(<NotificationPrompt />, 'undetermined');

    await pressControl('Turn on');

    await waitFor(() => expect(gateway.register).toHaveBeenCalledWith('installation-1'));
  });

  it('goes away after "Not now" without the dialog of the OS', async () => {
    const gateway = renderWithPermission(<NotificationPrompt />, 'undetermined');

    await pressControl('Not now');

    expect(screen.queryByText('Turn on notifications?')).toBeNull();
    expect(gateway.requestPermission).not.toHaveBeenCalled();
  });
});

describe('the row in Settings', () => {
  it('asks while the OS allows it', async () => {
    renderWithPermission(<NotificationsRow />, 'undetermined');

    await pressControl(/^Notifications/);

    expect(await screen.findByText('On')).toBeOnTheScreen();
  });

  it("opens the phone's settings after a refusal", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    renderWithPermission(<NotificationsRow />, 'denied');

    await pressControl(/^Notifications/);

    expect(openSettings).toHaveBeenCalled();
  });
});
