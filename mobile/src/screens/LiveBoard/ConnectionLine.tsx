import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/ui';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';
import { useConnectionStore } from '../../stores/connectionStore';
import { spacing } from '../../theme';

/** Stays above the grid while it may be out of date, since nobody watches a wall display for toasts. */
export function ConnectionLine() {
  const { t, formatDay } = useTranslation();
  const { view, isStale, isEarlierDay } = useBoard();
  const isOnline = useConnectionStore((state) => state.isOnline);

  if (!view || (isOnline && !isStale && !isEarlierDay)) return null;
  const message = isEarlierDay
    ? t('liveBoard.earlierDay', { day: formatDay(view.date) })
    : t('liveBoard.connectionLost');

  return (
    <View style={styles.line}>
      <Notice
        tone="danger"
        icon="cloud-offline-outline"
        message={message}
        action={{ label: t('common.retry'), onPress: refreshBoard }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
