import type { Language } from '../support/hostel';
import { answerRoomRequest, sendRoomRequest } from '../support/requests';
import { failRequests, holdRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

const TEXTS: Record<Language, { message: string; reason: string }> = {
  en: { message: 'Dorm 2 is done. I can take one more before lunch.', reason: 'Dorm 1 first' },
  it: { message: 'Dorm 2 è finita. Posso farne un’altra prima di pranzo.', reason: 'Prima Dorm 1' },
  es: { message: 'Dorm 2 está lista. Puedo hacer otra antes de comer.', reason: 'Antes Dorm 1' },
};

test('Requests', async ({ phone, sample, language, t, capture }) => {
  const { manager, maria, tomas, amina, rooms } = sample;
  const { message, reason } = TEXTS[language];
  const name = tomas.displayName;
  await phone.signIn(manager);
  await phone.openTab(t('common.tabs.requests'));
  await expect(phone.getText(t('requests.empty.title'))).toBeVisible();
  await capture('empty');

  await answerRoomRequest(manager, await sendRoomRequest(maria, { hasPhoto: true }), { reason });
  await answerRoomRequest(manager, await sendRoomRequest(amina), { roomId: rooms.room6.id });
  await expect(phone.getButton(/^Amina/)).toBeVisible();
  await capture('answered');

  await phone.tapButton(/^Maria/);
  await capture('details');
  await phone.tapButton(t('common.close'));

  await sendRoomRequest(tomas, { message, hasPhoto: true });
  await sendRoomRequest(amina);
  await expect(phone.getText(t('requests.waitingCount', { count: 2 }))).toBeVisible();
  await capture('pending');

  await phone.tapButton(t('requests.photoOf', { name }));
  await capture('photo');
  await phone.tapButton(t('common.close'));

  await phone.tapButton(t('requests.rejectRequestOf', { name }));
  await capture('reject');
  await phone.tapButton(t('common.cancel'));

  await phone.tapButton(t('requests.approveRequestOf', { name }));
  await capture('room-picker');
});

test('Requests, answering', { tag: '@state' }, async ({ phone, sample, capture }) => {
  const { hostel, manager, maria, floors, rooms } = sample;
  for (const name of ['Room 9', 'Room 10', 'Room 11']) await hostel.addRoom(floors.second, name);
  const request = await sendRoomRequest(maria, { hasPhoto: true });
  await failRequests(phone.page, 'GET /media/*');
  await phone.signIn(manager);
  await phone.openTab('Requests');
  await expect(phone.getText("Couldn't load the photo")).toBeVisible();
  await capture('photo-failed');

  await phone.tapButton("Approve Maria Kovač's request");
  await failRequests(phone.page, 'POST /requests/*/approve');
  const releaseRequests = await holdRequests(phone.page, 'POST /requests/*/approve');
  await phone.tapButton(/^Room 5,/);
  await capture('approving');
  releaseRequests();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await capture('approve-failed');

  await answerRoomRequest(await hostel.addManager(), request, { roomId: rooms.dorm7.id });
  await expect(phone.getText('Another manager already answered this request.')).toBeVisible();
  await capture('answered-by-another');
});

test('Requests, loading', { tag: '@state' }, async ({ phone, sample, capture }) => {
  const restoreRequests = await failRequests(phone.page, 'GET /requests');
  const releaseRequests = await holdRequests(phone.page, 'GET /requests');
  await phone.signIn(sample.manager);
  await phone.openTab('Requests');
  await capture('loading');
  releaseRequests();
  await expect(phone.getText("Couldn't load this")).toBeVisible();
  await capture('failed');

  restoreRequests();
  await sendRoomRequest(sample.maria);
  await expect(phone.getText('1 waiting for an answer')).toBeVisible();
  await failRequests(phone.page, 'GET /requests');
  await sendRoomRequest(sample.tomas);
  await expect(phone.getText(phone.t('common.stale'))).toBeVisible();
  await capture('stale');
});
