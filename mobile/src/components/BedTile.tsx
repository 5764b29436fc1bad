import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo } from 'react';
import { View } from 'react-native';

import { preventHyphenBreak } from '../domain/text';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTranslation } from '../locales';
import { createStyles, radius, sizes, spacing, tones } from '../theme';
import { getBedAccessibilityLabel, getBedAppearance, type BedStatus } from './bedAppearance';
import { BED_HEAD_LENGTH, BedLinen } from './BedLinen';
import { AppText, Icon, PressableScale } from './ui';

type Props = {
  bed: Omit<BedStatus, 'caption'> & { id: string };
  /** Replaces the name of the state. */
  caption?: string;
  /** Set to true or false in selection mode, where the tile is a checkbox. */
  isSelected?: boolean;
  /** A bed lying sideways, for the row of a one-bed room. */
  isCompact?: boolean;
  accessibilityHint?: string;
  /** Without `onPress`, the tile is a picture. */
  onPress?: (id: string) => void;
  onLongPress?: (id: string) => void;
};

export const BedTile = memo(function BedTile({
  bed,
  caption: customCaption,
  isSelected,
  isCompact = false,
  accessibilityHint,
  onPress,
  onLongPress,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const status = { ...bed, caption: customCaption };
  const { shape, tone, icon, caption } = getBedAppearance(t, status);
  const color = tones[tone].foreground;
  const iconElement = icon && <Icon name={icon} size={14} color={color} />;

  const tileProps = {
    'aria-label': getBedAccessibilityLabel(t, status),
    style: isCompact ? [styles.compactTile, isLargeText && styles.wideTile] : styles.tile,
  };
  const content = (
    <>
      <BedLinen shape={shape} tone={tone} isHorizontal={isCompact} />
      {isCompact ? (
        iconElement
      ) : (
        <View style={styles.labelRow}>
          {iconElement}
          <AppText
            variant="bedLabel"
            color={shape === 'occupied' ? 'textSecondary' : 'text'}
            align="center"
            style={styles.text}
          >
            {bed.label}
          </AppText>
        </View>
      )}
      <AppText
        variant="caption"
        color={color}
        align={isCompact ? undefined : 'center'}
        style={styles.text}
      >
        {preventHyphenBreak(caption)}
      </AppText>
      {isSelected && <SelectionRing />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="img" {...tileProps}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      {...tileProps}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityHint={accessibilityHint}
      accessibilityActions={
        onLongPress && [{ name: 'longpress', label: t('common.bed.moreOptions') }]
      }
      onAccessibilityAction={() => onLongPress?.(bed.id)}
      onPress={() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        onPress(bed.id);
      }}
      onLongPress={
        onLongPress &&
        (() => {
          void impactAsync(ImpactFeedbackStyle.Medium);
          onLongPress(bed.id);
        })
      }
    >
      {content}
    </PressableScale>
  );
});

function SelectionRing() {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <View style={styles.ringCheck}>
        <Icon name="checkmark" size={14} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.bedTile,
    paddingTop: BED_HEAD_LENGTH + spacing.sm,
    paddingBottom: 6,
    paddingHorizontal: 2,
  },
  compactTile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    width: 136,
    minHeight: sizes.control,
    paddingLeft: BED_HEAD_LENGTH + spacing.lg,
    paddingRight: spacing.xxs,
  },
  wideTile: { width: '100%' },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  text: { flexShrink: 1 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.tile,
    borderWidth: 2.5,
    borderColor: colors.primary,
  },
  ringCheck: {
    position: 'absolute',
    top: -6,
    right: -6,
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
