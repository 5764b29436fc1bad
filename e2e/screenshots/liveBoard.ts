import { getBedIds } from '../support/hostel';
import type { Phone } from '../support/phone';
import { failRequests, holdRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

const TABLET_VIEWPORT = { width: 1180, height: 820 };

async function openLiveBoard(phone: Phone): Promise<void> {
  await phone.openTab(phone.t('common.tabs.live'));
}

test('Live board', async ({ phone, sample, colorScheme, t, capture }) => {
  const { hostel, maria, rooms } = sample;
  await phone.signIn(sample.manager);
  await openLiveBoard(phone);
  await expect(phone.getText(t('upgrade.liveBoard.title'))).toBeVisible();
  await capture('upgrade');

  await hostel.setPlan('pro');
  await hostel.setBeds(getBedIds(rooms.room3), { cleanStatus: 'clean' }, maria);
  await maria.api.POST('/extra-time', { body: { roomId: rooms.dorm1.id, minutes: 20 } });
  await maria.api.POST('/notes', {
    body: { roomId: rooms.dorm1.id, preset: 'somethingBroken', maintenance: true },
  });
  await expect(phone.getText(t('history.extraMinutes', { minutes: 20 }))).toBeVisible();
  await capture('live-board');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await capture('live-board-dark');
  await phone.page.emulateMedia({ colorScheme });

  await phone.tapButton(t('liveBoard.enterFullScreen'));
  await expect(phone.getButton(t('liveBoard.exitFullScreen'))).toBeVisible();
  await phone.setOffline(true);
  await expect(phone.getText(t('liveBoard.connectionLost'))).toBeVisible();
  await capture('full-screen-offline');

  await phone.setOffline(false);
  await expect(phone.getText(t('liveBoard.connectionLost'))).toBeHidden();
  await phone.page.setViewportSize(TABLET_VIEWPORT);
  await capture('tablet');
});

test('Live board, 192 rooms', { tag: '@state' }, async ({ phone, hostel, t, capture }) => {
  await hostel.setPlan('pro');
  for (let level = 1; level <= 8; level++) {
    const { id: floorId } = await hostel.addFloor(`Floor ${level}`);
    for (let index = 1; index <= 24; index++) {
      const name = String(level * 100 + index);
      await hostel.manager.api.POST('/rooms', {
        body: { floorId, name, type: 'private', bedLabels: ['1', '2'] },
      });
    }
  }
  const { beds } = await hostel.getBoard();
  const cleanBedIds = beds.filter((_, index) => index % 7 < 3).map((bed) => bed.id);
  await hostel.setBeds(cleanBedIds, { cleanStatus: 'clean' });

  await phone.signIn(hostel.manager);
  await openLiveBoard(phone);
  await phone.tapButton(t('liveBoard.enterFullScreen'));
  await phone.page.setViewportSize(TABLET_VIEWPORT);
  await expect(phone.getButton(/^224, /)).toBeVisible();
  await capture('tablet-192-rooms');
});

test('Live board, states', { tag: '@state' }, async ({ phone, hostel, t, capture }) => {
  await hostel.setPlan('pro');
  const stopFailing = await failRequests(phone.page, 'GET /board');
  const releaseRequests = await holdRequests(phone.page, 'GET /board');
  await phone.signIn(hostel.manager);
  await openLiveBoard(phone);
  await capture('loading');

  releaseRequests();
  await expect(phone.getText(t('common.loadFailed'))).toBeVisible();
  await capture('failed');

  stopFailing();
  await phone.tapButton(t('common.retry'));
  // A hostel without rooms opens Building setup first.
  await phone.tapButton(t('common.back'));
  await expect(phone.getText(t('today.noRooms.title'))).toBeVisible();
  await capture('empty');
});
