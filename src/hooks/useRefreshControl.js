import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../styles/tokens';

/** Returns a scroll view's `refreshControl`, which spins only for a pull, not for every refetch. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceOverlay}
    />
  );
}
