import { choosePhoto } from '../support/photos';
import { failRequests, holdRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

test('Manager', async ({ phone, sample, t, capture }) => {
  const { manager, maria, tomas, rooms } = sample;
  const roomId = rooms.dorm4.id;
  const bedId = rooms.dorm4.beds[0]?.id;
  await tomas.api.POST('/notes', { body: { roomId, preset: 'outOfLinen' } });
  await maria.api.POST('/notes', {
    body: {
      roomId,
      bedId,
      preset: 'somethingBroken',
      text: 'The ladder is loose',
      maintenance: true,
    },
  });
  await tomas.api.POST('/extra-time', { body: { roomId, minutes: 20, reason: 'Sand everywhere' } });
  await phone.signIn(manager);
  await phone.tapButton(/^Dorm 4, /);
  await expect(phone.getText(t('notes.presets.outOfLinen'))).toBeVisible();
  await capture('manager', { height: 1300 });

  await manager.api.DELETE('/rooms/{room_id}', { params: { path: { room_id: roomId } } });
  await expect(phone.getText(t('roomDetail.archived'))).toBeVisible();
  await capture('archived');
});

test('Housekeeper', async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.maria);
  await phone.tapButton(/^Dorm 1, /);
  await expect(phone.getText(t('roomDetail.notes.empty'))).toBeVisible();
  await capture('housekeeper');

  await phone.setOffline(true);
  await phone.tapButton(t('reports.note.title'));
  await phone.getByRole('radio', t('notes.presets.belongingsLeft')).tap();
  await choosePhoto(phone);
  await phone.tapButton(t('reports.note.submit'));
  await expect(phone.getText(t('common.bed.pendingSync'))).toBeVisible();
  await capture('pending-note', { height: 1300 });

  await phone.setOffline(false);
  await expect(phone.getText(t('common.bed.pendingSync'))).toBeHidden();
  await sample.hostel.assignRoom(sample.tomas, sample.rooms.dorm1);
  await expect(phone.getText(t('roomDetail.notHeld.title'))).toBeVisible();
  await capture('no-longer-held');
});

test('Long names and a large dorm', async ({ phone, hostel, t, capture }) => {
  const housekeeper = await hostel.addHousekeeper('María de los Ángeles Fernández-Villaverde');
  const floor = await hostel.addFloor('Garden annex behind the kitchen, upper level');
  const labels = Array.from({ length: 66 }, (_, index) => String(index + 1));
  const hall = await hostel.addRoom(floor, 'The great pilgrims’ hall under the old roof', labels);
  await hostel.assignRoom(housekeeper, hall, {
    bedLabels: labels.slice(0, 40),
    instructions: 'A school group arrives at two. Leave a towel on every bed and air the room.',
  });
  await phone.signIn(hostel.manager);
  await phone.tapButton(/^The great/);
  await expect(phone.getText(t('roomDetail.notes.empty'))).toBeVisible();
  await capture('large-dorm', { height: 1300 });
});

test('Loading and failed', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  await failRequests(phone.page, 'GET /rooms/*');
  const releaseRequests = await holdRequests(phone.page, 'GET /rooms/*');
  await phone.signIn(sample.manager);
  await phone.tapButton(/^Dorm 2, /);
  await capture('loading');
  releaseRequests();
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await capture('failed');
});
