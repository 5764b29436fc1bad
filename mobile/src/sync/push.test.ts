import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import type { Account } from '../api/types';
import type { PushPermission } from '../services/types';
import { useSessionStore } from '../stores/sessionStore';
import { waitForStorage } from '../stores/storage';
import { buildAccount } from '../testing/builders';
import { createTestPushGateway } from '../testing/pushGateway';
import { buildInboxEntry } from '../testing/reportBuilders';
import { seedStores } from '../testing/stores';
import { deliverEntry, refreshPushRegistration, startPush } from './push';

/** Starts with empty memory and whatever storage holds, as after a restart. */
function launchApp(permission: PushPermission = 'granted', account: Account = buildAccount()) {
  const pushGateway = createTestPushGateway(permission);
  seedStores({ account, services: { pushGateway } });
  return pushGateway;
}

async function launchAndGetToken(): Promise<string | undefined> {
  const gateway = launchApp();
  refreshPushRegistration();
  await waitFor(() => expect(gateway.register).toHaveBeenCalled());
  return gateway.register.mock.calls[0]?.[0];
}

beforeEach(async () => {
  await waitForStorage();
  await AsyncStorage.clear();
});

describe('registration', () => {
  it('uses the same random token after a restart', async () => {
    const firstToken = await launchAndGetToken();

    expect(firstToken).toHaveLength(36);
    expect(await launchAndGetToken()).toBe(firstToken);
  });

  it.each(['denied', 'undetermined'] as const)(
    'removes the token without asking while the permission is %s',
    async (permission) => {
      const gateway = launchApp(permission);

      refreshPushRegistration();

      await waitFor(() => expect(gateway.unregister).toHaveBeenCalled());
      expect(gateway.register).not.toHaveBeenCalled();
      expect(gateway.requestPermission).not.toHaveBeenCalled();
    },
  );
});

describe('delivery', () => {
  const entry = buildInboxEntry();

  it("words the entry in the user's language", async () => {
    const gateway = launchApp('granted', buildAccount({ user: { language: 'it' } }));

    await deliverEntry(entry);

    expect(gateway.deliver).toHaveBeenCalledWith('manager-1', {
      entry,
      title: 'Dorm 1: pulizia finita',
      body: 'Completata da Maria',
    });
  });

  it('announces an entry once when it arrives twice at the same moment', async () => {
    const gateway = launchApp();

    await Promise.all([deliverEntry(entry), deliverEntry(entry)]);

    expect(gateway.deliver).toHaveBeenCalledTimes(1);
  });

  it('does not announce an entry again after a restart', async () => {
    launchApp();
    await deliverEntry(entry);
    const gateway = launchApp();

    await deliverEntry(entry);

    expect(gateway.deliver).not.toHaveBeenCalled();
  });

  it("ignores another user's entry", async () => {
    const gateway = launchApp('granted', buildAccount({ role: 'housekeeper' }));

    await deliverEntry(entry);

    expect(gateway.deliver).not.toHaveBeenCalled();
  });
});

describe('stopping', () => {
  it('dismisses the notifications after a sign-out', () => {
    const gateway = launchApp();
    const stopPush = startPush();
    useSessionStore.setState({ account: null });

    stopPush();

    expect(gateway.dismissAll).toHaveBeenCalled();
  });

  it('keeps the notifications when the app only closes', () => {
    const gateway = launchApp();

    startPush()();

    expect(gateway.dismissAll).not.toHaveBeenCalled();
  });
});
