import type { Job } from './documents';

const EARTH_RADIUS_KM = 6371;

type Position = Pick<Job, 'lat' | 'lng'>;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
