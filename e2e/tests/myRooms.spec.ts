import { expect, test } from '../support/fixtures';

test('acceptance check 12: My rooms is in Italian when the language is Italian', async ({
  sample,
  openPhone,
}) => {
  const phone = await openPhone(sample.maria);
  await expect(phone.getText('My rooms')).toBeVisible();

  await phone.tapButton(/^Settings/);
  await phone.tapButton(/^Language/);
  await phone.getByRole('radio', 'Italiano').tap();
  await phone.tapButton('Indietro');

  const dorm = phone.getRoomCard('Dorm 1');
  await expect(phone.getText('Le mie camere')).toBeVisible();
  await expect(
    phone.getText(/^(Lune|Marte|Mercole|Giove|Vener)dì |^(Sabato|Domenica) /),
  ).toBeVisible();
  await expect(phone.getText('letti da fare')).toBeVisible();
  await expect(phone.getText('Da fare prima')).toBeVisible();
  for (const text of ['Da pulire', 'Pulito', 'Fermata', "Attendi l'ospite", 'Camera finita']) {
    await expect(dorm).toContainText(text);
  }
  // The accessibility tree holds the labels of icon buttons as well as the visible text.
  expect(await phone.page.locator('body').ariaSnapshot()).not.toMatch(
    /\b(beds?|rooms|clean(ed)?|done|guests?|stay-over|add|log|ask|inbox|settings)\b/i,
  );
});

test('a second tap undoes a cleaning on both phones', async ({ sample, openPhone }) => {
  const manager = await openPhone(sample.manager);
  const maria = await openPhone(sample.maria);
  const bed = maria.getRoomCard('Dorm 1').getByRole('button', { name: /^C1,/ });
  await bed.tap();
  await expect(manager.getButton(/^Dorm 1, 3 of 6 clean/)).toBeVisible();

  await bed.tap();

  await expect(bed).toHaveAccessibleName('C1, to clean, not cleaned');
  await expect(manager.getButton(/^Dorm 1, 2 of 6 clean/)).toBeVisible();
});

test('the undo bar takes "Room done" back on both phones', async ({ sample, openPhone }) => {
  const manager = await openPhone(sample.manager);
  const maria = await openPhone(sample.maria);
  await maria.getRoomCard('Dorm 1').getByRole('button', { name: 'Room done' }).tap();
  await expect(manager.getButton(/^Dorm 1, 6 of 6 clean/)).toBeVisible();

  await maria.tapButton('Undo');

  await expect(maria.getButton(/^Dorm 1, 2 of 6 clean/)).toBeVisible();
  await expect(manager.getButton(/^Dorm 1, 2 of 6 clean/)).toBeVisible();
});

test('finishing a room moves nothing on the screen', async ({ sample, openPhone }) => {
  const maria = await openPhone(sample.maria);
  const button = maria.getRoomCard('Dorm 1').getByRole('button', { name: 'Room done' });
  const nextRoom = maria.getRoomCard('Room 3');
  await button.scrollIntoViewIfNeeded();
  const expectedBox = await nextRoom.boundingBox();

  await button.tap();

  await expect(maria.getText('Dorm 1 done')).toBeVisible();
  expect(await nextRoom.boundingBox()).toEqual(expectedBox);
});

test('"Do first" scrolls to the room of an early check-in', async ({ sample, openPhone }) => {
  const maria = await openPhone(sample.maria);

  await maria.tapButton('Dorm 4: A2');

  await expect(maria.getButton('A2, early check-in, not cleaned')).toBeInViewport({ ratio: 1 });
});
