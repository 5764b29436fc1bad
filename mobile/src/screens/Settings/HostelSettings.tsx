import { useState } from 'react';

import { updateHostel } from '../../api/account';
import { copyText } from '../../components/copyText';
import { NameSheet } from '../../components/NameSheet';
import { Group, Icon, ListRow } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { LANGUAGE_NAMES, useTranslation } from '../../locales';
import { setHostel } from '../../stores/sessionStore';
import { DefaultLanguageSheet } from './DefaultLanguageSheet';
import { getTimeZoneCity } from './timeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

/** The hostel's details. Only a manager can change them. */
export function HostelSettings() {
  const { t, language } = useTranslation();
  const { user, hostel } = useAccount();
  const [openSheet, setOpenSheet] = useState<'name' | 'timeZone' | 'language' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isManager = user.role === 'manager';

  return (
    <>
      <Group title={t('settings.hostel.title')}>
        <ListRow
          icon="business-outline"
          title={t('settings.hostel.nameRow')}
          value={hostel.name}
          onPress={isManager ? () => setOpenSheet('name') : undefined}
        />
        <ListRow
          icon="key-outline"
          title={t('settings.hostel.code')}
          value={hostel.code}
          trailing={<Icon name="copy-outline" size={18} color="textSecondary" />}
          onPress={() => copyText(t, hostel.code, t('settings.hostel.codeCopied'))}
        />
        {isManager && (
          <ListRow
            icon="time-outline"
            title={t('settings.timeZone.title')}
            value={getTimeZoneCity(language, hostel.timeZone)}
            onPress={() => setOpenSheet('timeZone')}
          />
        )}
        {isManager && (
          <ListRow
            icon="people-outline"
            title={t('settings.hostel.defaultLanguage')}
            value={LANGUAGE_NAMES[hostel.defaultLanguage]}
            onPress={() => setOpenSheet('language')}
          />
        )}
        <ListRow
          icon="ribbon-outline"
          title={t('settings.hostel.plan')}
          value={t(`common.plans.${hostel.plan}`)}
        />
      </Group>
      {openSheet === 'name' && (
        <NameSheet
          title={t('settings.hostel.rename')}
          label={t('auth.signUp.hostelName')}
          initialName={hostel.name}
          onSave={(name) => updateHostel({ name }).then(setHostel)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'timeZone' && (
        <TimeZoneSheet timeZone={hostel.timeZone} onClose={closeSheet} />
      )}
      {openSheet === 'language' && (
        <DefaultLanguageSheet language={hostel.defaultLanguage} onClose={closeSheet} />
      )}
    </>
  );
}
