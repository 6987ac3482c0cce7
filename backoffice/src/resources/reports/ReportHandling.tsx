import { Alert, Button, Divider, Stack, ToggleButton, ToggleButtonGroup } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useNotify, useRedirect } from 'react-admin';
import type { Schemas } from '../../../../src/api/types';
import { sendRequest } from '../../api/client';
import { useSession } from '../../api/session';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DetailList } from '../../components/DetailList';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Page';
import { t, toChoices } from '../../i18n';
import { REVIEW_STATUS_LABELS } from '../../i18n/enumLabels';
import { buildReportUrl, useReportUpdater, type Report } from './useReport';

function useReportPatch(reference: string) {
  const updateReport = useReportUpdater(reference);
  return useMutation({
    mutationFn: (patch: Schemas['ReportPatch']) =>
      sendRequest<Schemas['StaffReportSummary']>({
        method: 'PATCH',
        url: buildReportUrl(reference),
        data: patch,
      }),
    onSuccess: (summary, { review_status }) =>
      updateReport(({ status_history }) => ({
        ...summary,
        status_history: review_status
          ? [...status_history, { status: review_status, changed_at: new Date().toISOString() }]
          : status_history,
      })),
  });
}

export function ReportHandling({ report }: { report: Report }) {
  const { mutate, isPending, error } = useReportPatch(report.reference);
  const { account } = useSession();
  const isMine = report.assignee?.id === account?.id;

  function changeStatus(status: Schemas['ReviewStatus'] | null) {
    if (status && !isPending) {
      mutate({ review_status: status });
    }
  }

  return (
    <Section title={t('reports.handling')} sx={{ breakInside: 'avoid' }}>
      <Stack sx={{ gap: 1.5 }}>
        <ToggleButtonGroup
          exclusive
          fullWidth
          size="small"
          color="primary"
          aria-label={t('field.status')}
          value={report.review_status}
          onChange={(_event, status: Schemas['ReviewStatus'] | null) => changeStatus(status)}
          sx={{ displayPrint: 'none' }}
        >
          {toChoices(REVIEW_STATUS_LABELS).map(({ id, name }) => (
            <ToggleButton key={id} value={id} sx={{ color: 'text.secondary' }}>
              {name}
            </ToggleButton>
          ))}
        </ToggleButtonGroup>
        <DetailList
          details={[
            {
              label: t('reports.assignee'),
              value: report.assignee?.email ?? t('reports.unassigned'),
            },
          ]}
        />
        <Button
          variant={isMine ? 'outlined' : 'contained'}
          disabled={isPending}
          onClick={() => mutate({ assigned_to_me: !isMine })}
          sx={{ displayPrint: 'none' }}
        >
          {t(isMine ? 'reports.unassign' : 'reports.assign')}
        </Button>
        {error && <Alert severity="error">{error.message}</Alert>}
        {report.inbox === 'triage' && <MoveButton reference={report.reference} />}
      </Stack>
    </Section>
  );
}

function MoveButton({ reference }: { reference: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutateAsync, isPending, error } = useReportPatch(reference);
  const notify = useNotify();
  const redirect = useRedirect();

  function moveReport() {
    // The promise outlives this button, which the successful move unmounts. The dialog shows a failure.
    mutateAsync({ inbox: 'internal_affairs' }).then(
      () => {
        notify('reports.moved', { type: 'success' });
        redirect('list', 'reports');
      },
      () => undefined,
    );
  }

  return (
    <Stack sx={{ gap: 1, displayPrint: 'none' }}>
      <Divider />
      <Button
        size="small"
        startIcon={<Icon name="lock-closed-outline" size={16} />}
        onClick={() => setIsConfirming(true)}
      >
        {t('reports.move')}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={t('reports.move_title')}
          text={t('reports.move_text')}
          confirmLabel={t('reports.move_confirm')}
          isPending={isPending}
          error={error}
          onConfirm={moveReport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Stack>
  );
}
