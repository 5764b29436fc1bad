import { openHostelScreen } from '../support/navigation';
import { failRequests, holdRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

test('First login', async ({ phone, hostel, t, capture }) => {
  await phone.signIn(hostel.manager);
  await phone.tapButton(new RegExp(`^${t('building.steps.team.title')}`));
  await expect(phone.getText(t('team.empty.title'))).toBeVisible();
  await capture('01-empty');

  await phone.tapButton(t('team.empty.action'));
  await phone.fillField(t('team.fields.name'), 'Maria Kovač');
  await capture('02-new-login');
  await phone.tapButton(t('team.add.submit'));
  await expect(phone.getButton(t('hostel.sharing.share'))).toBeVisible();
  await capture('03-handover');
});

test('Team', async ({ phone, sample, t, capture }) => {
  await sample.hostel.addNewHousekeeper(
    'María de los Ángeles Fernández-Villaverde',
    'maria.de.los.angeles',
  );
  await sample.manager.api.PATCH('/users/{user_id}', {
    params: { path: { user_id: sample.amina.id } },
    body: { active: false },
  });
  await phone.signIn(sample.manager);
  await openHostelScreen(phone, 'team');
  await expect(phone.getText('Tomás Rey')).toBeVisible();
  await capture('04-list');

  await phone.tapButton(/^María de los/);
  await capture('05-member');
  await phone.tapButton(t('team.reset.action'));
  await capture('06-reset-password');
  await phone.tapButton(t('team.reset.confirm'));
  await expect(phone.getButton(t('hostel.sharing.share'))).toBeVisible();
  await capture('07-handover-long-name');
  await phone.tapButton(t('common.done'));
  await expect(phone.page.getByRole('dialog')).toBeHidden();

  await phone.tapButton(/^Maria Kovač/);
  await phone.tapButton(t('team.deactivation.action'));
  await capture('08-deactivate');
  await phone.tapButton(t('team.deactivation.confirm'));
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);

  await phone.tapButton(/^Amina Diallo/);
  await capture('09-deactivated-member');
  await phone.tapButton(t('team.reactivation.action'));
  await capture('10-reactivate');
});

test('Loading and failed', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  await failRequests(phone.page, 'GET /users');
  const releaseRequests = await holdRequests(phone.page, 'GET /users');
  await phone.signIn(sample.manager);
  await openHostelScreen(phone, 'team');
  await capture('11-loading');
  releaseRequests();
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await capture('12-failed');
});
