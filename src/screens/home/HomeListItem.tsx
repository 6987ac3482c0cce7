import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCardSlice } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { GUTTER, spacing } from '../../theme';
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
        <View style={[styles.gutter, item.index === 0 && styles.spaced]}>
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
      return null;
  }
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: GUTTER },
  spaced: { paddingTop: spacing.md },
});
