import { StyleSheet, View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../locales';
import { AppText, SegmentedControl } from './ui';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

type Props = { label: string; value: Language; onChange: (language: Language) => void };

/** A labelled choice of language inside a form. */
export function LanguageField({ label, value, onChange }: Props) {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <SegmentedControl options={OPTIONS} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
