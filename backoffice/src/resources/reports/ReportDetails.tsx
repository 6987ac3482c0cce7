import { Box, Link, Stack, Typography } from '@mui/material';
import { LinkBase } from 'react-admin';
import { useSession } from '../../api/session';
import { DetailList } from '../../components/DetailList';
import { Section } from '../../components/Page';
import { ProtectedImage } from '../../components/ProtectedImage';
import { localizeText, t } from '../../i18n';
import { REVIEW_STATUS_LABELS } from '../../i18n/enumLabels';
import { formatDateTime } from '../../i18n/format';
import { PLAIN_TEXT_STYLE } from '../../theme';
import type { Report } from './useReport';

const COORDINATE_DIGITS = 5;

function LinkedNotice({ id, full_name }: NonNullable<Report['linked_notice']>) {
  const isEditor = useSession().roles.includes('editor');
  if (full_name && isEditor) {
    return (
      <Link component={LinkBase} to={`/wanted-notices/${id}`}>
        {full_name}
      </Link>
    );
  }
  return full_name ?? t('reports.deleted_record');
}

export function ReportContent({ report }: { report: Report }) {
  const { lat, lon, unit, linked_notice, photo_urls } = report;
  return (
    <Section title={t('reports.report')}>
      <Stack sx={{ gap: 2.5 }}>
        {report.text && (
          <Typography sx={{ ...PLAIN_TEXT_STYLE, fontSize: 17, lineHeight: 1.55 }}>
            {report.text}
          </Typography>
        )}
        <DetailList
          details={[
            ...report.answers,
            { label: t('reports.place'), value: report.place_text },
            {
              label: t('reports.coordinates'),
              value:
                lat !== null &&
                lon !== null &&
                `${lat.toFixed(COORDINATE_DIGITS)}, ${lon.toFixed(COORDINATE_DIGITS)}`,
            },
            {
              label: t('reports.linked_notice'),
              value: linked_notice && <LinkedNotice {...linked_notice} />,
            },
            { label: t('reports.unit'), value: unit && (unit.name ?? t('reports.deleted_record')) },
          ]}
        />
        {photo_urls.length > 0 && (
          <Box sx={{ display: 'grid', gap: 1, gridTemplateColumns: 'repeat(3, 1fr)' }}>
            {photo_urls.map((url, index) => (
              <ProtectedImage
                key={url}
                url={url}
                alt={t('file.numbered_photo', { number: index + 1 })}
                height={150}
              />
            ))}
          </Box>
        )}
      </Stack>
    </Section>
  );
}

export function ReportContact({ report: { contact } }: { report: Report }) {
  return (
    <Section title={t('reports.contact')} sx={{ breakInside: 'avoid' }}>
      {contact ? (
        <DetailList
          details={[
            { label: t('field.full_name'), value: contact.name },
            { label: t('field.phone'), value: contact.phone },
            { label: t('field.email'), value: contact.email },
          ]}
        />
      ) : (
        <Typography variant="body2" color="textSecondary">
          {t('reports.no_contact')}
        </Typography>
      )}
    </Section>
  );
}

export function ReportTimes({ report }: { report: Report }) {
  const formatOptionalTime = (time: string | null) =>
    time ? formatDateTime(time) : t('reports.not_given');
  return (
    <Section title={t('reports.timeline')} sx={{ breakInside: 'avoid' }}>
      <DetailList
        details={[
          { label: t('reports.event_at'), value: formatOptionalTime(report.event_at) },
          { label: t('reports.created_at'), value: formatOptionalTime(report.created_at) },
          { label: t('reports.received_at'), value: formatDateTime(report.received_at) },
          // The first entry is the receipt.
          ...report.status_history.slice(1).map(({ status, changed_at }) => ({
            label: t('reports.status_change', {
              status: localizeText(REVIEW_STATUS_LABELS[status]),
            }),
            value: formatDateTime(changed_at),
          })),
        ]}
      />
    </Section>
  );
}
