import { StyleSheet, Switch, View } from 'react-native';

import { lightColors, useColors } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'disabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A row that toggles as a whole, so that the target is larger than the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: Props) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={lightColors.surface}
            trackColor={{ false: colors.border, true: colors.primary }}
            ios_backgroundColor={colors.border}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
