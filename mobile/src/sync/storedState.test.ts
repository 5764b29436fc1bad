import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSessionStore } from '../stores/sessionStore';
import { writeBeds } from '../stores/writeActions';
import { advanceTime, SimulatedPhone } from '../testing/sync/SimulatedPhone';

jest.mock('socket.io-client');

let phone: SimulatedPhone;
beforeEach(async () => {
  phone = await SimulatedPhone.install();
  await phone.setOnline(false);
  writeBeds(['bed-1'], { cleanStatus: 'clean' });
  writeBeds(['bed-2'], { cleanStatus: 'clean' });
  await advanceTime();
});
afterEach(() => phone.uninstall());

async function restartWithEntry(keyPart: string, text: string): Promise<void> {
  await phone.kill();
  const key = (await AsyncStorage.getAllKeys()).find((candidate) => candidate.includes(keyPart));
  await AsyncStorage.setItem(key!, text);
  await phone.start();
}

function getSentBedIds(): string[] {
  return phone.server.hostel.log.map(({ change }) => change.bedId);
}

describe.each([
  ['truncated', '{"version":1,"val'],
  ['of another shape', '{"version":1,"value":{"beds":7}}'],
  ['of another version', '{"version":99,"value":{}}'],
  ['null', 'null'],
])('stored state that is %s', (_name, text) => {
  it.each(['board/snapshot', 'device'])('in %s does not discard the queue', async (keyPart) => {
    await restartWithEntry(keyPart, text);
    await phone.setOnline(true);
    expect(getSentBedIds()).toEqual(['bed-1', 'bed-2']);
  });

  it('in the account signs out and keeps the queue', async () => {
    await restartWithEntry('account', text);
    expect(useSessionStore.getState()).toMatchObject({ isRestored: true, account: null });
    await phone.setOnline(true);
    await phone.signIn('maria.k');
    expect(getSentBedIds()).toEqual(['bed-1', 'bed-2']);
  });

  it('in one write is reported, and the other write is sent', async () => {
    await restartWithEntry('writes/', text);
    await phone.setOnline(true);
    expect(phone.getNotices()).toEqual([{ kind: 'writeUnreadable' }]);
    expect(getSentBedIds()).toEqual(['bed-2']);
  });
});

it('warns when a write cannot be stored, and still sends it', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
  writeBeds(['bed-3'], { cleanStatus: 'clean' });
  await phone.setOnline(true);
  expect(phone.getNotices()).toEqual([{ kind: 'storageFailed' }]);
  expect(getSentBedIds()).toContain('bed-3');
});

it('does not send a write before it is stored', async () => {
  await phone.setOnline(true);
  phone.server.requests.length = 0;
  jest
    .mocked(AsyncStorage.multiSet)
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));
  writeBeds(['bed-3'], { cleanStatus: 'clean' });
  await advanceTime(999);
  expect(phone.server.requests).toEqual([]);
  await advanceTime();
  expect(getSentBedIds()).toContain('bed-3');
});

it('ignores tokens that outlived a reinstall', async () => {
  await phone.kill();
  await AsyncStorage.clear();
  await phone.start();
  expect(useSessionStore.getState()).toMatchObject({ isRestored: true, account: null });
});
