import { useMemo } from 'react';
import { registryResource } from '../api/services';
import { getDefaultGroups } from '../registry/defaultRegistry';
import { parseRegistry } from '../registry/parseRegistry';
import type { Service } from '../registry/service';
import { useContentQuery } from './useContentQuery';
import { useRuntime, useSettings } from './useRuntime';

/** The server's registry once it has been fetched, and the bundled one until then. */
export function useRegistry() {
  const { appVersion } = useRuntime().config;
  const language = useSettings(settings => settings.language);
  const query = useContentQuery(registryResource);
  const fetchedGroups = query.data?.groups;
  const registry = useMemo(() => {
    const groups = parseRegistry(fetchedGroups ?? getDefaultGroups(language), appVersion);
    return { groups, services: groups.flatMap(group => group.services) };
  }, [fetchedGroups, language, appVersion]);
  return { ...registry, query };
}

/** Undefined when the service has been hidden. */
export function useService(serviceId: string): Service | undefined {
  return useRegistry().services.find(service => service.id === serviceId);
}
