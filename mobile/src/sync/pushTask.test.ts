import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { InboxEntry } from '../api/inbox';
import { updatePushState } from '../stores/pushStore';
import { startSession } from '../stores/sessionActions';
import { waitForStorage } from '../stores/storage';
import { buildSession } from '../testing/builders';
import { createTestPushGateway } from '../testing/pushGateway';
import { buildInboxEntry, buildInboxPage } from '../testing/reportBuilders';
import { createTestServices } from '../testing/services';
import { resetStores, seedStores } from '../testing/stores';
import { stubApi } from '../testing/stubApi';
import { definePushTask } from './pushTask';

jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const pushGateway = createTestPushGateway();
const services = createTestServices({ pushGateway });

function buildEntryOfAge(seconds: number, overrides: Partial<InboxEntry> = {}): InboxEntry {
  const createdAt = new Date(Date.now() - seconds * 1000).toISOString();
  return buildInboxEntry({ id: `${seconds} s old`, createdAt, ...overrides });
}

/** Runs the task as the OS does in a new process: only storage has any state. */
async function runTask(): Promise<BackgroundTaskResult> {
  await waitForStorage();
  resetStores();
  definePushTask(services);
  const executeTask = jest.mocked(defineTask).mock.lastCall![1];
  return executeTask({ data: null, error: null, executionInfo: { eventId: '', taskName: '' } });
}

async function getDeliveredIds(entries: InboxEntry[]): Promise<string[]> {
  stubApi({ 'GET /notifications': buildInboxPage(entries) });
  await runTask();
  return pushGateway.deliver.mock.calls.map(([, event]) => event.entry.id);
}

beforeEach(async () => {
  await waitForStorage();
  await AsyncStorage.clear();
  seedStores({ account: null, services });
  await startSession(buildSession());
  updatePushState({ installationId: 'installation-1', lastOpenedAt: Date.now() - 3_600_000 });
});

it('announces the unread entries, oldest first', async () => {
  const entries = [buildEntryOfAge(60), buildEntryOfAge(90, { read: true }), buildEntryOfAge(120)];

  expect(await getDeliveredIds(entries)).toEqual(['120 s old', '60 s old']);
});

it('announces nothing again at its next run', async () => {
  await getDeliveredIds([buildEntryOfAge(60)]);

  expect(await getDeliveredIds([buildEntryOfAge(60)])).toEqual(['60 s old']);
});

it('skips entries from before the app was last opened', async () => {
  expect(await getDeliveredIds([buildEntryOfAge(7200)])).toEqual([]);
});

it('holds back a cleaned room that can still be undone', async () => {
  const entries = [buildEntryOfAge(1, { kind: 'requestNew' }), buildEntryOfAge(2)];

  expect(await getDeliveredIds(entries)).toEqual(['1 s old']);
});

it('sends no request while nobody is signed in', async () => {
  await services.tokenStorage.clear();
  const requests = stubApi({});

  await runTask();

  expect(requests).toEqual([]);
});

it('reports a failure to the OS while offline', async () => {
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
