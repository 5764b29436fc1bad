import { useState } from 'react';

import { updateProfile } from '../../api/account';
import { LanguageSheet } from '../../components/LanguageSheet';
import { NameSheet } from '../../components/NameSheet';
import { NotificationsRow } from '../../components/NotificationsRow';
import { Group, ListRow } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { LANGUAGE_NAMES, useTranslation } from '../../locales';
import { chooseLanguage } from '../../stores/language';
import { setAccount } from '../../stores/sessionStore';
import { PasswordSheet } from './PasswordSheet';

export function PersonalSettings() {
  const { t, language } = useTranslation();
  const { user, hostel } = useAccount();
  const [openSheet, setOpenSheet] = useState<'name' | 'language' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Group>
        <ListRow
          icon="language"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <NotificationsRow />
        <ListRow
          icon="person-outline"
          title={t('settings.changeName')}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('settings.password.title')}
          onPress={() => setOpenSheet('password')}
        />
      </Group>
      {openSheet === 'language' && (
        <LanguageSheet
          value={user.language}
          hostelLanguage={hostel.defaultLanguage}
          onChange={chooseLanguage}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'name' && (
        <NameSheet
          title={t('settings.changeName')}
          label={t('settings.name')}
          initialName={user.displayName}
          onSave={async (displayName) => setAccount(await updateProfile({ displayName }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
}
