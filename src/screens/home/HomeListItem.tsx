import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCardSlice } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { GUTTER, spacing } from '../../theme';
import { LatestArticles } from '../news/LatestArticles';
import type { HomeItem } from './homeItems';
import { ServiceGridLine } from './ServiceGridLine';

export function HomeListItem({ item }: { item: HomeItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (item.type) {
    case 'title': {
      const link = { label: t('home.myReports'), onPress: () => navigation.navigate('MyReports') };
      return (
        <View style={[styles.gutter, styles.spaced]}>
          <SectionTitle title={item.title} action={item.hasReportsLink ? link : undefined} />
        </View>
      );
    }
    case 'services':
      return (
        <View style={styles.gutter}>
          <ServiceGridLine line={item.line} />
        </View>
      );
    case 'answer':
      return (
        <View style={[styles.gutter, item.index === item.answerCount - 1 && styles.spaced]}>
          <RowCardSlice index={item.index} rowCount={item.answerCount}>
            <ListRow
              title={item.faqItem.question}
              subtitle={item.faqItem.topic}
              onPress={() => navigation.navigate('Faq', { faqItemId: item.faqItem.id })}
            />
          </RowCardSlice>
        </View>
      );
    case 'articles':
      // The gap to the empty view exists only while the carousel renders something.
      return (
        <View style={[styles.gutter, styles.articles]}>
          <LatestArticles />
          <View />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: GUTTER },
  spaced: { paddingBottom: spacing.md },
  articles: { gap: spacing.md },
});
