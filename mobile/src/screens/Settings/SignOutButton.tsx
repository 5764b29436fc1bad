import { useState } from 'react';

import { Button, ConfirmSheet } from '../../components/ui';
import { useWaitingWriteCount } from '../../hooks/useWrites';
import { useTranslation } from '../../locales';
import { signOut } from '../../stores/sessionActions';

/** Signs out at once, or after a warning if changes have yet to be sent. */
export function SignOutButton() {
  const { t } = useTranslation();
  const waitingWriteCount = useWaitingWriteCount();
  const [warnedWriteCount, setWarnedWriteCount] = useState(0);

  return (
    <>
      <Button
        variant="soft"
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={waitingWriteCount > 0 ? () => setWarnedWriteCount(waitingWriteCount) : signOut}
      />
      {warnedWriteCount > 0 && (
        <ConfirmSheet
          title={t('settings.signOut.title')}
          message={t('settings.signOut.waiting', { count: warnedWriteCount })}
          confirmLabel={t('settings.signOut.confirm')}
          onConfirm={signOut}
          onClose={() => setWarnedWriteCount(0)}
        />
      )}
    </>
  );
}
