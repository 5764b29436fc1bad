import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, SearchField } from '../../components/ui';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';

type Props = { query: string; onChangeQuery: (query: string) => void; onClose: () => void };

export function SearchHeader({ query, onChangeQuery, onClose }: Props) {
  const { t } = useTranslation();
  useBackHandler(onClose, useIsFocused());

  return (
    <View style={styles.header}>
      <View style={styles.field}>
        <SearchField
          autoFocus={query === ''}
          value={query}
          placeholder={t('today.searchPlaceholder')}
          onChangeText={onChangeQuery}
        />
      </View>
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: spacing.md, paddingVertical: spacing.sm },
  field: { flex: 1 },
});
