import { Stack, Typography } from '@mui/material';
import { BooleanInput, DateInput } from 'react-admin';
import type { Schemas } from '../../../../src/api/types';
import { INBOXES } from '../../api/access';
import { useSession } from '../../api/session';
import { Icon } from '../../components/Icon';
import { RecordList, SelectFilter } from '../../components/RecordList';
import type { Column } from '../../components/RecordTable';
import { t, toChoices } from '../../i18n';
import { REPORT_KIND_LABELS, REVIEW_STATUS_LABELS, ROLE_LABELS } from '../../i18n/enumLabels';
import { formatDateTime } from '../../i18n/format';
import { colors } from '../../theme';
import { describeKind, StatusBadges } from './describeReport';

const REFETCH_INTERVAL_MS = 60_000;

const INBOX_CHOICES = toChoices({
  triage: ROLE_LABELS.triage,
  internal_affairs: ROLE_LABELS.internal_affairs,
});

function renderContent(report: Schemas['StaffReportSummary']) {
  return (
    <>
      <Stack direction="row" sx={{ alignItems: 'center', gap: 0.75, fontWeight: 500 }}>
        {report.inbox === 'internal_affairs' && (
          <Stack role="img" title={t('reports.confidential')} sx={{ color: colors.violet }}>
            <Icon name="lock-closed" size={14} />
          </Stack>
        )}
        {describeKind(report)}
        {report.photo_count > 0 && (
          <Stack role="img" title={t('reports.photos')} sx={{ color: 'text.secondary' }}>
            <Icon name="image-outline" size={16} />
          </Stack>
        )}
      </Stack>
      <Typography variant="body2" color="textSecondary">
        {report.excerpt}
      </Typography>
    </>
  );
}

const COLUMNS: Column<Schemas['StaffReportSummary'] & { id: string }>[] = [
  { label: t('reports.reference'), render: report => report.reference },
  { label: t('reports.report'), isWide: true, render: renderContent },
  {
    label: t('field.status'),
    render: report => (
      <Stack sx={{ alignItems: 'start', gap: 0.5 }}>
        <StatusBadges report={report} />
      </Stack>
    ),
  },
  {
    label: t('reports.assignee'),
    render: ({ assignee }) => (
      <span title={assignee?.email}>{assignee?.email.split('@')[0] ?? '—'}</span>
    ),
  },
  { label: t('reports.received_at'), render: report => formatDateTime(report.received_at) },
];

export function Inbox() {
  const { roles } = useSession();
  return (
    <RecordList
      columns={COLUMNS}
      refetchIntervalMs={REFETCH_INTERVAL_MS}
      filters={
        <>
          <SelectFilter
            source="review_status"
            label={t('field.status')}
            choices={toChoices(REVIEW_STATUS_LABELS)}
          />
          <SelectFilter
            source="kind"
            label={t('field.kind')}
            choices={toChoices(REPORT_KIND_LABELS)}
          />
          {INBOXES.every(inbox => roles.includes(inbox)) && (
            <SelectFilter source="inbox" label={t('reports.inbox')} choices={INBOX_CHOICES} />
          )}
          <DateInput source="from" label={t('reports.from')} helperText={false} />
          <DateInput source="to" label={t('reports.to')} helperText={false} />
          <BooleanInput
            source="assigned_to_me"
            label={t('reports.assigned_to_me')}
            helperText={false}
            defaultValue={null}
            parse={(isChecked: boolean) => isChecked || null}
          />
        </>
      }
    />
  );
}
