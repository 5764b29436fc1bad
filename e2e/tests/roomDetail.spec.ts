import { expect, test as baseTest } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { choosePhoto, denyPhotoAccess, takePhoto } from '../support/photos';

/** Both phones start in Room detail of Dorm 1. */
const test = baseTest.extend<{ manager: Phone; maria: Phone }>({
  manager: async ({ sample, openPhone }, use) =>
    use(await openDorm(await openPhone(sample.manager))),
  maria: async ({ sample, openPhone }, use) => use(await openDorm(await openPhone(sample.maria))),
});

async function openDorm(phone: Phone): Promise<Phone> {
  await phone.tapButton(/^Dorm 1, /);
  await expect(phone.getText('No notes yet')).toBeVisible();
  return phone;
}

async function expectPhotoToLoad(phone: Phone): Promise<void> {
  const image = phone.getButton(/Attached photo/).locator('img');
  await image.scrollIntoViewIfNeeded();
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
}

test('a note with a camera photo appears live for the manager', async ({ manager, maria }) => {
  await maria.tapButton('Add a note');
  await maria.getByRole('radio', 'Something is broken').tap();
  await maria.fillField('Details', 'Loose ladder');
  await maria.getByRole('radio', 'A2').tap();
  await takePhoto(maria);
  await maria.tapButton('Send note');

  await expect(manager.getText('Something is broken – Loose ladder')).toBeVisible();
  await expect(manager.getText(/^Bed A2, Maria Kovač/)).toBeVisible();
  await expectPhotoToLoad(manager);
});

test('extra time appears live for the manager', async ({ manager, maria }) => {
  await maria.tapButton('Log extra time');
  await maria.getByRole('radio', '30').tap();
  await maria.fillField('Reason (optional)', 'Sand everywhere');
  await maria.tapButton('Log 30 min');

  await expect(manager.getText('30 min – Sand everywhere')).toBeVisible();
});

test("a manager's note appears live for the housekeeper", async ({ manager, maria }) => {
  await manager.tapButton('Add a note');
  await manager.fillField('Details', 'Keys are at reception');
  await manager.tapButton('Send note');

  await expect(maria.getText('Keys are at reception')).toBeVisible();
});

test('an offline note is pending until the phone reconnects', async ({ manager, maria }) => {
  await maria.setOffline(true);
  await maria.tapButton('Add a note');
  await maria.getByRole('radio', 'Out of linen').tap();
  await maria.tapButton('Send note');
  await expect(maria.getText('Pending sync')).toBeVisible();

  await maria.setOffline(false);

  await expect(manager.getText('Out of linen')).toBeVisible();
  await expect(maria.getText('Pending sync')).toBeHidden();
});

test('a photo is chosen from the library when the camera is denied', async ({ manager, maria }) => {
  await denyPhotoAccess(maria, 'camera');
  await maria.tapButton('Add a note');
  await maria.getByRole('radio', 'Belongings left').tap();
  await maria.tapButton('Take photo');
  await expect(maria.getText(/Choose a photo instead/)).toBeVisible();

  await choosePhoto(maria);
  await maria.tapButton('Send note');

  await expectPhotoToLoad(manager);
});

test('an open room says when it goes to a colleague', async ({ sample, maria }) => {
  await sample.hostel.assignRoom(sample.tomas, sample.rooms.dorm1);

  await expect(maria.getText('This room is no longer on your list')).toBeVisible();
});
