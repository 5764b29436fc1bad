import { StyleSheet, View } from 'react-native';

import { radius, sizes, TOUCH_SLOP, useColors, type ColorName } from '../../theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { useControlFill } from './SurfaceContext';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'soft' | 'filled' | 'plain';
  /** Regular is 44 points, large is 52. */
  size?: 'regular' | 'large';
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  size = 'regular',
  color = variant === 'filled' ? 'onPrimary' : 'text',
  badgeCount = 0,
  disabled = false,
}: Props) {
  const colors = useColors();
  const backgroundColor = {
    soft: colors[useControlFill()],
    filled: colors.primary,
    plain: 'transparent',
  }[variant];

  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      hitSlop={size === 'regular' ? TOUCH_SLOP : 0}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor }, disabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  regular: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: sizes.control, height: sizes.control },
  badge: { position: 'absolute', top: -2, right: -2 },
  disabled: { opacity: 0.35 },
});
