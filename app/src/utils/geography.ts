import { getLanguage } from '@/i18n';
import type { Coordinates } from '@/services/device/types';

const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const COORDINATE_DECIMALS = 5;

export const BALI_CENTER: Coordinates = { lat: -8.5, lng: 115.2 };

/** A bounding box, because beaches fall just outside the coastline. */
export function isOnBali({ lat, lng }: Coordinates): boolean {
  return lat >= -8.9 && lat <= -8.03 && lng >= 114.42 && lng <= 115.72;
}

/** The great-circle distance. */
export function computeDistanceKm(start: Coordinates, end: Coordinates): number {
  const haversine =
    Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      Math.sin(((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Treats the surface as flat, which is accurate to about 0.1% across Bali. */
export function moveByKm(start: Coordinates, eastKm: number, northKm: number): Coordinates {
  const kmPerDegree = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
  return {
    lat: start.lat + northKm / kmPerDegree,
    lng: start.lng + eastKm / (kmPerDegree * Math.cos(start.lat * RADIANS_PER_DEGREE)),
  };
}

/** "40 m", "0.6 km" or "38 km", with a decimal comma in Indonesian. */
export function formatDistance(distanceKm: number): string {
  const meters = Math.round(distanceKm * 100) * 10;
  if (meters < 100) return `${meters} m`;
  const decimalCount = distanceKm < 9.95 ? 1 : 0;
  return `${distanceKm.toFixed(decimalCount).replace('.', getLanguage() === 'id' ? ',' : '.')} km`;
}

/** "-8.5069, 115.2625", to about a metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS))).join(', ');
}
