import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { describeRequestError } from '../../components/describeRequestError';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useOverlay } from '../../hooks/useRuntime';
import { useUnits } from '../../hooks/useUnits';
import { useTheme } from '../../theme';

export function LastSyncRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRecentTime } = useDateFormatter();
  const queryClient = useQueryClient();
  const showToast = useOverlay(overlay => overlay.showToast);
  const units = useUnits();
  // Also re-renders this row when a fetch ends, which is when `syncedAt` changes.
  const isSyncing = useIsFetching() > 0;
  const queries = queryClient.getQueryCache().getAll();
  const syncedAt = Math.max(0, ...queries.map(query => query.state.dataUpdatedAt));
  const subtitle = syncedAt > 0 ? formatRecentTime(syncedAt) : t('settings.neverSynced');

  async function syncContent() {
    // One resource stands for the rest: the server may rightly leave another one empty.
    const [{ error }] = await Promise.all([
      units.refetch(),
      queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    ]);
    showToast(
      error
        ? { text: describeRequestError(error, t).title, isError: true }
        : { text: t('settings.synced') },
    );
  }

  return (
    <ListRow
      icon="sync"
      tone="success"
      title={t('settings.lastSync')}
      subtitle={subtitle}
      label={`${t('settings.lastSync')}, ${subtitle}, ${t('settings.syncNow')}`}
      trailing={
        isSyncing ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="refresh" size={20} color="primary" />
        )
      }
      onPress={() => void syncContent()}
    />
  );
}
