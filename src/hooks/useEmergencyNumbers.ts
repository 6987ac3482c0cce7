import { emergencyNumbersResource, type EmergencyNumberList } from '../api/emergencyNumbers';
import { bundledEmergencyNumbers } from '../config/emergencyNumbers';
import { resolveText } from '../i18n/language';
import { useContentQuery } from './useContentQuery';
import { useSettings } from './useRuntime';

/** The server's list once it has been fetched, and the bundled one until then. */
export function useEmergencyNumbers(): EmergencyNumberList {
  const language = useSettings(settings => settings.language);
  const { data } = useContentQuery(emergencyNumbersResource);
  const localizeEntry = (entry: (typeof bundledEmergencyNumbers)[number]) => ({
    ...entry,
    label: resolveText(entry.label, language),
  });
  const [police, ...others] = bundledEmergencyNumbers;
  return data?.items ?? [localizeEntry(police), ...others.map(localizeEntry)];
}
