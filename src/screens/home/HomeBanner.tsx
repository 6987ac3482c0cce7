import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SearchField } from '../../components/SearchField';
import { useAuthorityName } from '../../hooks/useAuthorityName';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { createStyles, GUTTER, spacing } from '../../theme';
import { ReportsHomeNotice } from '../reports/ReportsHomeNotice';
import { Skyline } from './Skyline';

/** Half the height of the search field. */
const SEARCH_OVERLAP = 25;

interface HomeBannerProps {
  searchText: string;
  onSearchTextChange: (text: string) => void;
}

export function HomeBanner({ searchText, onSearchTextChange }: HomeBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const authorityName = useAuthorityName();
  const isLargeText = useIsLargeText();
  // With large text, the greeting and the keyboard would leave no room for results.
  const hasGreeting = !isLargeText || searchText === '';
  return (
    <View style={styles.header}>
      <View style={styles.banner}>
        <Skyline />
        {hasGreeting && (
          <>
            <AppText role="heading" variant="title" color="onDark">
              {t('home.greeting')}
            </AppText>
            <AppText variant={isLargeText ? 'caption' : 'body'} color="onDarkSecondary">
              {authorityName}
            </AppText>
          </>
        )}
      </View>
      <View style={styles.overlap}>
        <SearchField
          label={t('home.search')}
          value={searchText}
          onChange={onSearchTextChange}
          style={styles.search}
        />
        {searchText === '' && <ReportsHomeNotice />}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: { paddingBottom: spacing.md },
  banner: {
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg + SEARCH_OVERLAP,
    overflow: 'hidden',
    backgroundColor: colors.bannerStart,
  },
  overlap: { gap: spacing.md, marginTop: -SEARCH_OVERLAP, paddingHorizontal: GUTTER },
  search: {
    // The ring shows in the dark theme, where a shadow does not.
    boxShadow: `0 0 0 1px ${colors.onDarkTint}, 0 4px 14px ${colors.shadow}`,
  },
}));
