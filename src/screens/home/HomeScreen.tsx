import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, RefreshControl, View } from 'react-native';
import { ARTICLES_PATH } from '../../api/articles';
import { describeRequestError } from '../../components/describeRequestError';
import { KeyboardPaddingView } from '../../components/KeyboardPaddingView';
import { ScreenStatusBar } from '../../components/Screen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRegistry } from '../../hooks/useRegistry';
import { useOverlay } from '../../hooks/useRuntime';
import { createStyles, spacing, useTheme } from '../../theme';
import { BannerFill } from './BannerFill';
import { EmptyHome } from './EmptyHome';
import { HomeBanner } from './HomeBanner';
import type { HomeItem } from './homeItems';
import { HomeListItem } from './HomeListItem';
import { HomeTopBar } from './HomeTopBar';
import { useHomeItems } from './useHomeItems';

const renderItem = ({ item }: { item: HomeItem }) => <HomeListItem item={item} />;
const getItemKey = (item: HomeItem) => item.key;
const getItemType = (item: HomeItem) => (item.type === 'services' ? item.line.shape : item.type);

export function HomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const showToast = useOverlay(overlay => overlay.showToast);
  const { groups, query } = useRegistry();
  // The bundled registry would otherwise flash before the stored one has been read.
  const isRestoring = useIsRestoring();
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText.trim());
  const items = useHomeItems(groups, searchText);
  const listRef = useRef<FlashListRef<HomeItem>>(null);
  useScrollToTop(listRef);

  const pullToRefresh = usePullToRefresh(async () => {
    void queryClient.invalidateQueries({ queryKey: [ARTICLES_PATH] });
    const { error } = await query.refetch();
    if (error) {
      showToast({ text: describeRequestError(error, t).title, isError: true });
    }
  });

  return (
    <KeyboardPaddingView style={styles.screen}>
      <ScreenStatusBar isOnDark />
      <HomeTopBar />
      <View style={styles.body}>
        <View style={styles.overscroll}>
          <BannerFill />
        </View>
        <FlashList
          ref={listRef}
          data={isRestoring ? [] : items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={() => Keyboard.dismiss()}
          contentContainerStyle={styles.content}
          refreshControl={<RefreshControl tintColor={colors.onDark} {...pullToRefresh} />}
          ListHeaderComponent={
            <HomeBanner searchText={typedText} onSearchTextChange={setTypedText} />
          }
          ListEmptyComponent={isRestoring ? null : <EmptyHome isSearching={searchText !== ''} />}
        />
      </View>
    </KeyboardPaddingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  // iOS reveals this when the list is pulled down, so the banner stays joined to the bar.
  overscroll: {
    position: 'absolute',
    width: '100%',
    height: '40%',
  },
  content: { flexGrow: 1, paddingBottom: spacing.md, backgroundColor: colors.background },
}));
