import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WantedNotice } from '../../api/wantedNotices';
import { AppText } from '../../components/AppText';
import { RemoteImage } from '../../components/RemoteImage';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { createStyles, radius, spacing } from '../../theme';
import { formatAge } from './formatAge';

export const PORTRAIT_ASPECT_RATIO = 0.9;

export function NoticeCard({ notice, onPress }: { notice: WantedNotice; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = useDateFormatter().formatDate(notice.issued_at);
  const details = notice.birth_year === null ? [date] : [formatAge(notice.birth_year, t), date];
  return (
    <Touchable
      label={[notice.full_name, ...details].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      {/* The key keeps a recycled card from showing one person's photo above another's name. */}
      <RemoteImage
        key={notice.id}
        url={notice.thumbnail_url}
        placeholderIcon="person"
        style={styles.photo}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{notice.full_name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details.join('\n')}
        </AppText>
      </View>
    </Touchable>
  );
}

export function NoticeGridSkeleton() {
  const styles = useStyles();
  const card = (
    <View style={[styles.card, styles.skeletonCard]}>
      <View style={styles.photo} />
      <View style={[styles.text, styles.skeletonLines]}>
        <Skeleton width="80%" />
        <Skeleton width="55%" />
      </View>
    </View>
  );
  return [0, 1, 2].map(index => (
    <View key={index} style={styles.skeletonRow}>
      {card}
      {card}
    </View>
  ));
}

const useStyles = createStyles(colors => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  photo: { aspectRatio: PORTRAIT_ASPECT_RATIO, backgroundColor: colors.divider },
  text: { gap: 2, padding: spacing.md },
  skeletonRow: { flexDirection: 'row', gap: spacing.md },
  skeletonCard: { flexBasis: 0 },
  skeletonLines: { gap: spacing.sm + 2, paddingVertical: spacing.lg },
}));
