import { expect, test } from '../support/fixtures';
import { getBedIds } from '../support/hostel';

const UPGRADE_TITLE = 'The Live board comes with a paid plan';

test('acceptance check 10: the free plan shows the upgrade explanation and no grid', async ({
  sample,
  openPhone,
}) => {
  const phone = await openPhone(sample.manager);

  await phone.openTab('Live');

  await expect(phone.getText(UPGRADE_TITLE)).toBeVisible();
  await expect(phone.getText('operator@example.com')).toBeVisible();
  await expect(phone.page.getByTestId('room-grid')).toHaveCount(0);
});

test('an open phone follows an upgrade and a downgrade', async ({ sample, openPhone }) => {
  const phone = await openPhone(sample.manager);
  await phone.openTab('Live');
  await expect(phone.getText(UPGRADE_TITLE)).toBeVisible();

  await sample.hostel.setPlan('pro');
  await expect(phone.getButton('Dorm 1, in progress, 2 of 6 clean')).toBeVisible();

  await sample.hostel.setPlan('free');
  await expect(phone.getText(UPGRADE_TITLE)).toBeVisible();
  await expect(phone.page.getByTestId('room-grid')).toHaveCount(0);
});

test.describe('on a paid plan', () => {
  test.beforeEach(async ({ sample, phone }) => {
    await sample.hostel.setPlan('pro');
    await phone.signIn(sample.manager);
    await phone.openTab('Live');
    await expect(phone.getButton('Room 3, not started, 0 of 1 clean')).toBeVisible();
  });

  test('a cleaned bed reaches the Live board without a request', async ({ sample, phone }) => {
    await phone.page.route(/\/(live-)?board$/, (route) => route.abort());

    await sample.hostel.setBeds(
      getBedIds(sample.rooms.room3),
      { cleanStatus: 'clean' },
      sample.maria,
    );

    await expect(phone.getButton('Room 3, done, 1 of 1 clean')).toBeVisible();
    await expect(phone.page.getByLabel('Maria Kovač, 3 of 9 clean')).toBeVisible();
  });

  test('a tile opens its room', async ({ phone }) => {
    await phone.tapButton(/^Dorm 1, in progress/);

    await expect(phone.getText('Change curtains')).toBeVisible();
  });

  test('full screen covers the tabs until it is closed', async ({ phone }) => {
    await phone.tapButton('Full screen');
    await expect(phone.page.getByRole('tablist')).toBeHidden();

    await phone.tapButton('Exit full screen');
    await expect(phone.page.getByRole('tablist')).toBeVisible();
  });

  test('full screen says so for as long as the connection is lost', async ({ phone }) => {
    const line = phone.getText('Connection lost. Not live.');
    await phone.tapButton('Full screen');

    await phone.setOffline(true);
    await expect(line).toBeVisible();

    await phone.setOffline(false);
    await expect(line).toBeHidden();
  });
});
