import { unitsResource } from '../api/units';
import { useContentQuery } from './useContentQuery';

export function useUnits() {
  return useContentQuery(unitsResource);
}
