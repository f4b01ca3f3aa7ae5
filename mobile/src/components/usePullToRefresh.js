import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../theme';

/** The spinner shows for a pull only, never for a refetch in the background. */
export const usePullToRefresh = (onRefresh) => {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  };
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.sheet}
      />
    )
  );
};
