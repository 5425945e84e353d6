import { useState } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import { useIsOnline } from './useIsOnline';

/** Returns the props of a RefreshControl. A background refetch shows no spinner. */
export function usePullToRefresh(refetch) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefetching, setIsRefetching] = useState(false);

  async function handleRefresh() {
    setIsRefetching(true);
    await refetch();
    setIsRefetching(false);
  }

  return {
    // An offline refetch stays pending until the connection returns.
    refreshing: isRefetching && isOnline,
    onRefresh: handleRefresh,
    tintColor: colors.muted,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
