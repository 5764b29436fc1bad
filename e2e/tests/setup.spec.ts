import { expect, test } from '../support/fixtures';
import { createEmail, PASSWORD } from '../support/hostel';
import type { Phone } from '../support/phone';
import { REFERENCE_FLOORS, REFERENCE_HOUSEKEEPERS } from '../support/referenceHostel';
import { startTapCounter, tapAndType } from '../support/tapCounter';

const MAX_TAP_COUNT = 175;

function typeInto(phone: Phone, label: string, text: string): Promise<void> {
  return tapAndType(phone.getByRole('textbox', label), text);
}

async function waitForSheetsToClose(phone: Phone): Promise<void> {
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
}

async function signUp(phone: Phone): Promise<void> {
  await phone.tapButton('I manage a hostel');
  await phone.tapButton(/^Set up your hostel/);
  await typeInto(phone, 'Hostel name', 'Casa Aurora');
  await typeInto(phone, 'Your name', 'Giulia Conti');
  await typeInto(phone, 'E-mail', createEmail());
  await typeInto(phone, 'Password', PASSWORD);
  await phone.tapButton('Create hostel');
}

async function saveAndAddAnother(phone: Phone): Promise<void> {
  const nameField = phone.getByRole('textbox', 'Room name');
  const savedName = await nameField.inputValue();
  await phone.tapButton('Save and add another');
  await expect(nameField).not.toHaveValue(savedName);
}

async function addFloor(phone: Phone, floor: (typeof REFERENCE_FLOORS)[number]): Promise<void> {
  await phone.tapButton('Add floor');
  await phone.tapButton('Save');
  await waitForSheetsToClose(phone);

  await phone.tapButton(`Add room to ${floor.name}`);
  await phone.getByRole('radio', 'A1, A2, B1').tap();
  for (const bedCount of floor.dormSizes) {
    await typeInto(phone, 'Number of beds', String(bedCount));
    await saveAndAddAnother(phone);
  }
  await phone.getByRole('radio', 'Private room').tap();
  for (let count = 1; count < floor.privateRoomCount; count++) await saveAndAddAnother(phone);
  await phone.tapButton('Save');
  await waitForSheetsToClose(phone);
}

async function addHousekeepers(phone: Phone): Promise<void> {
  for (const [index, name] of REFERENCE_HOUSEKEEPERS.entries()) {
    await phone.tapButton(index === 0 ? 'Add a housekeeper' : 'Add another person');
    await typeInto(phone, 'Name', name);
    await phone.tapButton('Create login');
    await phone.tapButton('Copy');
    await expect(phone.getByRole('dialog', 'New login')).toBeHidden();
  }
  await phone.tapButton('Done');
}

test(`a 140-bed hostel with 6 logins is set up in at most ${MAX_TAP_COUNT} taps`, async ({
  phone,
}) => {
  test.slow();
  const getTapCount = await startTapCounter(phone.page);

  await signUp(phone);
  for (const floor of REFERENCE_FLOORS) await addFloor(phone, floor);
  await expect(phone.getText('4 floors, 24 rooms, 140 beds')).toBeVisible();
  await phone.tapButton(/^Add your team/);
  await addHousekeepers(phone);
  await expect(phone.getText('6 housekeepers, 1 manager')).toBeVisible();

  const tapCount = await getTapCount();
  console.log(`The set-up took ${tapCount} taps.`);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
