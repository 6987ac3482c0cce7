import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDevice } from '../../hooks/useRuntime';
import type { ServiceGroup } from '../../registry/service';
import { createSearch } from '../../utils/search';
import { buildGroupItems, buildServiceResultItems, type HomeItem } from './homeItems';

function createServiceSearch(groups: ServiceGroup[]) {
  const entries = groups.flatMap(group => group.services.map(service => ({ group, service })));
  const searchEntries = createSearch(
    entries,
    ({ group, service }) => `${service.title} ${service.description ?? ''} ${group.title}`,
  );
  return (searchText: string) => searchEntries(searchText).map(entry => entry.service);
}

/** Lists the groups, or what matches `searchText` when that is not empty. */
export function useHomeItems(groups: ServiceGroup[], searchText: string): HomeItem[] {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontScale = useDevice().display.getFontScale();
  const groupItems = useMemo(
    () => buildGroupItems(groups, { width, fontScale }),
    [groups, width, fontScale],
  );
  const searchServices = useMemo(() => createServiceSearch(groups), [groups]);

  return useMemo(
    () =>
      searchText === ''
        ? groupItems
        : buildServiceResultItems(t('home.matchingServices'), searchServices(searchText)),
    [groupItems, searchServices, searchText, t],
  );
}
