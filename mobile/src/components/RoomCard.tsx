import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { joinFacts } from '../domain/text';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTranslation } from '../locales';
import { sizes, spacing, TOUCH_SLOP } from '../theme';
import { AppText, Card, CheckMark, Icon, ProgressBar } from './ui';

type Props = PropsWithChildren<{
  name: string;
  cleanCount: number;
  /** The number of beds that need cleaning, including those already clean. */
  totalCount: number;
  /**
   * `full` has a progress bar and `children` (a BedGrid) below the header. `compact` has `children`
   * (one compact BedTile) beside the name. `collapsed` is the header alone, without the fraction.
   */
  layout?: 'full' | 'compact' | 'collapsed';
  /** Beside the fraction, or below the name in a compact card: an assignee or "Done at 10:12". */
  trailing?: ReactNode;
  /** The text of `trailing` for screen readers, which read the header as one element. */
  trailingLabel?: string;
  /** Between the header and the beds, such as the instructions. */
  marker?: ReactNode;
  footer?: ReactNode;
  /** Set to true or false in selection mode, where the header is a checkbox. */
  isSelected?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  testID?: string;
}>;

/** A room and its progress. The card turns green when every bed that needs cleaning is clean. */
export function RoomCard({
  layout = 'full',
  marker,
  footer,
  testID,
  children,
  ...headerProps
}: Props) {
  const { cleanCount, totalCount } = headerProps;
  const isLargeText = useIsLargeText();
  const isDone = totalCount > 0 && cleanCount >= totalCount;
  const hasBody = layout === 'full' || Boolean(marker) || Boolean(footer);

  return (
    <Card
      color={isDone ? 'successSoft' : 'surface'}
      style={[styles.card, hasBody && styles.cardWithBody]}
      testID={testID}
    >
      <View>
        <View style={!isLargeText && styles.headerRow}>
          <RoomHeader {...headerProps} layout={layout} isDone={isDone} />
          {layout === 'compact' && <View style={styles.compactBed}>{children}</View>}
        </View>
        {layout === 'full' && totalCount > 0 && (
          <ProgressBar value={cleanCount} total={totalCount} />
        )}
      </View>
      {marker}
      {layout === 'full' && children}
      {footer}
    </Card>
  );
}

type HeaderProps = Omit<Props, 'marker' | 'footer' | 'testID' | 'children'> & { isDone: boolean };

function RoomHeader({
  name,
  cleanCount,
  totalCount,
  layout,
  trailing,
  trailingLabel,
  isSelected,
  isDone,
  hasChevron,
  onPress,
  onLongPress,
}: HeaderProps) {
  const { t } = useTranslation();
  const isSelectable = isSelected !== undefined;
  const progressText =
    totalCount > 0
      ? t('common.room.progress', { clean: cleanCount, total: totalCount })
      : t('common.room.nothingToClean');
  const pressableRole = isSelectable ? 'checkbox' : 'button';
  const chevron = hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />;

  return (
    <Pressable
      role={onPress ? pressableRole : 'heading'}
      aria-label={joinFacts(name, progressText, trailingLabel)}
      aria-checked={isSelected}
      hitSlop={TOUCH_SLOP}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.header, pressed && onPress && styles.pressed]}
    >
      {isSelectable && <CheckMark isChecked={isSelected} />}
      {isDone && !isSelectable && <Icon name="checkmark-circle" size={24} color="success" />}
      {layout === 'compact' ? (
        <View style={styles.compactText}>
          <View style={styles.compactName}>
            <AppText variant="heading" style={styles.shrink}>
              {name}
            </AppText>
            {chevron}
          </View>
          {trailing}
        </View>
      ) : (
        <>
          <AppText variant="heading" style={styles.name}>
            {name}
          </AppText>
          {trailing && <View style={styles.trailing}>{trailing}</View>}
          {layout === 'full' && totalCount > 0 && (
            <AppText variant="heading" color={isDone ? 'success' : 'text'}>
              {`${cleanCount}/${totalCount}`}
            </AppText>
          )}
          {layout === 'full' && totalCount === 0 && (
            <AppText
              variant="secondary"
              color="textSecondary"
              align="right"
              style={styles.trailing}
            >
              {progressText}
            </AppText>
          )}
          {chevron}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  cardWithBody: { paddingBottom: spacing.md },
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  header: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control - spacing.xxs,
    paddingVertical: spacing.xxs,
  },
  pressed: { opacity: 0.5 },
  name: { flex: 1, minWidth: '25%' },
  trailing: { flexShrink: 1, maxWidth: '45%' },
  compactText: { flex: 1, alignItems: 'flex-start', gap: 2 },
  compactName: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  compactBed: { paddingVertical: spacing.xs, marginRight: -spacing.xxs },
  shrink: { flexShrink: 1 },
});
