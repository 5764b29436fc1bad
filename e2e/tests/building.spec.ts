import { expect, test } from '../support/fixtures';
import { openHostelScreen } from '../support/navigation';

test.beforeEach(async ({ phone, sample }) => {
  await phone.signIn(sample.manager);
  await openHostelScreen(phone, 'building');
});

test("a new room appears on another manager's phone", async ({ phone, sample, openPhone }) => {
  const otherPhone = await openPhone(sample.manager);
  await openHostelScreen(otherPhone, 'building');

  await phone.tapButton(/^Dorm 2,/);
  await phone.tapButton('Add another like this');
  await phone.tapButton('Save');

  await expect(otherPhone.getButton('Dorm 3, Dorm, 4 beds')).toBeVisible();
});

test("a renamed bed appears on the housekeeper's phone", async ({ phone, sample, openPhone }) => {
  const housekeeperPhone = await openPhone(sample.maria);

  await phone.tapButton(/^Dorm 1,/);
  await phone.tapButton('Bed C1');
  await phone.fillField('Bed label', 'Window');
  await phone.tapButton('Save');

  await expect(housekeeperPhone.getButton(/^Window, to clean/)).toBeVisible();
});

test("a deleted room leaves the housekeeper's list", async ({ phone, sample, openPhone }) => {
  const housekeeperPhone = await openPhone(sample.maria);
  await expect(housekeeperPhone.getText('Room 3')).toBeVisible();

  await phone.tapButton(/^Room 3,/);
  await phone.tapButton('Edit room');
  await phone.tapButton('Delete room');
  await phone.tapButton('Delete');

  await expect(housekeeperPhone.getText('Room 3')).toBeHidden();
});

test('deleting a room closes all of its sheets', async ({ phone }) => {
  await phone.tapButton(/^Room 3,/);
  await phone.tapButton('Edit room');
  await phone.tapButton('Delete room');
  await phone.tapButton('Delete');

  await expect(phone.page.locator('[role="dialog"]')).toHaveCount(0);
});

test('a room typed offline is saved after reconnecting', async ({ phone }) => {
  await phone.tapButton('Add room to Ground floor');
  await phone.fillField('Room name', 'Seagull');
  await phone.setOffline(true);
  await phone.tapButton('Save');
  await expect(phone.getText(/^Can't reach the server/)).toBeVisible();

  await phone.setOffline(false);
  await phone.tapButton('Save');

  await expect(phone.getButton('Seagull, Private room, 1 bed')).toBeVisible();
});

test('the last of 192 rooms is reached by scrolling', async ({ phone, sample }) => {
  const { manager, floors, rooms } = sample;
  for (let number = Object.keys(rooms).length + 1; number <= 192; number++) {
    await manager.api.POST('/rooms', {
      body: { floorId: floors.second.id, name: `Room ${number}`, type: 'private' },
    });
  }
  await expect(phone.getText(/^3 floors, 192 rooms/)).toBeVisible();

  const lastRow = phone.getButton(/^Room 192,/);
  await phone.scrollUntilMounted(lastRow, 5000);
  await lastRow.scrollIntoViewIfNeeded();

  await expect(lastRow).toBeInViewport();
});
