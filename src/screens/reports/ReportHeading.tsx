import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconBadge } from '../../components/IconBadge';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsLargeText, useTextWidth } from '../../hooks/useTextWidth';
import type { Report } from '../../stores/reportRecord';
import { spacing } from '../../theme';
import { describeKind, STATUS_APPEARANCES, type DisplayStatus } from './reportPresentation';

const MIN_INLINE_BADGE_WIDTH = 350;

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

export function ReportHeading({ report, caption, status }: ReportHeadingProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isBadgeInline = useTextWidth() >= MIN_INLINE_BADGE_WIDTH;
  const { icon, tone, title } = describeKind(report, t);
  const badge = <Badge {...STATUS_APPEARANCES[status]} label={t(`reports.status_${status}`)} />;
  return (
    <View style={styles.heading}>
      {!isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {isBadgeInline && badge}
        </View>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        {!isBadgeInline && <View style={styles.badgeLine}>{badge}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, alignSelf: 'center', gap: 2 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  badgeLine: { flexDirection: 'row', marginTop: spacing.xs },
});
