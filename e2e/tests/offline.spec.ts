import type { Locator } from '@playwright/test';

import { getData } from '../support/api';
import { expect, test as baseTest } from '../support/fixtures';
import { getBedIds, type Hostel, type Housekeeper, type Room } from '../support/hostel';
import type { Phone } from '../support/phone';

const test = baseTest.extend<{ shift: { room: Room; maria: Housekeeper; mariaPhone: Phone } }>({
  shift: async ({ hostel, openPhone }, use) => {
    const room = await hostel.addRoom(await hostel.addFloor('Ground'), 'Dorm 1', [
      'A1',
      'A2',
      'B1',
    ]);
    const maria = await hostel.addHousekeeper();
    await hostel.assignRoom(maria, room);
    const mariaPhone = await openPhone(maria);
    await expect(getPendingBed(mariaPhone, 'A1')).toBeVisible();
    await use({ room, maria, mariaPhone });
  },
});

function getPendingBed(phone: Phone, label: string): Locator {
  return phone.getButton(`${label}, to clean, not cleaned`);
}

async function cleanOffline(phone: Phone, ...labels: string[]): Promise<void> {
  await phone.setOffline(true);
  for (const label of labels) {
    await getPendingBed(phone, label).tap();
    await expect(phone.getButton(`${label}, clean, pending sync`)).toBeVisible();
  }
}

async function getCleanerIds(hostel: Hostel): Promise<(string | null)[]> {
  return (await hostel.getBoard()).beds.map((bed) => bed.cleanedById);
}

test('acceptance check 7: beds cleaned offline show pending sync, and reach the manager on reconnect', async ({
  hostel,
  openPhone,
  shift: { mariaPhone },
}) => {
  const managerPhone = await openPhone(hostel.manager);
  await cleanOffline(mariaPhone, 'A1', 'A2');
  await expect(mariaPhone.getText('Offline, 2 changes waiting')).toBeVisible();
  await expect(managerPhone.getButton(/^Dorm 1, 0 of 3 clean/)).toBeVisible();

  await mariaPhone.setOffline(false);

  await expect(managerPhone.getButton(/^A1, clean/)).toBeVisible();
  await expect(managerPhone.getButton(/^A2, clean/)).toBeVisible();
  await expect(mariaPhone.getButton('A2, clean')).toBeVisible();
  await expect(mariaPhone.getText(/^Offline/)).toBeHidden();
});

test('a tap survives a restart without the network', async ({ hostel, shift }) => {
  const { maria, mariaPhone } = shift;
  await cleanOffline(mariaPhone, 'A1');

  await mariaPhone.restartOffline();
  await expect(mariaPhone.getButton('A1, clean, pending sync')).toBeVisible();
  await expect(mariaPhone.getText('Offline, 1 change waiting')).toBeVisible();

  await mariaPhone.setOffline(false);
  await expect.poll(() => getCleanerIds(hostel)).toEqual([maria.id, null, null]);
});

test('on a shared phone a waiting tap is sent only as its author', async ({ hostel, shift }) => {
  const { maria, mariaPhone: phone } = shift;
  const tomas = await hostel.addHousekeeper('Tomás Rey', 'tomas.r');
  await cleanOffline(phone, 'A1');
  await phone.tapButton('Settings');
  await phone.tapButton('Sign out');
  await phone.tapButton('Sign out anyway');
  await phone.setOffline(false);

  await phone.signIn(tomas);
  await expect(phone.getText('No rooms assigned yet.')).toBeVisible();
  await phone.tapButton('Settings');
  await phone.tapButton('Sign out');
  expect(await getCleanerIds(hostel)).toEqual([null, null, null]);

  await phone.tapButton("I'm on the housekeeping team");
  await phone.getByRole('radio', 'Maria Kovač, maria.k, 1 change waiting').tap();
  await phone.fillField('Password', maria.password);
  await phone.tapButton('Sign in');
  await expect.poll(() => getCleanerIds(hostel)).toEqual([maria.id, null, null]);
});

test('a retry after a lost response notifies the manager once', async ({ hostel, shift }) => {
  const { page } = shift.mariaPhone;
  await page.route('**/beds', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const retryResponse = page.waitForResponse('**/beds');

  await shift.mariaPhone.tapButton('Room done');
  await retryResponse;

  const inbox = await getData(hostel.manager.api.GET('/notifications'));
  expect(inbox.entries.map((entry) => entry.kind)).toEqual(['roomCleaned']);
});

test('a Wi-Fi login page does not swallow a tap', async ({ hostel, shift }) => {
  const { maria, mariaPhone } = shift;
  await mariaPhone.page.route('**/beds', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in to the Wi-Fi</h1>' }),
  );
  await getPendingBed(mariaPhone, 'A1').tap();
  await expect(mariaPhone.getButton('A1, clean, pending sync')).toBeVisible();

  await mariaPhone.page.unroute('**/beds');
  await expect.poll(() => getCleanerIds(hostel)).toEqual([maria.id, null, null]);
});

test('a cleaning that the manager reopened is listed as not saved', async ({ hostel, shift }) => {
  const { room, mariaPhone } = shift;
  await cleanOffline(mariaPhone, 'A1');
  await hostel.setBeds(getBedIds(room, ['A1']), { cleanStatus: 'clean' });
  await hostel.setBeds(getBedIds(room, ['A1']), { cleanStatus: 'pending' });

  await mariaPhone.setOffline(false);

  await expect(getPendingBed(mariaPhone, 'A1')).toBeVisible();
  await mariaPhone.tapButton('1 not saved');
  await expect(mariaPhone.getByRole('dialog', 'Not saved')).toContainText('Dorm 1 (A1)');
});

test('a housekeeper deactivated while offline is told that their tap waits', async ({
  hostel,
  shift: { maria, mariaPhone },
}) => {
  await cleanOffline(mariaPhone, 'A1');
  await hostel.manager.api.PATCH('/users/{user_id}', {
    params: { path: { user_id: maria.id } },
    body: { active: false },
  });

  await mariaPhone.setOffline(false);

  await expect(mariaPhone.getText(/^You were signed out\. 1 change stays/)).toBeVisible();
  await expect(mariaPhone.getButton("I'm on the housekeeping team")).toBeVisible();
});
