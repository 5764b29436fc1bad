import { Share } from 'react-native';

import { useTranslation } from '../locales';
import { copyText } from './copyText';
import { Button, ButtonRow, showToast } from './ui';

type Props = {
  /** Sent through the system's share sheet. */
  message: string;
  /** Defaults to `message`. */
  clipboardText?: string;
};

export function ShareButtons({ message, clipboardText = message }: Props) {
  const { t } = useTranslation();

  async function shareMessage() {
    await Share.share({ message }).catch(() => showToast(t('hostel.sharing.shareFailed'), 'error'));
  }

  return (
    <ButtonRow>
      <Button
        variant="soft"
        icon="copy-outline"
        label={t('hostel.sharing.copy')}
        onPress={() => copyText(t, clipboardText, t('hostel.sharing.copied'))}
      />
      <Button icon="share-outline" label={t('hostel.sharing.share')} onPress={shareMessage} />
    </ButtonRow>
  );
}
