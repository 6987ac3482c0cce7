import { useCallback, useEffect, useState } from 'react';
import type { RequestError } from '../api/requestError';
import { isRecentlyActive, refreshReview } from '../reports/reportReview';
import type { Report } from '../stores/reportRecord';
import { useIsScreenActive } from './useIsScreenActive';
import { useDeviceState, useRuntime } from './useRuntime';

const POLL_INTERVAL_MS = 30_000;

/** Refreshes a sent report when its screen becomes active, and polls while it can still change. */
export function useReviewRefresh(report: Report) {
  const { localId } = report;
  const runtime = useRuntime();
  const isScreenActive = useIsScreenActive();
  const isOnline = useDeviceState(state => state.isOnline);
  const isPolled = isOnline && isRecentlyActive(report);
  const [error, setError] = useState<RequestError | null>(null);

  const refresh = useCallback(
    () => refreshReview(runtime, localId).then(() => setError(null), setError),
    [runtime, localId],
  );

  useEffect(() => {
    if (isScreenActive) {
      void refresh();
    }
  }, [refresh, isScreenActive, isOnline]);

  useEffect(() => {
    if (isScreenActive && isPolled) {
      const intervalId = setInterval(() => void refresh(), POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [refresh, isScreenActive, isPolled]);

  return { refresh, error };
}
