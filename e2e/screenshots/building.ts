import { openHostelScreen } from '../support/navigation';
import { failRequests, holdRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

const LONG_ROOM_NAME = 'The Grand Rooftop Dormitory with the Harbour View (women)';

test('First floor and room', async ({ phone, hostel, t, capture }) => {
  await phone.signIn(hostel.manager);
  await expect(phone.getText(t('building.empty.title'))).toBeVisible();
  await capture('01-empty');

  await phone.tapButton(t('building.floor.add'));
  await capture('02-new-floor');
  await phone.tapButton(t('common.save'));
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await capture('03-empty-floor');

  await phone.tapButton(t('building.room.addToFloor', { name: t('building.floorNames.ground') }));
  await phone.getByRole('radio', 'A1, A2, B1').tap();
  await capture('04-new-room');

  await phone.fillField(t('building.room.name'), '');
  await phone.fillField(t('building.beds.labelOfBed', { number: 2 }), 'A1');
  await phone.tapButton(t('common.save'));
  await capture('05-new-room-errors');
});

test('Rooms and beds', async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.manager);
  await openHostelScreen(phone, 'building');
  await capture('06-list');

  await phone.tapButton(/^Dorm 1,/);
  await capture('07-room');
  await phone.tapButton(t('building.beds.add'));
  await capture('08-add-beds');
  await phone.tapButton(t('common.cancel'));
  await expect(phone.getButton(t('common.cancel'))).toBeHidden();
  await phone.tapButton(t('building.beds.named', { label: 'A1' }));
  await capture('09-edit-bed');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('building.room.edit'));
  await capture('10-edit-room');
});

test('Floors', async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.manager);
  await openHostelScreen(phone, 'building');
  await phone.tapButton(t('building.order.title'));
  await capture('11-reorder');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('building.floor.editNamed', { name: sample.floors.ground.name }));
  await capture('12-edit-floor');
  await phone.tapButton(t('building.floor.delete'));
  await capture('13-delete-floor');
});

test('Long names and a 66-bed dorm', async ({ phone, hostel, t, capture }) => {
  const floor = await hostel.addFloor('Mezzanine of the old customs house, courtyard side');
  const labels = Array.from({ length: 33 }, (_, index) => [
    `${index + 1} top`,
    `${index + 1} bottom`,
  ]);
  await hostel.addRoom(floor, LONG_ROOM_NAME, labels.flat());
  await hostel.addRoom(floor, 'Family suite', ['Double by the window', 'Sofa bed', 'Cot']);
  await phone.signIn(hostel.manager);
  await openHostelScreen(phone, 'building');
  await capture('14-long-names');

  await phone.tapButton(/^The Grand/);
  await capture('15-large-dorm');
  await phone.tapButton(t('building.room.addSimilar'));
  await capture('16-large-dorm-form');

  await phone.setOffline(true);
  await phone.fillField(t('building.room.name'), 'Rooftop 2');
  await phone.tapButton(t('common.save'));
  await expect(phone.getText(t('errors.codes.network_error'))).toBeVisible();
  await capture('17-offline');
});

test('Loading', { tag: '@state' }, async ({ phone, hostel, t, capture }) => {
  await holdRequests(phone.page, 'GET /board');
  await phone.signIn(hostel.manager);
  await openHostelScreen(phone, 'building');
  await capture('18-loading');
});

test('Failed', { tag: '@state' }, async ({ phone, hostel, t, capture }) => {
  await failRequests(phone.page, 'GET /board');
  await phone.signIn(hostel.manager);
  await openHostelScreen(phone, 'building');
  await capture('19-failed');
});
