import type { ApiErrorCode } from '../api/ApiError';
import * as authApi from '../api/auth';
import { getTokens, saveTokens, setTokens, toStoredTokens } from '../api/credentials';
import { queryClient } from '../api/queryClient';
import type { Schemas, Session } from '../api/types';
import { countWaitingChanges } from '../domain/pendingWrite';
import { getServices } from '../services/registry';
import { eraseAccountData } from './accountErasure';
import { restoreBoard, useBoardStore } from './boardStore';
import { rememberLogin, restoreDevice } from './deviceStore';
import { addNotice, useNoticeStore } from './noticeStore';
import { loadStoredAccount, saveAccount, setAccount, useSessionStore } from './sessionStore';
import { getUserKey, ignoreStorageError, removeValues } from './storage';
import { useUndoStore } from './undoStore';
import { restoreWriteQueue, useWriteQueueStore } from './writeQueueStore';

const { getState, setState } = useSessionStore;

async function restoreUserData(userId: string): Promise<void> {
  await restoreWriteQueue(userId);
  await restoreBoard(userId);
}

async function loadSession(): Promise<void> {
  await restoreDevice();
  const tokens = await getServices().tokenStorage.load().catch(ignoreStorageError);
  // On iOS the tokens outlive a reinstall and the account does not, so both are required.
  const stored = tokens && (await loadStoredAccount(tokens.userId));
  if (tokens && stored) {
    await restoreUserData(tokens.userId);
    setTokens(tokens);
  }
  setState({ ...stored, isRestored: true });
}

let pendingRestore: Promise<void> | null = null;

/** Resumes the stored session without the network. The app and the background task share one run. */
export async function restoreSession(): Promise<void> {
  if (getState().isRestored) return;
  pendingRestore ??= loadSession().finally(() => (pendingRestore = null));
  await pendingRestore;
}

export async function startSession(session: Session, password?: string): Promise<void> {
  const { user, hostel, mustChange } = session;
  const tokens = toStoredTokens(session);
  await saveTokens(tokens);
  await restoreUserData(user.id);
  setTokens(tokens);
  rememberLogin(session);
  setState({ temporaryPassword: mustChange ? (password ?? null) : null });
  saveAccount({ user, hostel, mustChange }, false);
}

export async function signUp(body: Schemas['SignUp']): Promise<void> {
  await startSession(await authApi.signUp(body));
}

export async function signInManager(body: Schemas['ManagerSignIn']): Promise<void> {
  await startSession(await authApi.signInManager(body), body.password);
}

export async function signInHousekeeper(body: Schemas['HousekeeperSignIn']): Promise<void> {
  await startSession(await authApi.signInHousekeeper(body), body.password);
}

export async function changePassword(body: Schemas['PasswordChange']): Promise<void> {
  setAccount(await authApi.changePassword(body));
  setState({ temporaryPassword: null });
}

/** Removes everything of the user from memory, and all but their writes from storage. */
async function closeSession(userId: string): Promise<void> {
  setTokens(null);
  setState({ ...useSessionStore.getInitialState(), isRestored: true });
  useBoardStore.setState(useBoardStore.getInitialState());
  useWriteQueueStore.setState(useWriteQueueStore.getInitialState());
  useNoticeStore.setState(useNoticeStore.getInitialState());
  useUndoStore.setState(useUndoStore.getInitialState());
  queryClient.clear();
  await Promise.all([
    getServices().tokenStorage.clear(),
    removeValues(getUserKey(userId, 'account')),
    removeValues(getUserKey(userId, 'board/')),
  ]).catch(ignoreStorageError);
}

/** Works offline, and keeps the pending writes for the user's next sign-in. */
export async function signOut(): Promise<void> {
  const tokens = getTokens();
  if (!tokens) return;
  // The phone forgets the tokens whether or not the server can be told.
  authApi.revokeSession(tokens.refreshToken).catch(() => undefined);
  await closeSession(tokens.userId);
}

/** Signs out because the server refused the session with `errorCode`, and tells the user. */
export async function endSession(errorCode: ApiErrorCode): Promise<void> {
  const { account } = getState();
  if (!account) return;

  if (errorCode === 'account_erased') {
    await Promise.all([closeSession(account.user.id), eraseAccountData(account)]);
    addNotice({ kind: 'accountErased' });
  } else {
    const waitingChangeCount = countWaitingChanges(useWriteQueueStore.getState().writes);
    await closeSession(account.user.id);
    addNotice({ kind: 'sessionEnded', waitingChangeCount });
  }
}
