import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes } from '../../theme';

/** The root of every screen: the background, clear of the status bar and display cutouts. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top + sizes.statusStrip, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
