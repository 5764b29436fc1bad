import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText, Icon, PressableScale, type IconName } from '../../components/ui';
import type { RoomView } from '../../domain/boardView';
import { getProgressStatus, type ProgressStatus } from '../../domain/progress';
import { joinFacts } from '../../domain/text';
import { useTranslation } from '../../locales';
import { radius, spacing, useColors, type ColorName } from '../../theme';

const OUTLINE_WIDTH = 1.5;

interface Appearance {
  icon: IconName;
  foreground: ColorName;
  /** Null draws only an outline. */
  background: ColorName | null;
}

const APPEARANCES: Record<ProgressStatus, Appearance> = {
  notStarted: {
    icon: 'ellipse-outline',
    foreground: 'textSecondary',
    background: 'tileNotStarted',
  },
  inProgress: { icon: 'sync', foreground: 'warning', background: 'tileInProgress' },
  done: { icon: 'checkmark-circle', foreground: 'success', background: 'tileDone' },
  nothingToClean: { icon: 'remove', foreground: 'textSecondary', background: null },
};

type Props = {
  room: RoomView;
  /** The room's maintenance tickets that are not fixed. */
  ticketCount: number;
  width: number;
  height: number;
  hasLargeText: boolean;
  onPress: (roomId: string) => void;
};

export const RoomTile = memo(function RoomTile({
  room,
  ticketCount,
  width,
  height,
  hasLargeText,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { cleanCount, totalCount } = room.progress;
  const status = getProgressStatus(room.progress);
  const { icon, foreground, background } = APPEARANCES[status];
  const iconSize = hasLargeText ? 20 : 14;
  const label = [
    room.name,
    t(`liveBoard.statuses.${status}`),
    totalCount > 0 && t('common.room.progress', { clean: cleanCount, total: totalCount }),
    ticketCount > 0 && t('liveBoard.ticketCount', { count: ticketCount }),
  ];

  return (
    <PressableScale
      aria-label={joinFacts(...label)}
      onPress={() => onPress(room.id)}
      style={{ width, height }}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Rect
          x={OUTLINE_WIDTH / 2}
          y={OUTLINE_WIDTH / 2}
          width={width - OUTLINE_WIDTH}
          height={height - OUTLINE_WIDTH}
          rx={hasLargeText ? radius.card : radius.field}
          fill={background ? colors[background] : 'none'}
          stroke={colors[background ?? 'border']}
          strokeWidth={OUTLINE_WIDTH}
        />
      </Svg>
      <View style={[styles.content, hasLargeText && styles.largeContent]}>
        <AppText
          variant={hasLargeText ? 'title' : 'bedLabel'}
          numberOfLines={1}
          // Names often differ only in their last characters.
          ellipsizeMode="middle"
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {room.name}
        </AppText>
        <View style={styles.status}>
          <Icon name={icon} size={iconSize} color={foreground} />
          <AppText
            variant={hasLargeText && totalCount > 0 ? 'heading' : 'label'}
            color={foreground}
            numberOfLines={1}
            style={styles.fraction}
          >
            {totalCount > 0
              ? `${cleanCount}/${totalCount}`
              : hasLargeText && t('common.room.nothingToClean')}
          </AppText>
        </View>
      </View>
      {ticketCount > 0 && (
        <View style={[styles.ticketMark, { backgroundColor: colors.danger }]}>
          <Icon name="construct" size={hasLargeText ? 18 : 11} color="onPrimary" />
        </View>
      )}
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingRight: spacing.xxs,
  },
  largeContent: { padding: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, minHeight: spacing.lg },
  fraction: { flex: 1 },
  ticketMark: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.pill,
  },
});
