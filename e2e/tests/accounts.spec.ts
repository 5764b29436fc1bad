import { expect, test } from '../support/fixtures';
import { createEmail, PASSWORD } from '../support/hostel';
import { waitForResetCode } from '../support/mail';

const MINUTE_MS = 60_000;

test('acceptance check 1: sign-up leads to an empty building, a 6-character code and the free plan', async ({
  phone,
}) => {
  await phone.tapButton('I manage a hostel');
  await phone.tapButton(/^Set up your hostel/);
  await phone.fillField('Hostel name', 'Casa Aurora');
  await phone.fillField('Your name', 'Giulia Conti');
  await phone.fillField('E-mail', createEmail());
  await phone.fillField('Password', PASSWORD);
  await phone.tapButton('Create hostel');

  await expect(phone.getText('No floors yet')).toBeVisible();

  await phone.tapButton('Back');
  await phone.tapButton('Settings');
  await expect(phone.getButton(/^Code, [A-Z2-9]{6}$/)).toBeVisible();
  await expect(phone.getText('Free')).toBeVisible();
});

test('acceptance check 11: after five wrong passwords the correct one is refused for 15 minutes', async ({
  phone,
  hostel,
}) => {
  const maria = await hostel.addHousekeeper();
  await phone.tapButton("I'm on the housekeeping team");
  await phone.fillField('Hostel code', maria.code);
  await phone.fillField('Username', maria.username);

  async function submitPassword(password: string) {
    await phone.fillField('Password', password);
    const [response] = await Promise.all([
      phone.page.waitForResponse(/\/login$/),
      phone.tapButton('Sign in'),
    ]);
    return response;
  }

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await submitPassword('wrong-password');
    await expect(phone.getText('Code, username or password not recognised.')).toBeVisible();
  }
  const response = await submitPassword(maria.password);

  await expect(phone.getText(/^Too many wrong attempts\. Try again at \d\d:\d\d\.$/)).toBeVisible();
  const { details } = await response.json();
  expect(Math.ceil((Date.parse(details.lockedUntil) - Date.now()) / MINUTE_MS)).toBe(15);
});

test('a manager replaces a forgotten password with the mailed code', async ({
  phone,
  openPhone,
  hostel,
}) => {
  const { email } = hostel.manager;
  await phone.tapButton('I manage a hostel');
  await phone.fillField('E-mail', email);
  await phone.tapButton('Forgot your password?');
  await phone.tapButton('Send code');
  await phone.fillField('8-digit code', await waitForResetCode(email));
  await phone.fillField('New password', 'crisp-sheets-7');
  await phone.tapButton('Save password');
  await expect(phone.getText('No floors yet')).toBeVisible();

  const otherPhone = await openPhone({ email, password: 'crisp-sheets-7' });
  await expect(otherPhone.getText('No floors yet')).toBeVisible();
});

test('a manager requests the deletion of the hostel and cancels it', async ({
  openPhone,
  sample,
}) => {
  const phone = await openPhone(sample.manager);
  const erasureWarning = phone.getText(/^All data of this hostel will be erased on /);
  await phone.tapButton('Settings');
  await phone.tapButton('Delete hostel data');
  await phone.fillField(
    `Type the hostel code, ${sample.hostel.code}, to confirm`,
    sample.hostel.code,
  );
  await phone.tapButton('Request deletion');
  await expect(erasureWarning).toBeVisible();

  await phone.tapButton('Cancel deletion');
  await expect(erasureWarning).toBeHidden();
});

test("a housekeeper's deletion request ends the login and removes it from the phone", async ({
  openPhone,
  hostel,
}) => {
  const phone = await openPhone(await hostel.addHousekeeper());
  await phone.tapButton('Settings');
  await phone.tapButton('Delete my data');
  await phone.fillField(`Type the hostel code, ${hostel.code}, to confirm`, hostel.code);
  await phone.tapButton('Delete for good');

  await phone.tapButton("I'm on the housekeeping team");
  await expect(phone.getByRole('textbox', 'Username')).toBeVisible();
  await expect(phone.getByRole('radio', /^Maria/)).toBeHidden();
});
