import { shiftDate } from '../../mobile/src/domain/calendarDates';
import { openHostelScreen } from '../support/navigation';
import { failRequests, holdRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

/** The beds cleaned yesterday, the day before, and so on. */
const EARLIER_BED_COUNTS = [26, 19, 0, 14, 22, 17];

test('History', async ({ phone, sample, t, capture }) => {
  const { hostel, manager, maria, tomas, rooms } = sample;
  const { date, beds } = await hostel.getBoard();
  for (const [index, bedCount] of EARLIER_BED_COUNTS.entries()) {
    const changes = beds
      .slice(0, bedCount)
      .map((bed) => ({ bedId: bed.id, cleanStatus: 'clean' as const }));
    const boardDate = shiftDate(date, -index - 1);
    if (bedCount > 0) await manager.api.PATCH('/beds', { body: { boardDate, changes } });
  }
  await tomas.api.POST('/extra-time', { body: { roomId: rooms.dorm2.id, minutes: 20 } });
  await maria.api.POST('/notes', { body: { roomId: rooms.dorm1.id, preset: 'belongingsLeft' } });

  await phone.signIn(manager);
  await openHostelScreen(phone, 'history');
  await expect(phone.getText(t('history.workTitle'))).toBeVisible();
  await capture('history');

  await phone.tapButton(/^Tomás Rey/);
  await capture('expanded', { height: 1100 });

  await phone.tapButton(new RegExp(`${t('history.pickDay')}$`));
  await capture('calendar');
  await phone.tapButton(t('common.cancel'));

  await phone.getByRole('radio', new RegExp(`, ${t('common.bedCount', { count: 0 })}$`)).tap();
  await expect(phone.getText(t('history.empty.title'))).toBeVisible();
  await capture('empty');

  await phone.tapButton(t('history.export.title'));
  await capture('export');
});

test('History, states', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  await failRequests(phone.page, 'GET /history');
  await failRequests(phone.page, 'GET /history/export');
  const releaseRequests = await holdRequests(phone.page, 'GET /history');
  await phone.signIn(sample.manager);
  await openHostelScreen(phone, 'history');
  await capture('loading');

  releaseRequests();
  await expect(phone.getText(t('common.loadFailed'))).toBeVisible();
  await capture('failed');

  await phone.tapButton(t('history.export.title'));
  await phone.tapButton(t('history.export.action', { count: 7 }));
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await capture('export-failed');
});
