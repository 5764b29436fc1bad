import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/ui';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';

type Props = PropsWithChildren<{
  unit: 'day' | 'month';
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}>;

/** The name of a day or a month, between buttons to the previous and the next one. */
export function Stepper({ unit, hasNext, onStep, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t(`history.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <View style={styles.label}>{children}</View>
      <IconButton
        icon="chevron-forward"
        label={t(`history.next.${unit}`)}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
