import { useState } from 'react';

import { updateHostel } from '../../api/account';
import { ChoiceRow, ConfirmSheet, Group } from '../../components/ui';
import { LANGUAGE_NAMES, LANGUAGES, useTranslation, type Language } from '../../locales';
import { setHostel } from '../../stores/sessionStore';

type Props = { language: Language; onClose: () => void };

export function DefaultLanguageSheet({ language, onClose }: Props) {
  const { t } = useTranslation();
  const [defaultLanguage, setDefaultLanguage] = useState(language);

  return (
    <ConfirmSheet
      variant="filled"
      title={t('settings.hostel.defaultLanguage')}
      message={t('settings.hostel.defaultLanguageHint')}
      confirmLabel={t('common.save')}
      onConfirm={() => updateHostel({ defaultLanguage }).then(setHostel)}
      onClose={onClose}
    >
      <Group>
        {LANGUAGES.map((option) => (
          <ChoiceRow
            key={option}
            title={LANGUAGE_NAMES[option]}
            isChecked={option === defaultLanguage}
            onPress={() => setDefaultLanguage(option)}
          />
        ))}
      </Group>
    </ConfirmSheet>
  );
}
