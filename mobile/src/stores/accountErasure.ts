import type { Account } from '../api/types';
import { getServices } from '../services/registry';
import { getServerTime } from './clock';
import { removeRecentLogin, updateDevice, useDeviceStore } from './deviceStore';
import { getUserKey, ignoreStorageError, removeValues } from './storage';
import { loadWrites } from './writeStorage';

async function eraseUserData(userId: string): Promise<void> {
  removeRecentLogin(userId);
  const { writes } = await loadWrites(userId);
  await removeValues(getUserKey(userId, ''));
  for (const { photo } of writes) {
    if (photo) await getServices().photoStore.remove(photo.id);
  }
}

/** Deletes what the phone stores of an erased account and, if its hostel was erased, of that. */
export async function eraseAccountData({ user, hostel }: Account): Promise<void> {
  const { hostelCode, recentLogins } = useDeviceStore.getState();
  const isHostelErased = hostel.erasesAt !== null && Date.parse(hostel.erasesAt) <= getServerTime();
  const erasedLogins = recentLogins.filter(
    (login) => isHostelErased && login.hostelCode === hostel.code,
  );
  const userIds = new Set([user.id, ...erasedLogins.map((login) => login.userId)]);

  if (isHostelErased && hostelCode === hostel.code) updateDevice({ hostelCode: '' });
  await Promise.all([...userIds].map(eraseUserData)).catch(ignoreStorageError);
  getServices().deleteSharedFile();
}
