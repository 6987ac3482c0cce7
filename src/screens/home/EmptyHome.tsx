import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Outcome } from '../../components/Outcome';
import { GUTTER, spacing } from '../../theme';

export function EmptyHome({ isSearching }: { isSearching: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.empty}>
      {isSearching ? (
        <Outcome
          icon="search"
          title={t('common.noResults')}
          explanation={t('common.noResultsHint')}
        />
      ) : (
        <Outcome
          icon="apps"
          title={t('home.noServices')}
          explanation={t('home.noServicesHint')}
          action={{ label: t('home.myReports'), onPress: () => navigation.navigate('MyReports') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: GUTTER, paddingTop: spacing.lg },
});
