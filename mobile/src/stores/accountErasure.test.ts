import AsyncStorage from '@react-native-async-storage/async-storage';

import { getServices } from '../services/registry';
import { buildAccount, buildBedsWrite } from '../testing/builders';
import { seedStores } from '../testing/stores';
import { rememberLogin, useDeviceStore } from './deviceStore';
import { endSession } from './sessionActions';
import { getUserKey, writeValue } from './storage';
import { addNote } from './writeActions';
import { loadWrites, saveWrite } from './writeStorage';

/** Signs Maria in on a phone that also holds a waiting write of Tom. */
async function seedSharedPhone(erasesAt: string | null = null): Promise<void> {
  await AsyncStorage.clear();
  seedStores({ account: buildAccount({ role: 'housekeeper', hostel: { erasesAt } }) });
  rememberLogin(buildAccount({ role: 'housekeeper', user: { id: 'tom', username: 'tom' } }));
  await saveWrite('tom', buildBedsWrite([{ bedId: 'bed-1', cleanStatus: 'clean' }]));
}

describe('the erasure of an account', () => {
  it('removes every stored value of the user', async () => {
    await seedSharedPhone();
    await writeValue(getUserKey('housekeeper-1', 'interruptedReport'), { kind: 'note' });
    await endSession('account_erased');
    const keys = await AsyncStorage.getAllKeys();
    expect(keys).not.toContainEqual(expect.stringContaining('housekeeper-1'));
  });

  it('deletes the photos of waiting writes', async () => {
    await seedSharedPhone();
    const removePhoto = jest.spyOn(getServices().photoStore, 'remove');
    addNote({ roomId: 'room-1', text: 'Stain' }, 'photo-1');
    await endSession('account_erased');
    expect(removePhoto).toHaveBeenCalledWith('photo-1');
  });

  it('deletes the last exported history', async () => {
    await seedSharedPhone();
    const deleteSharedFile = jest.spyOn(getServices(), 'deleteSharedFile');
    await endSession('account_erased');
    expect(deleteSharedFile).toHaveBeenCalled();
  });

  it.each([null, '2027-01-20T00:00:00Z'])(
    "keeps a colleague's write while the hostel's erasure date is %s",
    async (erasesAt) => {
      await seedSharedPhone(erasesAt);
      await endSession('account_erased');
      expect((await loadWrites('tom')).writes).toHaveLength(1);
    },
  );
});

describe('the erasure of a hostel', () => {
  beforeEach(async () => {
    await seedSharedPhone('2027-01-09T00:00:00Z');
    await endSession('account_erased');
  });

  it("removes a colleague's write", async () => {
    expect((await loadWrites('tom')).writes).toEqual([]);
  });

  it('forgets its code and its logins', () => {
    expect(useDeviceStore.getState()).toMatchObject({ hostelCode: '', recentLogins: [] });
  });
});
