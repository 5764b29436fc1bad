import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useBottomSpace, useFloatingBarOffset } from '../../hooks/useBottomSpace';
import { useTranslation } from '../../locales';
import { UNDO_WINDOW_MS, undoCleaning, useUndoStore, type Cleaning } from '../../stores/undoStore';
import { createStyles, sizes, spacing } from '../../theme';
import { AppText, FloatingBar, PressableScale } from '../ui';

const BAR_HEIGHT = sizes.control + spacing.xxs;
const TICK_INTERVAL_MS = 250;
/** The bar can appear under the finger, so the second half of a double tap must not undo. */
const DOUBLE_TAP_MS = 400;

/** Returns the bottom padding that lets the end of a list scroll clear of the undo bar. */
export function useUndoBarSpace(): number {
  return useBottomSpace() + BAR_HEIGHT + spacing.sm;
}

/** Offers to undo the newest cleaning while its undo window is open. */
export function UndoBar() {
  const cleaning = useUndoStore((state) => state.cleanings.at(-1));
  return cleaning && <CleaningBar key={cleaning.expiresAt} cleaning={cleaning} />;
}

function useRemainingMs(endTime: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return endTime - now;
}

function CleaningBar({ cleaning: { bedIds, description, expiresAt } }: { cleaning: Cleaning }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useFloatingBarOffset();
  const remainingMs = useRemainingMs(expiresAt);

  useEffect(() => AccessibilityInfo.announceForAccessibility(description), [description]);

  if (remainingMs <= 0) return null;
  return (
    <FloatingBar bottom={bottom} style={styles.bar}>
      <View style={styles.description}>
        <AppText variant="value" color="onInverseSurface" numberOfLines={2}>
          {description}
        </AppText>
      </View>
      <PressableScale
        aria-label={t('myRooms.undo.action')}
        disabled={UNDO_WINDOW_MS - remainingMs < DOUBLE_TAP_MS}
        onPress={() => undoCleaning(bedIds)}
        style={styles.button}
      >
        <AppText variant="button" color="inversePrimary" style={styles.countdown}>
          {`${t('myRooms.undo.action')} (${Math.ceil(remainingMs / 1000)})`}
        </AppText>
      </PressableScale>
    </FloatingBar>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', minHeight: BAR_HEIGHT, backgroundColor: colors.inverseSurface },
  description: { flex: 1, justifyContent: 'center', paddingLeft: spacing.lg },
  button: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  countdown: { fontVariant: ['tabular-nums'] },
}));
