import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** A count on an icon. The control around it includes the count in its accessibility label. */
export function Badge({ count }: { count: number }) {
  const styles = useStyles();
  if (count <= 0) return null;

  return (
    <View style={styles.badge} aria-hidden>
      <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  count: { fontWeight: '700' },
}));
