export type Position = { lat: number; lng: number };

const EARTH_RADIUS_KM = 6371.0088;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export function haversineKm(from: Position, to: Position): number {
  const northing = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const easting = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    northing + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * easting;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
