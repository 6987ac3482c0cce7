import { View } from 'react-native';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { createStyles, radius, spacing } from '../../theme';
import { COVER_ASPECT_RATIO, THUMBNAIL_SIZE } from './ArticleCard';

export function ArticleListSkeleton() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.card}>
        <View style={styles.cover} />
        <View style={styles.lines}>
          <Skeleton />
          <Skeleton width="55%" />
        </View>
      </View>
      <SkeletonRows rowCount={5} leadingSize={THUMBNAIL_SIZE} />
    </>
  );
}

export function ArticleSkeleton() {
  return (
    <>
      <Skeleton width="20%" />
      <Skeleton height={24} />
      <Skeleton width="70%" height={24} />
      <Skeleton width="35%" />
      <Skeleton height={200} borderRadius={radius.card} />
      <Skeleton />
      <Skeleton />
      <Skeleton />
      <Skeleton width="60%" />
    </>
  );
}

const useStyles = createStyles(colors => ({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  cover: { aspectRatio: COVER_ASPECT_RATIO, backgroundColor: colors.divider },
  lines: { gap: spacing.sm + 2, padding: spacing.lg },
}));
