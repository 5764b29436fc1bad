import { useMutation } from '@tanstack/react-query';

import { cancelHostelDeletion } from '../api/deletion';
import { useAccount } from '../hooks/useAccount';
import { translateError, useTranslation } from '../locales';
import { setHostel } from '../stores/sessionStore';
import { Button, Card, Notice, showToast } from './ui';

/** Shows managers the date on which the hostel will be erased, and lets them cancel. */
export function ErasureWarning() {
  const { t, formatDate } = useTranslation();
  const { user, hostel } = useAccount();
  const cancellation = useMutation({
    mutationFn: cancelHostelDeletion,
    onSuccess: (updatedHostel) => {
      setHostel(updatedHostel);
      showToast(t('settings.deletion.cancelled'), 'success');
    },
    onError: (error) => showToast(translateError(t, error), 'error'),
  });

  if (!hostel.erasesAt || user.role !== 'manager') return null;
  return (
    <Card>
      <Notice
        tone="danger"
        icon="warning"
        message={t('settings.deletion.scheduled', { date: formatDate(hostel.erasesAt) })}
      />
      <Button
        variant="soft"
        label={t('settings.deletion.cancel')}
        isLoading={cancellation.isPending}
        onPress={cancellation.mutate}
      />
    </Card>
  );
}
