import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '../../theme';

type Props = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  onRefresh: () => Promise<unknown>;
};

/** The `refreshControl` of a list. It spins until `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...controlProps }: Props) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
