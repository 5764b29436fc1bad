import { expect, test } from '../support/fixtures';
import { choosePhoto } from '../support/photos';
import { recordPushes } from '../support/push';
import { answerRoomRequest, sendRoomRequest } from '../support/requests';

test('acceptance check 8: a request with a photo reaches the manager, with a push', async ({
  hostel,
  openPhone,
}) => {
  await hostel.addRoom(await hostel.addFloor('Ground floor'), 'Room 5');
  const managerPhone = await openPhone(hostel.manager);
  const pushes = recordPushes(managerPhone);
  const mariaPhone = await openPhone(await hostel.addHousekeeper());

  await mariaPhone.tapButton('Ask for an extra room');
  await mariaPhone.fillField('Message (optional)', 'I can take one more');
  await choosePhoto(mariaPhone);
  await mariaPhone.tapButton('Send request');

  await managerPhone.openTab('Requests');
  await expect(managerPhone.getText('I can take one more')).toBeVisible();
  const photo = managerPhone.getButton('Photo from Maria Kovač').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);
  await expect
    .poll(() => pushes)
    .toMatchObject([{ kind: 'requestNew', body: 'Maria Kovač: I can take one more' }]);
});

test('acceptance check 9: approving with Room 5 puts it in the list of the housekeeper', async ({
  openPhone,
  sample,
}) => {
  await sendRoomRequest(sample.maria);
  const managerPhone = await openPhone(sample.manager);
  const mariaPhone = await openPhone(sample.maria);

  await managerPhone.openTab('Requests');
  await managerPhone.tapButton("Approve Maria Kovač's request");
  await managerPhone.tapButton(/^Room 5,/);

  await expect(managerPhone.getButton(/^Maria Kovač, Approved: Room 5/)).toBeVisible();
  await expect(managerPhone.page.getByRole('dialog')).toBeHidden();
  await expect(mariaPhone.getRoomCard('Room 5')).toBeVisible();
});

test('the housekeeper reads the reason for a rejection', async ({ openPhone, sample }) => {
  await sendRoomRequest(sample.maria);
  const managerPhone = await openPhone(sample.manager);
  const mariaPhone = await openPhone(sample.maria);

  await managerPhone.openTab('Requests');
  await managerPhone.tapButton("Reject Maria Kovač's request");
  await managerPhone.fillField('Reason (optional)', 'Finish Dorm 1 first');
  await managerPhone.tapButton('Reject');

  await expect(mariaPhone.getText(/Finish Dorm 1 first/)).toBeVisible();
});

test('an answered request opens from its inbox entry with the outcome', async ({
  phone,
  sample,
}) => {
  const request = await sendRoomRequest(sample.maria);
  await answerRoomRequest(sample.manager, request, { roomId: sample.rooms.room5.id });
  await phone.signIn(sample.manager);

  await phone.openTab('Inbox');
  await phone.tapButton(/^Request for an extra room/);

  await expect(phone.getByRole('dialog', 'Request')).toContainText('Approved: Room 5');
});
