import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { FullOutcome } from '../../components/Outcome';
import { Screen } from '../../components/Screen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useReports } from '../../hooks/useReports';
import { useOverlay, useRuntime } from '../../hooks/useRuntime';
import type { StackScreenProps } from '../../navigation/types';
import { refreshActiveReviews } from '../../reports/reportReview';
import type { Report } from '../../stores/reportRecord';
import { GUTTER, spacing } from '../../theme';
import { ReportCard } from './ReportCard';

function ListNotices({ reports }: { reports: Report[] }) {
  const { t } = useTranslation();
  const hasUnreadableReports = useReports(state => state.hasUnreadableReports);
  const queuedReports = reports.filter(report => report.status === 'queued');
  const hasQueuedReport = queuedReports.length > 0;
  const queuedKey = queuedReports.some(report => report.wasAttempted)
    ? 'reports.queuedUnconfirmedNotice'
    : 'reports.queuedNotice';
  return (
    (hasUnreadableReports || hasQueuedReport) && (
      <View style={styles.notices}>
        {hasUnreadableReports && (
          <Notice tone="warning" icon="warning" text={t('reports.unreadable')} />
        )}
        {hasQueuedReport && <Notice tone="warning" icon="cloud-offline" text={t(queuedKey)} />}
      </View>
    )
  );
}

export function MyReportsScreen({ navigation }: StackScreenProps<'MyReports'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useOverlay(overlay => overlay.showToast);
  const reports = Object.values(useReports(state => state.reports)).sort(
    (first, second) => second.editedAt - first.editedAt,
  );
  const pullToRefresh = usePullToRefresh(async () => {
    if (!(await refreshActiveReviews(runtime))) {
      showToast({ text: t('reports.refreshFailed'), isError: true });
    }
  });

  return (
    <Screen title={t('reports.myReports')}>
      {reports.length === 0 ? (
        <FullOutcome
          icon="file-tray"
          title={t('reports.emptyTitle')}
          explanation={t('reports.emptyHint')}
          action={{
            label: t('reports.chooseService'),
            variant: 'secondary',
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        >
          <ListNotices reports={reports} />
        </FullOutcome>
      ) : (
        <FlashList
          data={reports}
          keyExtractor={report => report.localId}
          renderItem={({ item }) => <ReportCard report={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<ListNotices reports={reports} />}
          refreshControl={<RefreshControl {...pullToRefresh} />}
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  notices: { gap: spacing.sm, marginBottom: spacing.md },
});
