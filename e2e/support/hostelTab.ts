import type { Translate } from '../../mobile/src/locales/types';
import type { Phone } from './phone';

/** Opens Building or Team from the Hostel tab of a signed-in manager. */
export async function openHostelSection(
  phone: Phone,
  t: Translate,
  section: 'building' | 'team',
): Promise<void> {
  await phone.openTab(t('common.tabs.hostel'));
  await phone.tapButton(new RegExp(`^${t(`${section}.title`)},`));
}
