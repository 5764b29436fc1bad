import { expect, test } from '../support/screenshotFixtures';

test('Crash', async ({ phone, sample, t, capture }) => {
  // A null request makes the Requests screen throw while it renders.
  await phone.page.route(/\/requests$/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { pending: [null], answered: [] } }),
  );
  await phone.signIn(sample.manager);
  await phone.openTab(t('common.tabs.requests'));
  await expect(phone.getButton(t('common.crash.restart'))).toBeVisible();
  await capture('crash');
});
