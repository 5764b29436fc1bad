import { getData } from '../support/api';
import { getBedIds } from '../support/hostel';
import { choosePhoto, denyPhotoAccess, openCamera } from '../support/photos';
import { failRequests, holdRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

const DAY_MS = 86_400_000;

test('My rooms', async ({ phone, sample, t, capture }) => {
  const { hostel, maria, rooms } = sample;
  await hostel.assignRoom(maria, rooms.room5);
  await hostel.setBeds(getBedIds(rooms.room3), { cleanStatus: 'clean' }, maria);
  await maria.api.POST('/extra-time', { body: { roomId: rooms.dorm1.id, minutes: 15 } });
  await phone.signIn(maria);
  const dorm = phone.page.getByTestId('room-Dorm 1');
  await expect(dorm).toBeVisible();
  await capture('list');
  await capture('whole-list', { height: 1700 });

  await dorm.getByRole('button', { name: /^B1,/ }).tap();
  await dorm.getByRole('button', { name: t('myRooms.roomDone') }).tap();
  await capture('undo');
});

test('Sheets', async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.maria);
  const dorm = phone.page.getByTestId('room-Dorm 1');
  await dorm.getByRole('button', { name: t('reports.note.title') }).tap();
  await phone.getByRole('radio', t('notes.presets.somethingBroken')).tap();
  await capture('note');
  await phone.tapButton(t('common.cancel'));

  await dorm.getByRole('button', { name: t('reports.extraTime.open') }).tap();
  await capture('extra-time');
  await phone.tapButton(t('common.cancel'));

  await phone.tapButton(t('reports.request.open'));
  await openCamera(phone);
  await capture('camera');
  await phone.tapButton(t('reports.camera.shutter'));
  await phone.tapButton(t('reports.camera.use'));
  await capture('request');

  await phone.tapButton(t('reports.photo.remove'));
  await denyPhotoAccess(phone, 'camera');
  await phone.tapButton(t('reports.photo.take'));
  await capture('camera-denied');

  await denyPhotoAccess(phone, 'library');
  await phone.tapButton(t('reports.photo.choose'));
  await capture('library-denied');

  await phone.fillField(t('reports.request.message'), 'Dorm 7');
  await phone.tapButton(t('common.cancel'));
  await expect(phone.getText(t('common.discard.question'))).toBeVisible();
  await capture('discard-question');
});

test('Long names and a large dorm', async ({ phone, hostel, capture }) => {
  const maria = await hostel.addHousekeeper();
  const floor = await hostel.addFloor('Garden annex behind the kitchen, upper level');
  const labels = Array.from({ length: 66 }, (_, index) => String(index + 1));
  const hall = await hostel.addRoom(floor, 'The great pilgrims’ hall under the old roof', labels);
  const suite = await hostel.addRoom(floor, 'Honeymoon suite with the garden terrace');
  const bunks = await hostel.addRoom(floor, 'Annex', ['1 top by the window', '1 bottom']);
  await hostel.setBeds([...getBedIds(hall, ['7', '21', '22', '40']), ...getBedIds(suite)], {
    state: 'earlyCheckin',
  });
  const instructions =
    'A school group arrives at two. Leave a towel on every bed and air the room.';
  for (const room of [hall, suite, bunks]) await hostel.assignRoom(maria, room, { instructions });
  await phone.signIn(maria);
  await expect(phone.getText(floor.name)).toBeVisible();
  await capture('long-names', { height: 1700 });
});

test('All done, with requests', async ({ phone, sample, t, capture }) => {
  const { hostel, manager, amina, rooms } = sample;
  const createRequest = (message?: string) =>
    getData(amina.api.POST('/requests', { body: { message } }));
  await manager.api.POST('/requests/{request_id}/approve', {
    params: { path: { request_id: (await createRequest()).id } },
    body: { roomId: rooms.room5.id },
  });
  await manager.api.POST('/requests/{request_id}/reject', {
    params: { path: { request_id: (await createRequest()).id } },
    body: { reason: 'Take your break first' },
  });
  await createRequest('Back from my break');
  const bedIds = [...getBedIds(rooms.room5), ...getBedIds(rooms.room8)];
  await hostel.setBeds(bedIds, { cleanStatus: 'clean' }, amina);
  await phone.signIn(amina);
  await expect(phone.getText(t('myRooms.requests.pending'))).toBeAttached();
  await capture('all-done', { height: 1300 });
});

test('Empty, then a draft', { tag: '@state' }, async ({ phone, hostel, t, capture }) => {
  await phone.signIn(await hostel.addHousekeeper());
  await expect(phone.getText(t('myRooms.empty.title'))).toBeVisible();
  await capture('empty');

  await failRequests(phone.page, 'POST /media');
  await phone.tapButton(t('reports.request.open'));
  await choosePhoto(phone);
  await phone.tapButton(t('reports.request.submit'));
  await expect(phone.getButton(t('sync.uploadFailed'))).toBeVisible({ timeout: 30_000 });
  await capture('draft');
});

test('Loading and failed', { tag: '@state' }, async ({ phone, hostel, t, capture }) => {
  await failRequests(phone.page, 'GET /board');
  const releaseRequests = await holdRequests(phone.page, 'GET /board');
  await phone.signIn(await hostel.addHousekeeper());
  await capture('loading');
  releaseRequests();
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await capture('failed');
});

test('Offline, then past midnight', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  await phone.page.clock.install();
  await phone.signIn(sample.maria);
  const bed = phone.page.getByTestId('room-Dorm 1').getByRole('button', { name: /^B2,/ });
  await expect(bed).toBeVisible();
  await phone.setOffline(true);
  await bed.tap();
  await expect(phone.getText(t('common.bed.pendingSync'))).toBeVisible();
  await capture('offline');

  await phone.page.clock.fastForward(DAY_MS);
  await expect(phone.getText(t('today.earlierDay'))).toBeVisible();
  await capture('earlier-day');
});
