import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { useTranslation } from '../locales';
import { Button, ButtonRow, showToast } from './ui';

type Props = {
  /** Sent through the system's share sheet. */
  message: string;
  /** Defaults to `message`. */
  clipboardText?: string;
};

export function ShareButtons({ message, clipboardText = message }: Props) {
  const { t } = useTranslation();

  async function copyText() {
    const isCopied = await setStringAsync(clipboardText).catch(() => false);
    if (isCopied) showToast(t('hostel.sharing.copied'), 'success');
    else showToast(t('hostel.sharing.copyFailed'), 'error');
  }

  async function shareMessage() {
    await Share.share({ message }).catch(() => showToast(t('hostel.sharing.shareFailed'), 'error'));
  }

  return (
    <ButtonRow>
      <Button
        variant="soft"
        icon="copy-outline"
        label={t('hostel.sharing.copy')}
        onPress={copyText}
      />
      <Button icon="share-outline" label={t('hostel.sharing.share')} onPress={shareMessage} />
    </ButtonRow>
  );
}
