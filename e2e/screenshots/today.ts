import type { Page } from '@playwright/test';

import type { Schemas } from '../support/api';
import { getBedIds } from '../support/hostel';
import { failRequests, holdRequests } from '../support/requestStates';
import { getRunState } from '../support/runState';
import { expect, test } from '../support/screenshotFixtures';

/** Rewrites each board that `page` fetches, for what only the passing of a night produces. */
async function editBoards(page: Page, edit: (board: Schemas['Board']) => void): Promise<void> {
  await page.route(`${getRunState().apiUrl}/board`, async (route) => {
    const response = await route.fetch();
    if (response.status() !== 200) return route.fulfill({ response });
    const board = await response.json();
    edit(board);
    return route.fulfill({ response, json: board });
  });
}

function addPreviousNights({ beds }: Schemas['Board']): void {
  beds.forEach((bed, index) => {
    bed.wasDirtyYesterday = true;
    bed.stayOverNights = bed.state === 'stayOver' ? (index % 4) + 1 : 0;
  });
}

test('Today', async ({ phone, sample, t, capture }) => {
  const roomId = sample.rooms.dorm4.id;
  await sample.maria.api.POST('/notes', { body: { roomId, text: 'The window does not close' } });
  await sample.maria.api.POST('/extra-time', { body: { roomId, minutes: 20 } });
  await editBoards(phone.page, addPreviousNights);
  await phone.signIn(sample.manager);
  const dorm = phone.page.getByTestId('room-Dorm 1');
  await expect(dorm).toBeVisible();
  await capture('board');
  await capture('board-full', { height: 2100 });

  await phone.longPress(dorm.getByRole('button', { name: /^B2,/ }));
  await expect(phone.getByRole('dialog', 'B2')).toBeVisible();
  await capture('bed-menu');
  await phone.tapButton(t('common.cancel'));
  await expect(phone.getByRole('dialog', 'B2')).toBeHidden();

  await phone.tapButton(t('today.select'));
  await dorm.getByRole('checkbox', { name: /^B1,/ }).tap();
  await dorm.getByRole('checkbox', { name: /^B2,/ }).tap();
  await capture('selection');
  await phone.tapButton(t('today.actions.alreadyClean'));
  await capture('already-clean');
  await phone.tapButton(t('today.alreadyClean.confirm', { count: 2 }));

  await phone.tapButton(t('common.search'));
  await phone.getByRole('searchbox', t('today.searchPlaceholder')).fill('a1');
  await capture('search');
  await phone.getByRole('searchbox', t('today.searchPlaceholder')).fill('Attic');
  await capture('search-no-match');
});

test('Today, long names and a 66-bed dorm', async ({ phone, hostel, t, capture }) => {
  const floor = await hostel.addFloor('Mezzanine above the reception, courtyard side');
  const suite = await hostel.addRoom(floor, 'Honeymoon suite with the terrace over the harbour');
  const family = await hostel.addRoom(floor, 'Family room next to the laundry and the kitchen', [
    'Double by the window',
    'Bunk top',
    'Bunk bottom',
  ]);
  const labels = Array.from({ length: 66 }, (_, index) => String(index + 1));
  const hall = await hostel.addRoom(floor, 'Pilgrim hall', labels);
  const maria = await hostel.addHousekeeper('María de los Ángeles Fernández-Villaverde');
  await hostel.addHousekeeper('Tom', 'tom.s');
  await hostel.assignRoom(maria, suite);
  await hostel.assignRoom(maria, family, { bedLabels: ['Bunk top'] });
  await hostel.setBeds(getBedIds(hall).slice(0, 9), { isUnused: true });
  await phone.signIn(hostel.manager);
  await expect(phone.getText(suite.name)).toBeVisible();
  await capture('long-names', { height: 1400 });

  await phone.tapButton(t('assign.title'));
  await phone.tapButton(new RegExp(`^${t('assign.split.title')}`));
  await expect(phone.getButton(t('assign.assignBeds', { count: 59 }))).toBeEnabled();
  await capture('long-names-split');
});

test('Today, no rooms', async ({ phone, hostel, t, capture }) => {
  await phone.signIn(hostel.manager);
  // An empty hostel opens on Building.
  await expect(phone.getByRole('heading', t('building.title'))).toBeVisible();
  await phone.tapButton(t('common.back'));
  await expect(phone.getText(t('today.noRooms.title'))).toBeVisible();
  await capture('no-rooms');
});

test('Today, all clean', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  const bedIds = Object.values(sample.rooms).flatMap((room) => getBedIds(room));
  await sample.hostel.setBeds(bedIds, { cleanStatus: 'clean' });
  await phone.signIn(sample.manager);
  await phone.getByRole('radio', t('today.filters.toDo', { count: 0 })).tap();
  await capture('all-clean');
});

test('Today, loading', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  await holdRequests(phone.page, 'GET /board');
  await phone.signIn(sample.manager);
  await expect(phone.getByRole('progressbar', t('common.loading'))).toBeVisible();
  await capture('loading');
});

test('Today, failed', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  await failRequests(phone.page, 'GET /board');
  await phone.signIn(sample.manager);
  await expect(phone.getText(t('common.loadFailed'))).toBeVisible();
  await capture('failed');
});

test('Today, offline', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.manager);
  const bed = phone.page.getByTestId('room-Dorm 1').getByRole('button', { name: /^B1,/ });
  await expect(bed).toBeVisible();
  await phone.setOffline(true);
  await bed.tap();
  await expect(phone.getText(t('common.bed.pendingSync')).first()).toBeVisible();
  await capture('offline');
});

test('Today, earlier day', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  await editBoards(phone.page, (board) => (board.endsAt = new Date(0).toISOString()));
  await phone.signIn(sample.manager);
  await expect(phone.getText(t('today.earlierDay'))).toBeVisible();
  await capture('earlier-day');
});
