import { PASSWORD } from '../support/hostel';
import { holdRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

test("Welcome and the manager's forms", async ({ phone, t, capture }) => {
  await expect(phone.getText('Topsheet')).toBeVisible();
  await capture('01-welcome');

  await phone.tapButton(new RegExp(`^${t('settings.language')}`));
  await capture('02-language');
  await phone.tapButton(t('common.cancel'));

  await phone.tapButton(t('auth.welcome.manager'));
  await capture('03-manager-sign-in');

  await phone.tapButton(new RegExp(`^${t('auth.signUp.title')}`));
  await capture('04-sign-up');

  await phone.fillField(t('auth.email'), 'giulia');
  await phone.fillField(t('auth.password'), 'short');
  await phone.tapButton(t('auth.signUp.submit'));
  await capture('05-sign-up-invalid');
});

test('Housekeeper sign-in on a shared phone', async ({ phone, sample, t, capture }) => {
  const newcomer = await sample.hostel.addNewHousekeeper('Alessandra Montefeltro', 'alessandra.m');
  await phone.tapButton(t('auth.welcome.housekeeper'));
  await capture('06-housekeeper-sign-in');
  await phone.tapButton(t('common.back'));

  await phone.signIn(newcomer);
  await capture('07-temporary-password');
  await phone.tapButton(t('settings.signOut.action'));

  await phone.signIn(sample.maria);
  await phone.getButton(/^B2, /).first().waitFor();
  await phone.setOffline(true);
  await phone.getButton(t('myRooms.roomDone')).first().tap();
  await phone.tapButton(t('common.settings'));
  await phone.tapButton(t('settings.signOut.action'));
  await capture('08-sign-out-warning');
  await phone.tapButton(t('settings.signOut.confirm'));

  await phone.tapButton(t('auth.welcome.housekeeper'));
  await phone.getByRole('radio', /^Maria/).tap();
  await capture('09-recent-logins');

  await phone.fillField(t('auth.password'), PASSWORD);
  await phone.tapButton(t('auth.signIn'));
  await expect(phone.getText(t('errors.codes.network_error'))).toBeVisible();
  await capture('10-sign-in-offline');
});

test('Forgotten password', async ({ phone, hostel, t, capture }) => {
  await phone.tapButton(t('auth.welcome.manager'));
  await phone.fillField(t('auth.email'), hostel.manager.email);
  await phone.tapButton(t('auth.manager.forgotPassword'));
  await capture('13-forgot-password');

  await phone.tapButton(t('auth.forgot.submit'));
  await phone.fillField(t('auth.newPassword'), PASSWORD);
  await capture('14-reset-password');
});

test('Sign-in, refused and saving', { tag: '@state' }, async ({ phone, hostel, t, capture }) => {
  await phone.tapButton(t('auth.welcome.housekeeper'));
  await phone.fillField(t('auth.housekeeper.code'), hostel.code);
  await phone.fillField(t('auth.housekeeper.username'), 'maria.k');
  await phone.fillField(t('auth.password'), 'mistyped');
  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
    await Promise.all([phone.page.waitForResponse(/login$/), phone.tapButton(t('auth.signIn'))]);
  }
  await capture('11-sign-in-locked');

  await holdRequests(phone.page, 'POST /auth/housekeeper/login');
  await phone.tapButton(t('auth.signIn'));
  await capture('12-sign-in-saving');
});
