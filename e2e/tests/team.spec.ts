import { expect, test } from '../support/fixtures';
import { PASSWORD } from '../support/hostel';
import { openHostelScreen } from '../support/navigation';
import type { Phone } from '../support/phone';

/** Reads one value of the hand-over sheet. */
async function readHandover(phone: Phone, label: string): Promise<string> {
  const name = await phone.getByRole('group', new RegExp(`^${label},`)).getAttribute('aria-label');
  return name!.replace(`${label}, `, '');
}

test('acceptance check 3: a new housekeeper must change the temporary password, and then has no rooms', async ({
  hostel,
  openPhone,
}) => {
  await hostel.addRoom(await hostel.addFloor('Ground floor'), 'Dorm 1', ['A1', 'A2', 'B1', 'B2']);
  const managerPhone = await openPhone(hostel.manager);
  await openHostelScreen(managerPhone, 'team');
  await managerPhone.tapButton('Add a housekeeper');
  await managerPhone.fillField('Name', 'Maria Kovač');
  await managerPhone.tapButton('Create login');

  const phone = await openPhone({
    code: await readHandover(managerPhone, 'Hostel code'),
    username: 'maria.k',
    password: await readHandover(managerPhone, 'Temporary password'),
  });
  await expect(phone.getText('Choose your password')).toBeVisible();
  await phone.fillField('New password', PASSWORD);
  await phone.tapButton('Save password');

  await expect(phone.getText('No rooms assigned yet.')).toBeVisible();
});

test('deactivation signs the housekeeper out at once', async ({ sample, openPhone }) => {
  const phone = await openPhone(sample.maria);
  await expect(phone.getText('Dorm 1').first()).toBeVisible();
  const managerPhone = await openPhone(sample.manager);
  await openHostelScreen(managerPhone, 'team');

  await managerPhone.tapButton(/^Maria Kovač/);
  await managerPhone.tapButton('Deactivate');
  await managerPhone.tapButton('Deactivate login');

  await expect(phone.getButton("I'm on the housekeeping team")).toBeVisible();
});

test('a reset password signs the housekeeper in', async ({ sample, openPhone }) => {
  const managerPhone = await openPhone(sample.manager);
  await openHostelScreen(managerPhone, 'team');
  await managerPhone.tapButton(/^Maria Kovač/);
  await managerPhone.tapButton('Reset password');
  await managerPhone.tapButton('Set new password');

  const password = await readHandover(managerPhone, 'Temporary password');
  const phone = await openPhone({ ...sample.maria, password });

  await expect(phone.getText('Choose your password')).toBeVisible();
});
