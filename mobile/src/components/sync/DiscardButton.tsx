import { useState } from 'react';

import { getWriteTitle } from '../../domain/describeWrite';
import type { PendingWrite } from '../../domain/pendingWrite';
import { useTranslation } from '../../locales';
import { removeWrite } from '../../stores/writeQueueStore';
import { Button, ConfirmSheet } from '../ui';

/** Gives up on a write that could still be sent, after asking. */
export function DiscardButton({ write }: { write: PendingWrite }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerSoft"
        label={t('sync.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage', { title: getWriteTitle(t, write) })}
          confirmLabel={t('sync.discard')}
          onConfirm={() => removeWrite(write.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
