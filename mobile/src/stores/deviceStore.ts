import { z } from 'zod';
import { create } from 'zustand';

import type { Account, Language } from '../api/types';
import { DEVICE_KEY, ignoreStorageError, readValue, writeValue } from './storage';

const MAX_RECENT_LOGINS = 8;

export interface RecentLogin {
  userId: string;
  hostelCode: string;
  username: string;
  displayName: string;
}

/** What the phone remembers for all of its users. */
interface DeviceState {
  /** The language of the signed-out screens. Null follows the phone. */
  language: Language | null;
  hostelCode: string;
  /** Housekeepers, the most recent first. */
  recentLogins: RecentLogin[];
  /** Server time minus the phone's time. */
  clockOffsetMs: number;
}

const deviceSchema = z.object({
  language: z.string().nullable(),
  hostelCode: z.string(),
  recentLogins: z.array(z.object({ userId: z.string(), displayName: z.string() })),
  clockOffsetMs: z.number(),
});

export const useDeviceStore = create<DeviceState>(() => ({
  language: null,
  hostelCode: '',
  recentLogins: [],
  clockOffsetMs: 0,
}));

export async function restoreDevice(): Promise<void> {
  const state = await readValue<DeviceState>(DEVICE_KEY, deviceSchema).catch(ignoreStorageError);
  if (state) useDeviceStore.setState(state);
}

export function updateDevice(changes: Partial<DeviceState>): void {
  useDeviceStore.setState(changes);
  writeValue(DEVICE_KEY, useDeviceStore.getState()).catch(ignoreStorageError);
}

function getOtherLogins(userId: string): RecentLogin[] {
  return useDeviceStore.getState().recentLogins.filter((login) => login.userId !== userId);
}

export function rememberLogin({ user, hostel }: Account): void {
  const { id: userId, username, displayName } = user;
  if (username === null) return;
  const login = { userId, hostelCode: hostel.code, username, displayName };
  updateDevice({
    hostelCode: hostel.code,
    recentLogins: [login, ...getOtherLogins(userId)].slice(0, MAX_RECENT_LOGINS),
  });
}

/** Removes the entry only. The user's pending writes stay stored for their next sign-in. */
export function removeRecentLogin(userId: string): void {
  updateDevice({ recentLogins: getOtherLogins(userId) });
}
