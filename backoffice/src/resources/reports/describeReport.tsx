import type { Schemas } from '../../../../src/api/types';
import { Badge } from '../../components/Badge';
import { localizeText, t } from '../../i18n';
import {
  REPORT_KIND_LABELS,
  REPORT_SUBKIND_LABELS,
  REVIEW_STATUS_LABELS,
} from '../../i18n/enumLabels';

type ReportSummary = Schemas['StaffReportSummary'];

const STATUS_TONES = { received: 'warning', in_review: 'primary', closed: 'success' } as const;

export function describeKind({ kind, subkind, service_title }: ReportSummary): string {
  const kindLabel = service_title ?? localizeText(REPORT_KIND_LABELS[kind]);
  if (!subkind) {
    return kindLabel;
  }
  const subkindLabel = localizeText(REPORT_SUBKIND_LABELS[subkind]);
  return kind === 'feedback' ? subkindLabel : `${kindLabel} · ${subkindLabel}`;
}

export function StatusBadges({ report }: { report: ReportSummary }) {
  return (
    <>
      <Badge
        tone={STATUS_TONES[report.review_status]}
        label={localizeText(REVIEW_STATUS_LABELS[report.review_status])}
      />
      {report.awaiting_reply && report.review_status !== 'closed' && (
        <Badge tone="danger" label={t('reports.awaiting_reply')} />
      )}
    </>
  );
}
