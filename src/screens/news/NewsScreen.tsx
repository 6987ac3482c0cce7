import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { TabScreenProps } from '../../navigation/types';
import { ArticleList } from './ArticleList';
import { CategoryChips } from './CategoryChips';

export function NewsScreen({ navigation, route }: TabScreenProps<'News'>) {
  const { t } = useTranslation();
  const category = route.params?.category ?? 'news';
  return (
    <Screen isTab title={t('news.title')}>
      <CategoryChips
        selectedCategory={category}
        onSelectCategory={nextCategory => navigation.setParams({ category: nextCategory })}
        onOpenMediaContacts={() => navigation.navigate('MediaContacts')}
      />
      <ArticleList key={category} category={category} />
    </Screen>
  );
}
