import { setPushPermission } from '../support/push';
import { answerRoomRequest, sendRoomRequest } from '../support/requests';
import { failRequests, holdRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

test('Inbox of a manager', async ({ phone, sample, t, capture }) => {
  const { manager, maria, tomas, rooms } = sample;
  const { dorm1, dorm4 } = rooms;
  await maria.api.POST('/extra-time', { body: { roomId: dorm1.id, minutes: 20 } });
  await manager.api.POST('/notifications/read', { body: {} });
  await maria.api.POST('/notes', {
    body: { roomId: dorm1.id, bedId: dorm1.beds[4]?.id, preset: 'belongingsLeft' },
  });
  await tomas.api.POST('/notes', {
    body: { roomId: dorm4.id, preset: 'somethingBroken', maintenance: true },
  });
  await sendRoomRequest(tomas);
  await phone.signIn(manager);
  await phone.openTab(t('common.tabs.inbox'));
  await expect(phone.getText(t('inbox.unreadCount', { count: 3 }))).toBeVisible();
  await capture('manager');

  await phone.tapButton(new RegExp(t('inbox.entry.requestNew')));
  await expect(phone.getByRole('dialog', t('requests.detailsTitle'))).toBeVisible();
  await capture('opened-request');
});

test('Inbox of a housekeeper', async ({ phone, sample, t, capture }) => {
  const { hostel, manager, maria, tomas, rooms } = sample;
  await hostel.assignRoom(tomas, rooms.room3);
  await answerRoomRequest(manager, await sendRoomRequest(maria), {});
  await answerRoomRequest(manager, await sendRoomRequest(maria), { roomId: rooms.room5.id });
  await setPushPermission(phone, 'undetermined');
  await phone.signIn(maria);
  await phone.tapButton(new RegExp(`^${t('common.tabs.inbox')}`));
  await expect(phone.getText(t('inbox.entry.approved'))).toBeVisible();
  await capture('housekeeper');

  await phone.tapButton(t('inbox.push.allow'));
  await phone.tapButton(t('inbox.markAllRead'));
  await capture('all-read');
});

test('Inbox, states', { tag: '@state' }, async ({ phone, hostel, capture }) => {
  await hostel.addRoom(await hostel.addFloor('Ground floor'), 'Room 1');
  const restoreRequests = await failRequests(phone.page, 'GET /notifications');
  const releaseRequests = await holdRequests(phone.page, 'GET /notifications');
  await phone.signIn(hostel.manager);
  await phone.openTab('Inbox');
  await capture('loading');
  releaseRequests();
  await expect(phone.getText("Couldn't load this")).toBeVisible();
  await capture('failed');

  restoreRequests();
  await phone.tapButton('Retry');
  await expect(phone.getText('Nothing here yet')).toBeVisible();
  await capture('empty');

  const maria = await hostel.addHousekeeper();
  await sendRoomRequest(maria);
  await expect(phone.getText('1 unread')).toBeVisible();
  await failRequests(phone.page, 'GET /notifications');
  await sendRoomRequest(maria);
  await expect(phone.getText(phone.t('common.stale'))).toBeVisible();
  await capture('stale');
});
