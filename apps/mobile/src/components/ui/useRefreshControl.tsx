import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../../theme/theme';

/** A pull-to-refresh control that spins for the user's own pull, not for background refetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    // An offline refetch stays pending until the connection returns.
    setIsRefreshing(onlineManager.isOnline());
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
