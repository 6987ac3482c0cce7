import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { Report } from '../stores/reportRecord';
import type { ReportsState, ReportsStore } from '../stores/reportsStore';
import { useRuntime } from './useRuntime';

const skipSubscription = () => () => undefined;

export function useReportsStore(): ReportsStore {
  return useRuntime().reportsStore;
}

/**
 * Subscribes only while the calling screen is focused, so that typing in a form does not render the
 * screens under it. `select` must return a stable value.
 */
export function useReports<Value>(select: (state: ReportsState) => Value): Value {
  const store = useReportsStore();
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

export function useReport(localId: string): Report | undefined {
  return useReports(state => state.reports[localId]);
}
