import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useIsOnline } from './useIsOnline';
import { useTheme } from './useTheme';

/** Returns the props of a `RefreshControl` that spins for the user's own pull, never for a background refetch. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined): RefreshControlProps {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefetch() {
    setIsRefreshing(true);
    try {
      await refetch?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    // Offline, a refetch pauses and its promise stays pending.
    refreshing: isRefreshing && isOnline,
    onRefresh: runRefetch,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.card,
  };
}
