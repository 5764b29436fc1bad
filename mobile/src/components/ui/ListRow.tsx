import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { joinFacts } from '../../domain/text';
import { sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type ListRowProps = Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> & {
  title: string;
  subtitle?: string;
  /** Truncates a subtitle that has no spaces to wrap at, such as an e-mail address. */
  subtitleLineCount?: number;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron that a tappable row has by default; `null` removes it. */
  trailing?: ReactNode;
  titleColor?: ColorName;
  disabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  value,
  icon,
  leading,
  trailing,
  titleColor,
  disabled = false,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor ?? 'primary'} />}
      {leading}
      <View style={styles.text}>
        <AppText color={titleColor}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="value" color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={joinFacts(title, subtitle, value)}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, (pressed || disabled) && styles.dimmed]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  dimmed: { opacity: 0.5 },
});
