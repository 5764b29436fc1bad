import { getBedIds } from '../support/hostel';
import { choosePhoto } from '../support/photos';
import { failRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

/** Covers the backoff between five attempts. */
const FIVE_ATTEMPTS_TIMEOUT_MS = 25_000;

test('Offline, then not saved', async ({ phone, sample, t, capture }) => {
  const { hostel, rooms, maria } = sample;
  const card = phone.page.getByTestId('room-Dorm 1');
  await phone.signIn(maria);
  await expect(card).toBeVisible();
  await phone.setOffline(true);
  await card.getByRole('button', { name: /^C1,/ }).tap();
  await card.getByRole('button', { name: /^D1,/ }).tap();
  await expect(phone.getText(t('sync.pill.offlineWithCount', { count: 2 }))).toBeVisible();
  await capture('offline');

  await hostel.setBeds(getBedIds(rooms.dorm1, ['C1']), { cleanStatus: 'pending' });
  await failRequests(phone.page, 'POST /notes', { status: 403, errorCode: 'forbidden' });
  await card.getByRole('button', { name: t('reports.note.title') }).tap();
  await phone.fillField(t('reports.note.text'), 'The window by C2 does not close.');
  await phone.tapButton(t('reports.note.submit'));
  await phone.setOffline(false);
  const pill = phone.getButton(t('sync.pill.notSaved', { count: 2 }));
  await expect(pill).toBeVisible();
  await capture('not-saved-toast');

  await pill.tap();
  await expect(phone.getButton(t('sync.copyText'))).toBeVisible();
  await capture('not-saved-sheet');

  await phone.tapButton(t('common.close'));
  await phone.setOffline(true);
  await card.getByRole('button', { name: /^C1,/ }).tap();
  await expect(phone.getText(t('sync.pill.offlineWithCount', { count: 1 }))).toBeVisible();
  await capture('offline-and-not-saved');
});

test('Upload failed', async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.maria);
  await failRequests(phone.page, 'POST /media', { status: 422, errorCode: 'invalid_image' });
  await phone.tapButton(t('reports.request.open'));
  await choosePhoto(phone);
  await phone.tapButton(t('reports.request.submit'));
  await phone.tapButton(t('sync.pill.notSaved', { count: 1 }));
  await expect(phone.getByRole('dialog', t('sync.notSaved'))).toBeVisible();
  await capture('draft-sheet');
});

test('Manager offline', async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.manager);
  const bed = phone.getButton(/^B1,/).first();
  await expect(bed).toBeVisible();
  await phone.setOffline(true);
  await bed.tap();
  await expect(phone.getText(t('sync.pill.offlineWithCount', { count: 1 }))).toBeVisible();
  await capture('manager-offline');
});

test('Blocked write', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  await phone.signIn(sample.maria);
  await failRequests(phone.page, 'PATCH /beds', { status: 500, errorCode: 'internal_error' });
  await phone.getButton(/^C1,/).tap();
  await expect(phone.getText(t('sync.pill.sending', { count: 1 }))).toBeVisible();
  await capture('sending');

  await phone
    .getButton(t('sync.pill.notSaved', { count: 1 }))
    .tap({ timeout: FIVE_ATTEMPTS_TIMEOUT_MS });
  await expect(phone.getText(t('sync.blocked'))).toBeVisible();
  await capture('blocked-sheet');

  await phone.tapButton(t('sync.discard'));
  await expect(phone.getText(t('sync.discardTitle'))).toBeVisible();
  await capture('discard-confirmation');
});
