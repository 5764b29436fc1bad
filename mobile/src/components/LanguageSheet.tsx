import { LANGUAGE_NAMES, LANGUAGES, useTranslation, type Language } from '../locales';
import { ChoiceRow, Group, Sheet } from './ui';

type Props = {
  value: Language | null;
  /** Adds a first choice, whose value is null, that follows the hostel's language. */
  hostelLanguage?: Language;
  onChange: (language: Language | null) => void;
  onClose: () => void;
};

/** Chooses the language of the app. A tap applies it and closes the sheet. */
export function LanguageSheet({ value, hostelLanguage, onChange, onClose }: Props) {
  const { t } = useTranslation();

  function selectLanguage(language: Language | null) {
    onChange(language);
    onClose();
  }

  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <Group>
        {hostelLanguage && (
          <ChoiceRow
            title={t('settings.followHostel')}
            subtitle={LANGUAGE_NAMES[hostelLanguage]}
            isChecked={value === null}
            onPress={() => selectLanguage(null)}
          />
        )}
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isChecked={language === value}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
