import { useState } from 'react';
import { View } from 'react-native';

import {
  countWaitingChanges,
  isQueued,
  needsAttention,
  type PendingWrite,
} from '../../domain/pendingWrite';
import { useFloatingBarOffset } from '../../hooks/useBottomSpace';
import { useFloatingBarTop } from '../../hooks/useFloatingBarTop';
import { usePendingWrites } from '../../hooks/useWrites';
import { useTranslation } from '../../locales';
import { useConnectionStore } from '../../stores/connectionStore';
import { useWriteQueueStore } from '../../stores/writeQueueStore';
import { createStyles, floatingShadow, radius, sizes, spacing } from '../../theme';
import { AppText, Icon, PressableScale } from '../ui';
import { hideToast } from '../ui/showToast';
import { NotSavedSheet } from './NotSavedSheet';

/** Lets touches through, since it floats over the beds. */
function ConnectionPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isDelayed = useWriteQueueStore((state) => state.isDelayed);
  const count = countWaitingChanges(usePendingWrites().filter(isQueued));

  if (isOnline && !isDelayed) return null;
  const offlineKey = count > 0 ? 'sync.pill.offlineWithCount' : 'sync.pill.offline';
  return (
    <View role="status" aria-live="polite" style={[styles.pill, styles.connectionPill]}>
      <Icon name={isOnline ? 'cloud-upload' : 'cloud-offline'} size={16} color="onInverseSurface" />
      <AppText variant="label" color="onInverseSurface" style={styles.label}>
        {t(isOnline ? 'sync.pill.sending' : offlineKey, { count })}
      </AppText>
    </View>
  );
}

/** Closes its sheet by unmounting when the last write is dealt with. */
function NotSavedPill({ writes }: { writes: PendingWrite[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('sync.pill.notSaved', { count: writes.length });

  function openSheet() {
    // The toast about the same write would cover the sheet's title.
    hideToast();
    setIsSheetOpen(true);
  }

  return (
    <>
      <PressableScale
        aria-label={label}
        hitSlop={spacing.xs}
        onPress={openSheet}
        style={[styles.pill, styles.notSavedPill]}
      >
        <Icon name="alert-circle" size={16} color="onPrimary" />
        <AppText variant="label" color="onPrimary" style={styles.label}>
          {label}
        </AppText>
        <Icon name="chevron-forward" size={14} color="onPrimary" />
      </PressableScale>
      {isSheetOpen && <NotSavedSheet writes={writes} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The pills that float over every signed-in screen while work is waiting or was not saved. */
export function SyncStatus() {
  const styles = useStyles();
  const bottom = Math.max(useFloatingBarOffset(), useFloatingBarTop() + spacing.xs);
  const unsavedWrites = usePendingWrites().filter(needsAttention);

  return (
    <View style={[styles.layer, { bottom }]}>
      {unsavedWrites.length > 0 && <NotSavedPill writes={unsavedWrites} />}
      <ConnectionPill />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    boxShadow: floatingShadow,
  },
  connectionPill: { backgroundColor: colors.inverseSurface, pointerEvents: 'none' },
  notSavedPill: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
}));
