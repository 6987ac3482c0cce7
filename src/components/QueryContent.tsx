import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RequestError } from '../api/requestError';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useDeviceState } from '../hooks/useRuntime';
import { GUTTER, spacing } from '../theme';
import { describeRequestError } from './describeRequestError';
import { Notice } from './Notice';
import { FullOutcome, type OutcomeProps } from './Outcome';
import { SkeletonGroup } from './Skeleton';

/** The part of a TanStack Query result that decides what is shown. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: RequestError | null;
  isRefetchError: boolean;
  refetch: () => Promise<unknown>;
}

interface EmptyState extends OutcomeProps {
  /** Adds a Refresh action, since an empty state has no list to pull. */
  isRefreshable?: boolean;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** `Skeleton` blocks shaped like the content. */
  skeleton: ReactNode;
  /** Returns the empty state when `data` has nothing to show. */
  getEmptyState?: (data: Data) => EmptyState | false;
  children: (data: Data) => ReactNode;
}

function OfflineBanner({ updatedAt }: { updatedAt: number }) {
  const { t } = useTranslation();
  const { formatTime, formatDate } = useDateFormatter();
  const text = t(isToday(updatedAt) ? 'common.offlineSinceTime' : 'common.offlineSinceDate', {
    time: formatTime(updatedAt),
    date: formatDate(updatedAt),
  });
  return (
    <View style={styles.banner}>
      <Notice tone="warning" icon="cloud-offline" text={text} />
    </View>
  );
}

function EmptyOutcome(props: EmptyState & Pick<QueryState<unknown>, 'refetch'>) {
  const { isRefreshable, refetch, ...outcome } = props;
  const { t } = useTranslation();
  const { refreshing, onRefresh } = usePullToRefresh(refetch);
  const refreshAction = {
    label: t('common.refresh'),
    icon: 'refresh',
    variant: 'secondary',
    isBusy: refreshing,
    onPress: onRefresh,
  } as const;
  return <FullOutcome {...outcome} action={isRefreshable ? refreshAction : outcome.action} />;
}

/** Renders the loading, error, empty and stale states of a server read, and fills its parent. */
export function QueryContent<Data>(props: QueryContentProps<Data>) {
  const { query, skeleton, getEmptyState, children } = props;
  const { t } = useTranslation();
  const isOnline = useDeviceState(state => state.isOnline);

  if (query.data === undefined) {
    if (!query.error) {
      return <SkeletonGroup>{skeleton}</SkeletonGroup>;
    }
    const onPress = () => void query.refetch();
    return (
      <FullOutcome
        {...describeRequestError(query.error, t)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress }}
      />
    );
  }
  const emptyState = getEmptyState?.(query.data);
  return (
    <View style={styles.content}>
      {(!isOnline || query.isRefetchError) && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
      {emptyState ? <EmptyOutcome {...emptyState} refetch={query.refetch} /> : children(query.data)}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  banner: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
});
