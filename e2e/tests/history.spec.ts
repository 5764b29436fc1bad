import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import { openHostelScreen } from '../support/navigation';
import type { Phone } from '../support/phone';

async function exportLastWeek(phone: Phone): Promise<string> {
  await phone.tapButton(phone.t('history.export.title'));
  const download = phone.page.waitForEvent('download');
  await phone.tapButton(phone.t('history.export.action', { count: 7 }));
  return readFile(await (await download).path(), 'utf8');
}

test.beforeEach(async ({ sample, phone }) => {
  await phone.signIn(sample.manager);
  await openHostelScreen(phone, 'history');
});

test('History shows who cleaned which bed and when', async ({ phone }) => {
  await phone.tapButton('Maria Kovač, 2 beds');

  await expect(phone.page.getByLabel(/^Dorm 1, A[12], \d\d:\d\d$/)).toHaveCount(2);
});

test('extra time appears while History is open', async ({ sample: { tomas, rooms }, phone }) => {
  await expect(phone.getButton('Tomás Rey, 5 beds')).toBeVisible();

  await tomas.api.POST('/extra-time', { body: { roomId: rooms.dorm2.id, minutes: 20 } });

  await expect(phone.getButton('Tomás Rey, 5 beds, 20 min extra')).toBeVisible();
});

test("the previous day shows none of today's work", async ({ phone }) => {
  await phone.tapButton('Previous day');

  await expect(phone.getText('Nothing recorded on this day')).toBeVisible();
});

test('the export keeps its byte order mark and accents', async ({ phone }) => {
  const csv = await exportLastWeek(phone);

  expect(csv).toMatch(/^\uFEFF"Date","Time"/);
  expect(csv).toContain('"Bed cleaned","Tomás Rey","Dorm 2","A1"');
});

test.describe('in Italian', () => {
  test.use({ locale: 'it-IT' });

  test('the export is translated and separated by semicolons', async ({ phone }) => {
    expect(await exportLastWeek(phone)).toContain('"Letto pulito";"Maria Kovač";"Dorm 1";"A1"');
  });
});
