import { createSearch } from '../utils/search';
import type { Service, ServiceGroup } from './service';

/** Matches in the title come first, then matches that need the description or the group's title. */
export function createServiceSearch(groups: ServiceGroup[]): (query: string) => Service[] {
  const entries = groups.flatMap(group => group.services.map(service => ({ group, service })));
  const searchTitles = createSearch(entries, ({ service }) => service.title);
  const searchAllText = createSearch(
    entries,
    ({ group, service }) => `${service.title} ${service.description ?? ''} ${group.title}`,
  );
  return query =>
    [...new Set([...searchTitles(query), ...searchAllText(query)])].map(entry => entry.service);
}
