import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  countWaitingChanges,
  isQueued,
  needsAttention,
  type PendingWrite,
} from '../../domain/pendingWrite';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePendingWrites } from '../../hooks/useWrites';
import { useTranslation } from '../../locales';
import { useConnectionStore } from '../../stores/connectionStore';
import { useWriteQueueStore } from '../../stores/writeQueueStore';
import { createStyles, radius, sizes, spacing, type ColorName } from '../../theme';
import { AppText, Icon, PressableScale, type IconName } from '../ui';
import { NotSavedSheet } from './NotSavedSheet';

/** A pill fills the status strip and half of the header's top padding. */
const PILL_HEIGHT = sizes.statusStrip + spacing.sm / 2;
const HIT_SLOP = (sizes.control - PILL_HEIGHT) / 2;

function PillContent({ icon, label, color }: { icon: IconName; label: string; color: ColorName }) {
  const styles = useStyles();
  return (
    <>
      <Icon name={icon} size={14} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );
}

function ConnectionPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isDelayed = useWriteQueueStore((state) => state.isDelayed);
  const count = countWaitingChanges(usePendingWrites().filter(isQueued));
  useAnnouncement(isOnline ? null : t('sync.pill.offline'));

  if (isOnline && !isDelayed) return null;
  const offlineKey = count > 0 ? 'sync.pill.offlineWithCount' : 'sync.pill.offline';
  return (
    <View role="status" style={[styles.pill, styles.connectionPill]}>
      <PillContent
        icon={isOnline ? 'cloud-upload' : 'cloud-offline'}
        label={t(isOnline ? 'sync.pill.sending' : offlineKey, { count })}
        color="onInverseSurface"
      />
    </View>
  );
}

/** Closes its sheet by unmounting when the last write is dealt with. */
function NotSavedPill({ writes }: { writes: PendingWrite[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('sync.pill.notSaved', { count: writes.length });

  return (
    <>
      <PressableScale
        aria-label={label}
        hitSlop={HIT_SLOP}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.pill, styles.notSavedPill]}
      >
        <PillContent icon="alert-circle" label={label} color="onPrimary" />
        <Icon name="chevron-forward" size={12} color="onPrimary" />
      </PressableScale>
      {isSheetOpen && <NotSavedSheet writes={writes} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The pills above the header of every signed-in screen, while work is waiting or was not saved. */
export function SyncStatus() {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const unsavedWrites = usePendingWrites().filter(needsAttention);

  return (
    <View style={[styles.strip, { top: top - HIT_SLOP, left, right }]}>
      {unsavedWrites.length > 0 && <NotSavedPill writes={unsavedWrites} />}
      <ConnectionPill />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    position: 'absolute',
    flexDirection: 'row',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    // Android ignores a hit slop outside the parent.
    paddingVertical: HIT_SLOP,
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    height: PILL_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  connectionPill: { flexShrink: 1, backgroundColor: colors.inverseSurface, pointerEvents: 'none' },
  notSavedPill: { backgroundColor: colors.danger },
  label: { flexShrink: 1, fontWeight: '600' },
}));
