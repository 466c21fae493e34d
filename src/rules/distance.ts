import type { Coordinates } from '../platform/map';

const EARTH_RADIUS_KM = 6371;

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The great-circle distance, by the haversine formula. */
export function measureDistanceKm(from: Coordinates, to: Coordinates) {
  const haversine =
    Math.sin(convertToRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(convertToRadians(from.latitude)) *
      Math.cos(convertToRadians(to.latitude)) *
      Math.sin(convertToRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
