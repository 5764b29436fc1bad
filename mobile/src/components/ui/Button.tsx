import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useColors, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { useControlFill } from './SurfaceContext';

type Variant = 'filled' | 'soft' | 'danger' | 'dangerSoft' | 'plain';

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  /** A small button is 44 points high, for use inside a row or a card. */
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, when several buttons share the same text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const CONTENT_COLORS: Record<Variant, ColorName> = {
  filled: 'onPrimary',
  soft: 'primary',
  danger: 'onPrimary',
  dangerSoft: 'danger',
  plain: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const colors = useColors();
  const backgroundColor = {
    filled: colors.primary,
    soft: colors[useControlFill()],
    danger: colors.danger,
    dangerSoft: colors.dangerSoft,
    plain: 'transparent',
  }[variant];
  const color = CONTENT_COLORS[variant];

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor }, disabled && styles.disabled, style]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={color} />}
        <AppText variant="button" color={color} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
      {isLoading && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
  },
  regular: { minHeight: sizes.control },
  small: { minHeight: sizes.touchTarget },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  hidden: { opacity: 0 },
});
