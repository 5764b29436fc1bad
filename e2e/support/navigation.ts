import type { Phone } from './phone';

/** Opens a screen from the manager's Hostel tab. */
export async function openHostelScreen(
  phone: Phone,
  area: 'building' | 'team' | 'maintenance' | 'history',
): Promise<void> {
  await phone.openTab(phone.t('common.tabs.hostel'));
  await phone.tapButton(new RegExp(`^${phone.t(`${area}.title`)}`));
}
