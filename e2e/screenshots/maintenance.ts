import { getBedIds, type Language } from '../support/hostel';
import { openHostelScreen } from '../support/navigation';
import { uploadSamplePhoto } from '../support/uploads';
import { failRequests, holdRequests } from '../support/requestStates';
import { expect, test } from '../support/screenshotFixtures';

const TEXTS: Record<Language, { slat: string; window: string; description: string }> = {
  en: {
    slat: 'A slat of the top bunk has snapped',
    window: 'The window does not close',
    description: 'The carpenter comes on Monday morning',
  },
  it: {
    slat: 'Si è spezzata una doga del letto in alto',
    window: 'La finestra non si chiude',
    description: 'Il falegname viene lunedì mattina',
  },
  es: {
    slat: 'Se ha partido una lama de la litera de arriba',
    window: 'La ventana no cierra',
    description: 'El carpintero viene el lunes por la mañana',
  },
};

test('Maintenance', async ({ phone, sample, t, language, capture }) => {
  const { hostel, maria, tomas, rooms } = sample;
  const texts = TEXTS[language];
  await phone.signIn(sample.manager);
  await openHostelScreen(phone, 'maintenance');
  await expect(phone.getText(t('upgrade.maintenance.title'))).toBeVisible();
  await capture('upgrade');

  await hostel.setPlan('pro');
  await expect(phone.getText(t('maintenance.empty.open.title'))).toBeVisible();
  await capture('empty');

  await tomas.api.POST('/notes', {
    body: { roomId: rooms.dorm2.id, text: texts.window, maintenance: true },
  });
  await maria.api.POST('/notes', {
    body: {
      roomId: rooms.dorm1.id,
      bedId: getBedIds(rooms.dorm1, ['C1'])[0],
      text: texts.slat,
      maintenance: true,
      photoUrl: await uploadSamplePhoto(maria),
    },
  });
  await phone.tapButton(new RegExp(`^${t('common.edit')}, Dorm 1`));
  await phone.fillField(t('maintenance.edit.description'), texts.description);
  await capture('edit');

  await phone.tapButton(t('common.save'));
  await expect(phone.getByRole('dialog', t('maintenance.edit.title'))).toBeHidden();
  await capture('open');

  await phone.tapButton(new RegExp(`^${t('maintenance.actions.open')}, Dorm 1`));
  await phone.getByRole('radio', `${t('maintenance.tabs.inProgress')} 1`).tap();
  await expect(phone.getText(texts.slat)).toBeVisible();
  await capture('in-progress');
});

test('Maintenance, states', { tag: '@state' }, async ({ phone, sample, t, capture }) => {
  await sample.hostel.setPlan('pro');
  await failRequests(phone.page, 'GET /maintenance-tickets');
  const releaseRequests = await holdRequests(phone.page, 'GET /maintenance-tickets');
  await phone.signIn(sample.manager);
  await openHostelScreen(phone, 'maintenance');
  await capture('loading');

  releaseRequests();
  await expect(phone.getText(t('common.loadFailed'))).toBeVisible();
  await capture('failed');
});
