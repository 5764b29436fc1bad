import { failRequests, holdRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

const startingWith = (text: string) => new RegExp(`^${text}`);

test('Set check-outs', async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.manager);
  await phone.tapButton(t('today.checkOuts.title'));
  const dorm = phone.page.getByTestId('check-outs-Dorm 1');
  await dorm.getByRole('button', { name: /^C1,/ }).tap();
  await phone.getByRole('radio', startingWith(t('today.checkOuts.empty'))).tap();
  await dorm.getByRole('button', { name: /^D1,/ }).tap();
  await capture('check-outs');
  await phone.tapButton(t('common.back'));
  await expect(phone.getByRole('dialog', t('today.checkOuts.discardTitle'))).toBeVisible();
  await capture('check-outs-discard');
});

test('Assign', async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.manager);
  await phone.tapButton(t('assign.title'));
  await phone.getByRole('checkbox', /^Room 5,/).tap();
  await capture('assign');

  await phone.getByRole('radio', t('today.filters.all')).tap();
  await phone.page.getByTestId('room-Dorm 1').getByRole('checkbox', { name: /^C1,/ }).tap();
  await phone.tapButton(t('assign.assignBeds', { count: 2 }));
  await capture('assign-sheet');
  await phone.getByRole('radio', /^Amina Diallo/).tap();
  await phone.fillField(t('assign.instructions'), 'Check under the mattress');
  await capture('assign-sheet-reassign');
});

test('Assign, offline', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.manager);
  await phone.tapButton(t('assign.title'));
  await phone.getByRole('checkbox', /^Dorm 7,/).tap();
  await phone.tapButton(t('assign.assignBeds', { count: 10 }));
  await phone.getByRole('radio', /^Amina Diallo/).tap();
  await phone.fillField(t('assign.instructions'), 'Change curtains');
  await phone.setOffline(true);
  await phone.tapButton(t('assign.assignTo', { name: 'Amina Diallo' }));
  await expect(phone.getText(t('errors.codes.network_error'))).toBeVisible();
  await capture('assign-offline');
});

test('Assign, no team', { tag: '@state' }, async ({ phone, hostel, t, capture }) => {
  await hostel.addRoom(await hostel.addFloor('Ground floor'), 'Room 1');
  await phone.signIn(hostel.manager);
  await phone.tapButton(t('assign.title'));
  await expect(phone.getText(t('assign.noTeam.title'))).toBeVisible();
  await capture('assign-no-team');
});

test('Split evenly', async ({ phone, sample, t, capture }) => {
  await sample.hostel.addHousekeeper('Luca Ferri', 'luca.f');
  await phone.signIn(sample.manager);
  await phone.tapButton(t('assign.title'));
  await phone.tapButton(startingWith(t('assign.split.title')));
  await phone.getByRole('checkbox', /^Luca Ferri/).tap();
  await expect(phone.getButton(t('assign.assignBeds', { count: 8 }))).toBeEnabled();
  await capture('split');
  await phone.tapButton(/^Room 5:/);
  await capture('split-move');
});

test(
  'Split evenly, loading and failed',
  { tag: '@state' },
  async ({ phone, sample, t, capture }) => {
    await failRequests(phone.page, 'POST /splits/proposal');
    const releaseRequests = await holdRequests(phone.page, 'POST /splits/proposal');
    await phone.signIn(sample.manager);
    await phone.tapButton(t('assign.title'));
    await phone.tapButton(startingWith(t('assign.split.title')));
    await capture('split-loading');
    releaseRequests();
    await expect(phone.getButton(t('common.retry'))).toBeVisible();
    await capture('split-failed');
  },
);
