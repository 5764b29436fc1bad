import { setStringAsync } from 'expo-clipboard';

import type { Translate } from '../locales';
import { showToast } from './ui/showToast';

/** Puts `text` on the clipboard, and shows `successMessage` or the failure as a toast. */
export async function copyText(t: Translate, text: string, successMessage: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast(successMessage, 'success');
  else showToast(t('hostel.sharing.copyFailed'), 'error');
}
