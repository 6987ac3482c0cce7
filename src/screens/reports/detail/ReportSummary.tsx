import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useUnits } from '../../../hooks/useUnits';
import { useWantedNotices } from '../../../hooks/useWantedNotices';
import { getContact, listAnswers, type LabelledAnswer } from '../../../reports/reportContent';
import { listPhotoFiles, type Report } from '../../../stores/reportRecord';
import { createStyles, spacing } from '../../../theme';
import { formatCoordinates } from '../../../utils/distance';
import { normalizeText } from '../../../utils/text';
import { ReportHeading } from '../ReportHeading';
import { PhotoRow, ReportPhoto } from '../ReportPhoto';
import { getProgressStatus } from '../reportPresentation';
import { UploadProgress } from '../UploadProgress';
import { isAnonymous } from '../useDeliveryDescription';

/** The non-empty values of a report besides its text. */
function useReportFacts(report: Report): { label: string; value: string }[] {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useDateFormatter();
  const { values, status } = report;
  const unit = useUnits().data?.items.find(({ id }) => id === values.unitId);
  const notice = useWantedNotices().data?.items.find(({ id }) => id === values.linkedNoticeId);
  const sentPhotoCount = status === 'sent' ? values.photos.length : 0;

  function formatAnswer({ field, value }: LabelledAnswer): string {
    if (typeof value === 'boolean') {
      return t(value ? 'reports.yes' : 'reports.no');
    }
    return field.type === 'date' ? formatDate(value) : value;
  }

  return [
    { label: t('reports.place'), value: normalizeText(values.placeText) },
    {
      label: t('reports.position'),
      value: values.position ? formatCoordinates(values.position) : '',
    },
    { label: t('reports.eventTime'), value: values.eventAt && formatDateTime(values.eventAt) },
    { label: t('reports.unit'), value: unit?.name ?? '' },
    {
      label: t('reports.wantedNotice'),
      value: values.linkedNoticeId && (notice?.full_name ?? t('reports.linked')),
    },
    { label: t('reportForm.photos'), value: sentPhotoCount > 0 ? String(sentPhotoCount) : '' },
    {
      label: t('reportForm.contactRequired'),
      value: Object.values(getContact(values) ?? {})
        .filter(Boolean)
        .join('\n'),
    },
    ...listAnswers(report).map(answer => ({
      label: answer.field.label,
      value: formatAnswer(answer),
    })),
  ].filter(fact => fact.value !== '');
}

export function ReportSummary({ report }: { report: Report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRecentTime } = useDateFormatter();
  const facts = useReportFacts(report);
  const photos = listPhotoFiles(report);
  const { kind, values, receipt, status, editedAt } = report;
  const captionParts = [
    kind === 'corruption' && values.subkind
      ? t(`reports.subkind_${values.subkind}`)
      : formatRecentTime(editedAt),
    isAnonymous(report) && t('reports.anonymous'),
  ];

  return (
    <Card>
      <ReportHeading
        report={report}
        caption={captionParts.filter(Boolean).join(' · ')}
        status={getProgressStatus(report)}
      />
      {status === 'sending' && <UploadProgress />}
      {receipt?.isEarlierVersion && (
        <AppText variant="labelStrong">{t('reports.editedVersion')}</AppText>
      )}
      {!!values.text && <AppText selectable>{normalizeText(values.text)}</AppText>}
      {photos.length > 0 && (
        <PhotoRow
          cells={photos.map((fileName, index) => (
            <ReportPhoto key={fileName} fileName={fileName} number={index + 1} />
          ))}
        />
      )}
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map(({ label, value }, index) => (
            <View key={index} accessible>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText selectable>{value}</AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  facts: {
    gap: spacing.md - 2,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
