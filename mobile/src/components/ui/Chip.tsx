import { StyleSheet } from 'react-native';

import { radius, sizes, spacing, useColors } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { useControlFill } from './SurfaceContext';

type Props = {
  label: string;
  onPress: () => void;
  /** Leave undefined for a chip that performs an action instead of making a choice. */
  isSelected?: boolean;
  icon?: IconName;
  /** A large chip is 52 points high, for a housekeeper's screens. */
  size?: 'regular' | 'large';
};

export function Chip({ label, onPress, isSelected, icon, size = 'regular' }: Props) {
  const colors = useColors();
  const fill = useControlFill();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      onPress={() => onPress()}
      style={[
        styles.chip,
        styles[size],
        { backgroundColor: colors[isSelected ? 'primary' : fill] },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant={size === 'large' ? 'button' : 'label'} color={color} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  regular: { minHeight: sizes.chip },
  large: { minHeight: sizes.control, minWidth: sizes.control },
  label: { flexShrink: 1 },
});
