import { useState } from 'react';
import { Linking } from 'react-native';

import { ErasureWarning } from '../../components/ErasureWarning';
import { Group, Icon, ListRow, showToast } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useTranslation } from '../../locales';
import { getServices } from '../../services/registry';
import { DeletionSheet } from './DeletionSheet';

export function PrivacySettings() {
  const { t, language } = useTranslation();
  const { user, hostel } = useAccount();
  const [isDeletionSheetOpen, setIsDeletionSheetOpen] = useState(false);
  const isDeletionRequested = user.role === 'manager' && hostel.erasesAt !== null;

  function openPrivacyPage() {
    Linking.openURL(`${getServices().apiUrl}/privacy?language=${language}`).catch(() =>
      showToast(t('errors.unknown'), 'error'),
    );
  }

  return (
    <>
      <Group title={t('settings.privacy.title')} footnote={t('settings.privacy.footnote')}>
        <ListRow
          role="link"
          icon="shield-checkmark-outline"
          title={t('settings.privacy.policy')}
          trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
          onPress={openPrivacyPage}
        />
        {!isDeletionRequested && (
          <ListRow
            icon="trash-outline"
            title={t(`settings.deletion.${user.role}.title`)}
            titleColor="danger"
            onPress={() => setIsDeletionSheetOpen(true)}
          />
        )}
      </Group>
      <ErasureWarning />
      {isDeletionSheetOpen && <DeletionSheet onClose={() => setIsDeletionSheetOpen(false)} />}
    </>
  );
}
