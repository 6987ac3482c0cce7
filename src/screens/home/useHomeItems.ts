import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFaq } from '../../hooks/useFaq';
import { useDevice } from '../../hooks/useRuntime';
import { createServiceSearch } from '../../registry/searchServices';
import type { ServiceGroup } from '../../registry/service';
import { createSearch } from '../../utils/search';
import { getFaqSearchText } from '../faq/faqSearch';
import {
  buildAnswerResultItems,
  buildGroupItems,
  buildServiceResultItems,
  type HomeItem,
} from './homeItems';

/** Null while `searchText` is empty. The indexes are built at the first keystroke, not at launch. */
function useSearchItems(groups: ServiceGroup[], searchText: string): HomeItem[] | null {
  const { t } = useTranslation();
  const faqItems = useFaq().data?.items;
  const isSearching = searchText !== '';
  const indexes = useMemo(
    () =>
      isSearching && {
        searchServices: createServiceSearch(groups),
        searchAnswers: createSearch(faqItems ?? [], getFaqSearchText),
      },
    [isSearching, groups, faqItems],
  );
  return useMemo(
    () =>
      indexes
        ? [
            ...buildServiceResultItems(
              t('home.matchingServices'),
              indexes.searchServices(searchText),
            ),
            ...buildAnswerResultItems(t('home.matchingAnswers'), indexes.searchAnswers(searchText)),
          ]
        : null,
    [indexes, searchText, t],
  );
}

/** Lists the groups, or the services and FAQ answers that match `searchText` when it is not empty. */
export function useHomeItems(groups: ServiceGroup[], searchText: string): HomeItem[] {
  const { width } = useWindowDimensions();
  const fontScale = useDevice().display.getFontScale();
  const groupItems = useMemo(
    () => buildGroupItems(groups, { width, fontScale }),
    [groups, width, fontScale],
  );
  return useSearchItems(groups, searchText) ?? groupItems;
}
