import type { PoliceUnit } from '../../api/units';
import type { Coordinates } from '../../device/types';
import type { Language } from '../../i18n/language';
import { calculateDistanceKm } from '../../utils/distance';
import { createSearch } from '../../utils/search';
import { sortByName } from '../../utils/sortByName';

export type ListedUnit = PoliceUnit & { distanceKm?: number };

interface ListOptions {
  type: PoliceUnit['type'];
  query: string;
  language: Language;
  position: Coordinates | null;
}

/** Lists the matching units nearest first, or alphabetically when `position` is null. */
export function listUnits(units: PoliceUnit[], options: ListOptions): ListedUnit[] {
  const { type, query, language, position } = options;
  const unitsOfType = units.filter(unit => unit.type === type);
  const matches = createSearch(unitsOfType, unit => `${unit.name} ${unit.address}`)(query);
  if (!position) {
    return sortByName(matches, language);
  }
  return matches
    .map(unit => ({ ...unit, distanceKm: calculateDistanceKm(position, unit) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
