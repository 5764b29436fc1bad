import { z } from 'zod';
import { create } from 'zustand';

import { fetchAccount, updateProfile } from '../api/account';
import type { Account, Hostel, Language } from '../api/types';
import { getUserKey, ignoreStorageError, readValue, writeValue } from './storage';

interface StoredAccount {
  account: Account | null;
  /** Whether `account.user.language` holds a choice that the server has yet to receive. */
  isLanguageUnsent: boolean;
}

interface SessionState extends StoredAccount {
  isRestored: boolean;
  /** The password just used to sign in, in memory only, so the forced change need not ask again. */
  temporaryPassword: string | null;
}

const storedAccountSchema = z.object({
  account: z.object({
    user: z.object({ id: z.string(), role: z.string(), displayName: z.string() }),
    hostel: z.object({ defaultLanguage: z.string(), timeZone: z.string() }),
  }),
});

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  account: null,
  isLanguageUnsent: false,
  temporaryPassword: null,
}));

const { getState, setState } = useSessionStore;

export function saveAccount(account: Account, isLanguageUnsent: boolean): void {
  const stored: StoredAccount = { account, isLanguageUnsent };
  writeValue(getUserKey(account.user.id, 'account'), stored).catch(ignoreStorageError);
  setState(stored);
}

export function loadStoredAccount(userId: string): Promise<StoredAccount | null> {
  return readValue<StoredAccount>(getUserKey(userId, 'account'), storedAccountSchema).catch(
    ignoreStorageError,
  );
}

function withLanguage(account: Account, language: Language | null): Account {
  return { ...account, user: { ...account.user, language } };
}

/** Takes a newer copy of the signed-in account. Ignores any other account. */
export function setAccount(account: Account): void {
  const { account: current, isLanguageUnsent } = getState();
  if (current?.user.id !== account.user.id) return;
  const language = isLanguageUnsent ? current.user.language : account.user.language;
  saveAccount(withLanguage(account, language), isLanguageUnsent);
}

/** Puts the hostel that the server returned into the signed-in account. */
export function setHostel(hostel: Hostel): void {
  const { account } = getState();
  if (account?.hostel.id === hostel.id) setAccount({ ...account, hostel });
}

/** Fetches the account, after sending a language that was chosen offline. */
export async function refreshAccount(): Promise<void> {
  const { account, isLanguageUnsent } = getState();
  if (!account || !isLanguageUnsent || account.mustChange) return setAccount(await fetchAccount());
  const updated = await updateProfile({ language: account.user.language });
  if (getState().account?.user.language === updated.user.language) {
    setState({ isLanguageUnsent: false });
  }
  setAccount(updated);
}

/** Applies `language` at once. The poll sends it again if this request fails. */
export function setUserLanguage(account: Account, language: Language | null): void {
  saveAccount(withLanguage(account, language), true);
  refreshAccount().catch(() => undefined);
}
