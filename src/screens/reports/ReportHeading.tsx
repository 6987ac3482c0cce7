import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconBadge } from '../../components/IconBadge';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsLargeText } from '../../hooks/useTextWidth';
import type { Report } from '../../stores/reportRecord';
import { spacing } from '../../theme';
import { describeKind, STATUS_APPEARANCES, type DisplayStatus } from './reportPresentation';

/** "Today, 09:38 · 2 photos", or with a reference "R-2027-480184 · Today, 09:38". */
export function useReportCaption({ receipt, editedAt, values }: Report): string {
  const { t } = useTranslation();
  const time = useDateFormatter().formatRecentTime(editedAt);
  if (receipt) {
    return `${receipt.reference} · ${time}`;
  }
  const count = values.photos.length;
  return count > 0 ? `${time} · ${t('reports.photoCount', { count })}` : time;
}

interface ReportHeadingProps {
  report: Report;
  caption: string;
  status: DisplayStatus;
}

/** The badge moves below the title when the two do not fit on one line. */
export function ReportHeading({ report, caption, status }: ReportHeadingProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { icon, tone, title } = describeKind(report, t);
  return (
    <View style={styles.heading}>
      {!isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <Badge {...STATUS_APPEARANCES[status]} label={t(`reports.status_${status}`)} />
        </View>
        {!!caption && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, alignSelf: 'center', gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
