import { expect, test } from '../support/fixtures';
import { getBedIds } from '../support/hostel';
import { recordPushes, setPushPermission } from '../support/push';
import { sendRoomRequest } from '../support/requests';

/** The worker holds a roomCleaned push for 12 s. */
const ROOM_CLEANED_PUSH_TIMEOUT_MS = 30_000;

test('acceptance check 5: "Room done" shows 3/3 to the manager, who gets a push', async ({
  hostel,
  openPhone,
}) => {
  const floor = await hostel.addFloor('Ground floor');
  const room = await hostel.addRoom(floor, 'Dorm 1', ['A1', 'A2', 'B1', 'B2']);
  await hostel.setBeds(getBedIds(room, ['B2']), { state: 'stayOver' });
  const maria = await hostel.addHousekeeper();
  await hostel.assignRoom(maria, room, { instructions: 'Change curtains' });
  const managerPhone = await openPhone(hostel.manager);
  const pushes = recordPushes(managerPhone);
  const mariaPhone = await openPhone(maria);

  await mariaPhone.tapButton('Room done');

  await expect(managerPhone.getButton(/^Dorm 1, 3 of 3 clean/)).toContainText('3/3');
  await expect
    .poll(() => pushes, { timeout: ROOM_CLEANED_PUSH_TIMEOUT_MS })
    .toMatchObject([{ userId: hostel.manager.id, kind: 'roomCleaned', title: 'Dorm 1 is clean' }]);
});

test('with notifications denied, the inbox and the badges update without a push', async ({
  phone,
  openPhone,
  sample,
}) => {
  await setPushPermission(phone, 'denied');
  const pushes = recordPushes(phone);
  await phone.signIn(sample.manager);
  await phone.openTab('Inbox');
  await expect(phone.getByRole('tab', 'Inbox, 1 new')).toBeVisible();
  const allowedPhone = await openPhone(sample.manager);
  const allowedPushes = recordPushes(allowedPhone);
  await expect(allowedPhone.getByRole('tab', 'Inbox, 1 new')).toBeVisible();

  await sendRoomRequest(sample.maria, { message: 'I have time' });

  await expect(phone.getText('Maria Kovač: I have time')).toBeVisible();
  await expect(phone.getByRole('tab', 'Inbox, 2 new')).toBeVisible();
  await expect(phone.getByRole('tab', 'Requests, 1 new')).toBeVisible();
  // The manager's other phone proves that the worker has sent the push.
  await expect.poll(() => allowedPushes.map((push) => push.kind)).toContain('requestNew');
  expect(pushes).toEqual([]);
});

test('an entry opens its room and stops counting as unread', async ({ phone, sample }) => {
  await phone.signIn(sample.amina);

  await phone.tapButton('Inbox, 1 new');
  await phone.tapButton(/^Unread, New work in Room 8/);

  await expect(phone.getByRole('heading', 'Room 8')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getText('All caught up')).toBeVisible();
});

test('scrolling reaches the oldest entry of a long inbox', async ({ phone, sample }) => {
  for (let number = 1; number <= 35; number += 1) {
    await sendRoomRequest(sample.maria, { message: `Request ${number}` });
  }
  await phone.signIn(sample.manager);
  await phone.openTab('Inbox');
  await expect(phone.getText('Maria Kovač: Request 35')).toBeVisible();

  const lastRow = phone.getText('Dorm 2 is clean');
  await phone.scrollUntilMounted(lastRow, 1000);
  await lastRow.scrollIntoViewIfNeeded();

  await expect(lastRow).toBeInViewport();
});
