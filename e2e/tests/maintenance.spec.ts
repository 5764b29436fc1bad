import { expect, test } from '../support/fixtures';
import { openHostelScreen } from '../support/navigation';

test.beforeEach(async ({ sample: { hostel, manager, maria, rooms }, phone }) => {
  await maria.api.POST('/notes', {
    body: { roomId: rooms.dorm1.id, text: 'The tap drips', maintenance: true },
  });
  await hostel.setPlan('pro');
  await phone.signIn(manager);
  await openHostelScreen(phone, 'maintenance');
});

test('a ticket goes from open to fixed and back, one tap a step', async ({ phone }) => {
  await phone.tapButton('Start repair, Dorm 1');
  await phone.getByRole('radio', 'In progress 1').tap();
  await phone.tapButton('Mark fixed, Dorm 1');
  await phone.getByRole('radio', 'Fixed 1').tap();
  await phone.tapButton('Reopen, Dorm 1');
  await phone.getByRole('radio', 'Open 1').tap();

  await expect(phone.getText('The tap drips')).toBeVisible();
});

test('an edit shows at once on a second phone', async ({ sample, phone, openPhone }) => {
  const otherPhone = await openPhone(sample.manager);
  await openHostelScreen(otherPhone, 'maintenance');
  await expect(otherPhone.getText('The tap drips')).toBeVisible();

  await phone.tapButton('Edit, Dorm 1');
  await phone.fillField('Description', 'Plumber on Monday');
  await phone.tapButton('Save');

  await expect(otherPhone.getText('Plumber on Monday')).toBeVisible();
});
