import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Article } from '../../api/articles';
import { AppText } from '../../components/AppText';
import { RemoteImage } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { createStyles, radius, spacing } from '../../theme';

export const COVER_ASPECT_RATIO = 2.1;
export const THUMBNAIL_SIZE = { width: 84, height: 68 };

function useArticleLink({ id, title, published_at }: Article) {
  const navigation = useNavigation();
  const date = useDateFormatter().formatDate(published_at);
  const onPress = () => navigation.navigate('Article', { articleId: id });
  return { date, linkProps: { label: `${title}, ${date}`, onPress } };
}

interface ArticleCardProps {
  article: Article;
  /** For the carousel, which mixes categories and therefore names each. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ArticleCard({ article, isCompact = false, style }: ArticleCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { date, linkProps } = useArticleLink(article);
  const category = t(`news.category_${article.category}`);
  return (
    <Touchable {...linkProps} style={[styles.card, style]}>
      <RemoteImage
        url={isCompact ? article.thumbnail_url : article.image_urls[0]}
        placeholderIcon="newspaper"
        style={styles.cover}
      />
      <View style={styles.cardText}>
        <AppText
          variant={isCompact ? 'bodyMedium' : 'heading'}
          numberOfLines={isCompact && !isLargeText ? 3 : undefined}
        >
          {article.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {isCompact ? [category, date].join(isLargeText ? '\n' : ' · ') : date}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Large text takes the thumbnail's width, so that long words stay whole. */
export function ArticleRow({ article }: { article: Article }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { date, linkProps } = useArticleLink(article);
  return (
    <Touchable {...linkProps} style={styles.row}>
      {!isLargeText && (
        // A recycled row would otherwise show its previous image until the next one has loaded.
        <RemoteImage
          key={article.id}
          url={article.thumbnail_url}
          placeholderIcon="newspaper"
          style={styles.thumbnail}
        />
      )}
      <View style={styles.rowText}>
        <AppText variant="bodyMedium">{article.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {date}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  cardText: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 1,
  },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radius.input },
  rowText: { flex: 1, gap: 2 },
}));
