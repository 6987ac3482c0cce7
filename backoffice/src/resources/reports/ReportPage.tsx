import { Alert, Button, Stack } from '@mui/material';
import { Form, useParams, useRequireAccess } from 'react-admin';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Columns, PageHeader } from '../../components/Page';
import { ErrorState, LoadingState } from '../../components/states';
import { t } from '../../i18n';
import { describeKind, StatusBadges } from './describeReport';
import { ReportContact, ReportContent, ReportTimes } from './ReportDetails';
import { ReportHandling } from './ReportHandling';
import { MessageThread, NoteThread } from './threads';
import { useReport } from './useReport';

const EMPTY_DRAFTS = { messages: '', notes: '' };

export function ReportPage() {
  const { id: reference = '' } = useParams<{ id: string }>();
  const { isPending } = useRequireAccess({ resource: 'reports', action: 'show' });
  return isPending ? <LoadingState /> : <ReportView key={reference} reference={reference} />;
}

function ReportView({ reference }: { reference: string }) {
  const { data: report, error, isFetching, refetch } = useReport(reference);
  if (!report) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <Form warnWhenUnsavedChanges defaultValues={EMPTY_DRAFTS}>
      <PageHeader
        isDetail
        title={report.reference}
        subtitle={
          <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'center', gap: 1 }}>
            {describeKind(report)}
            <StatusBadges report={report} />
            {report.inbox === 'internal_affairs' && (
              <Badge tone="violet" label={t('reports.confidential')} />
            )}
          </Stack>
        }
        actions={
          <>
            <Button
              startIcon={<Icon name="refresh" />}
              loading={isFetching}
              onClick={() => void refetch()}
            >
              {t('action.refresh')}
            </Button>
            <Button
              variant="outlined"
              startIcon={<Icon name="print-outline" />}
              onClick={() => print()}
            >
              {t('action.print')}
            </Button>
          </>
        }
      />
      {error && (
        <Alert severity="error" sx={{ mb: 2 }}>
          {error.message}
        </Alert>
      )}
      <Columns
        aside={
          <>
            <ReportHandling report={report} />
            <ReportContact report={report} />
            <ReportTimes report={report} />
          </>
        }
      >
        <ReportContent report={report} />
        <MessageThread report={report} />
        <NoteThread report={report} />
      </Columns>
    </Form>
  );
}
