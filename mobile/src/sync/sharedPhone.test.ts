import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { refreshBoard } from '../stores/boardStore';
import { removeRecentLogin, useDeviceStore } from '../stores/deviceStore';
import { chooseLanguage, getLanguage } from '../stores/language';
import { signOut } from '../stores/sessionActions';
import { useSessionStore } from '../stores/sessionStore';
import { cleanBeds, undoCleaning } from '../stores/undoStore';
import { writeBeds } from '../stores/writeActions';
import { MARIA_ID } from '../testing/sync/ModelHostel';
import { advanceTime, HOUR_MS, MINUTE_MS, SimulatedPhone } from '../testing/sync/SimulatedPhone';

jest.mock('socket.io-client');

let phone: SimulatedPhone;
beforeEach(async () => (phone = await SimulatedPhone.install()));
afterEach(() => phone.uninstall());

function getRecentUsernames(): string[] {
  return useDeviceStore.getState().recentLogins.map((login) => login.username);
}

describe('a write of someone who signed out offline', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await signOut();
    await phone.setOnline(true);
  });

  it('is neither shown to nor sent as the next user', async () => {
    await phone.signIn('tom');
    await advanceTime(MINUTE_MS);
    expect(phone.getWrites()).toEqual([]);
    expect(phone.server.hostel.log).toEqual([]);
  });

  it('is sent when its author returns, even after their tile was removed', async () => {
    removeRecentLogin(MARIA_ID);
    await phone.restart();
    await phone.signIn('maria.k');
    expect(phone.server.hostel.log).toMatchObject([{ authorId: MARIA_ID, outcome: 'applied' }]);
  });
});

describe('the next user', () => {
  it('does not inherit a write that is waiting for a token refresh', async () => {
    phone.skipTime(HOUR_MS);
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime(50);
    await signOut();
    await phone.signIn('tom');
    await advanceTime(MINUTE_MS);
    expect(phone.server.hostel.log).toEqual([]);
  });

  it('does not receive a board that was still on its way', async () => {
    phone.server.writeAsManager('bed-1', { state: 'stayOver' });
    void refreshBoard();
    await advanceTime(30);
    await signOut();
    phone.server.addFaults('GET /board', 'timeout');
    await phone.signIn('tom');
    expect(phone.getBeds()).toEqual([]);
  });

  it('finds no cached query, board or account', async () => {
    queryClient.setQueryData(queryKeys.inbox, ['entry']);
    await signOut();
    expect(queryClient.getQueryData(queryKeys.inbox)).toBeUndefined();
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining(MARIA_ID));
  });

  it("cannot undo the previous user's cleaning", async () => {
    cleanBeds(['bed-1'], 'A1 marked clean');
    await signOut();
    await phone.signIn('tom');
    expect(undoCleaning(['bed-1'])).toBe(false);
  });

  it('gets their own language', async () => {
    chooseLanguage('it');
    await signOut();
    await phone.signIn('tom');
    expect(getLanguage()).toBe('en');
  });

  it('finds the app signed out after a restart', async () => {
    await signOut();
    await phone.restart();
    expect(useSessionStore.getState()).toMatchObject({ isRestored: true, account: null });
  });
});

describe('the sign-in screen', () => {
  it('remembers the code and each username once, the most recent first', async () => {
    for (const username of ['tom', 'maria.k', null]) {
      await signOut();
      await phone.signIn(username);
    }
    await phone.restart();
    expect(useDeviceStore.getState().hostelCode).toBe('K7M2QX');
    expect(getRecentUsernames()).toEqual(['maria.k', 'tom']);
  });

  it('forgets a removed username', async () => {
    await signOut();
    removeRecentLogin(MARIA_ID);
    await advanceTime();
    await phone.restart();
    expect(getRecentUsernames()).toEqual([]);
  });
});

describe('a language chosen offline', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    chooseLanguage('es');
    await advanceTime();
  });

  it('applies at once and survives a restart', async () => {
    await phone.restart();
    expect(getLanguage()).toBe('es');
  });

  it('reaches the server on reconnect', async () => {
    await phone.setOnline(true);
    expect(phone.server.accounts[1]?.user.language).toBe('es');
    expect(useSessionStore.getState().isLanguageUnsent).toBe(false);
  });
});
