import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import { useLatestArticles } from '../../hooks/useLatestArticles';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { GUTTER, spacing } from '../../theme';
import { ArticleCard } from './ArticleCard';

const CARD_WIDTH = 264;
const CARD_GAP = spacing.md;

/** Home's carousel. It extends past its parent's gutter, and renders nothing without articles. */
export function LatestArticles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width: windowWidth } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { data: articles } = useLatestArticles();
  if (!articles?.length) {
    return null;
  }
  const width = isLargeText ? windowWidth - 2 * GUTTER - spacing.sm : CARD_WIDTH;
  const openNews = () => navigation.navigate('Tabs', { screen: 'News' }, { pop: true });
  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('news.latest')}
        action={{ label: t('news.seeAll'), onPress: openNews }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + CARD_GAP}
        decelerationRate="fast"
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {articles.map(article => (
          <ArticleCard key={article.id} isCompact article={article} style={{ width }} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  carousel: { marginHorizontal: -GUTTER },
  cards: { gap: CARD_GAP, paddingHorizontal: GUTTER },
});
