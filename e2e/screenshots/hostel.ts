import { expect, test } from '../support/screenshotFixtures';

test('Hostel', async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.manager);
  await phone.openTab(t('common.tabs.hostel'));
  await expect(phone.getText(sample.hostel.code)).toBeVisible();
  await capture('1-free-plan');

  await sample.hostel.setPlan('pro');
  await sample.manager.api.POST('/hostel/deletion-request', {
    body: { hostelCode: sample.hostel.code },
  });
  await expect(phone.getText(t('hostel.maintenance.nothingToFix'))).toBeVisible();
  await capture('2-deletion-requested');
});
