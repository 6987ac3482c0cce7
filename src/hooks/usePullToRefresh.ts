import { useState } from 'react';

/** Returns `RefreshControl` props whose spinner shows for a pull only, not for background refetches. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
