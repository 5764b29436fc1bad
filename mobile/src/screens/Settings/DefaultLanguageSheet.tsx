import { useState } from 'react';

import { updateHostel } from '../../api/account';
import { LanguageField } from '../../components/LanguageField';
import { ConfirmSheet } from '../../components/ui';
import { useTranslation, type Language } from '../../locales';
import { setHostel } from '../../stores/setHostel';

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
      <LanguageField
        label={t('settings.language')}
        value={defaultLanguage}
        onChange={setDefaultLanguage}
      />
    </ConfirmSheet>
  );
}
