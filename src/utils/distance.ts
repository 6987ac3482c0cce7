import type { Coordinates } from '../device/types';
import { formatDecimal } from '../i18n/formatDecimal';
import type { Language } from '../i18n/language';

const EARTH_RADIUS_KM = 6371;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine great-circle distance. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Metres rounded to 10 below one kilometre, otherwise kilometres with one decimal. */
export function formatDistance(distanceKm: number, language: Language): string {
  const roundedMetres = Math.round(distanceKm * 100) * 10;
  return roundedMetres < 1000
    ? `${roundedMetres} m`
    : `${formatDecimal(distanceKm, 1, language)} km`;
}

/** Uses a decimal point in every language, which is the form that map apps accept. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}
