import defaultRegistry from '../config/defaultRegistry.generated.json';
import { resolveText, type Language } from '../i18n/language';

/** Returns the bundled groups as `GET /services` would send them in `language`. */
export function getDefaultGroups(language: Language): unknown[] {
  return defaultRegistry.groups.map(group => ({
    id: group.id,
    title: resolveText(group.title, language),
    services: defaultRegistry.services
      .filter(service => service.group_id === group.id)
      .map(service => ({
        ...service,
        title: resolveText(service.title, language),
        description: service.description && resolveText(service.description, language),
        status: 'active',
        version: 1,
      })),
  }));
}
