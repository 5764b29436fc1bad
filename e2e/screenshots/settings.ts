import { setPushPermission } from '../support/push';
import { expect, test } from '../support/screenshotFixtures';

const startsWith = (text: string) => new RegExp(`^${text}`);

test("A manager's settings", async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.manager);
  await phone.tapButton(t('common.settings'));
  await expect(phone.getText(sample.hostel.code)).toBeVisible();
  await capture('01-manager', { height: 1150 });

  const sheetsByRowTitle = {
    [t('settings.language')]: '02-language',
    [t('settings.changeName')]: '03-name',
    [t('settings.password.title')]: '04-password',
    [t('settings.hostel.defaultLanguage')]: '05-team-language',
  };
  for (const [rowTitle, name] of Object.entries(sheetsByRowTitle)) {
    await phone.getButton(startsWith(rowTitle)).first().tap();
    await capture(name);
    await phone.tapButton(t('common.cancel'));
    await expect(phone.page.getByRole('dialog')).toBeHidden();
  }

  await phone.tapButton(startsWith(t('settings.timeZone.title')));
  await phone.page.getByRole('searchbox').fill('san');
  await capture('06-time-zone');
  await phone.tapButton(t('common.cancel'));

  const { code } = sample.hostel;
  await phone.tapButton(t('settings.deletion.manager.title'));
  await phone.fillField(t('settings.deletion.codeLabel', { code }), code);
  await capture('07-delete-hostel');
  await phone.tapButton(t('settings.deletion.manager.confirm'));
  await phone.getButton(t('settings.deletion.cancel')).scrollIntoViewIfNeeded();
  await capture('08-erasure-scheduled');
});

test("A housekeeper's settings", async ({ phone, sample, t, capture }) => {
  await setPushPermission(phone, 'denied');
  await phone.signIn(sample.maria);
  await phone.tapButton(t('common.settings'));
  await expect(phone.getText(sample.hostel.code)).toBeVisible();
  await capture('09-housekeeper-notifications-denied', { height: 1050 });

  await phone.tapButton(t('settings.deletion.housekeeper.title'));
  await capture('10-delete-own-data');
});
