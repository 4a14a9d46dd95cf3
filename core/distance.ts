export interface Point {
  lat: number;
  lng: number;
}

/** West exceeds east where the box straddles longitude 180. */
export interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
const RADIAN = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIAN;

/** The great-circle distance, by the haversine formula. */
export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIAN) / 2) ** 2 +
    Math.cos(from.lat * RADIAN) *
      Math.cos(to.lat * RADIAN) *
      Math.sin(((to.lng - from.lng) * RADIAN) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The same meridian, between -180 and 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** The smallest box that holds a circle; every longitude if the circle holds a pole. */
export function boxAround(centre: Point, radiusKm: number): Box {
  // A hair wider, so that rounding never drops a point on the circle itself.
  const degrees = radiusKm / KM_PER_DEGREE + 1e-9;
  const south = Math.max(-90, centre.lat - degrees);
  const north = Math.min(90, centre.lat + degrees);
  if (south === -90 || north === 90) {
    return { south, west: -180, north, east: 180 };
  }
  const sine = Math.sin(degrees * RADIAN) / Math.cos(centre.lat * RADIAN);
  const halfWidth = Math.asin(Math.min(1, sine)) / RADIAN;
  return {
    south,
    west: wrapLongitude(centre.lng - halfWidth),
    north,
    east: wrapLongitude(centre.lng + halfWidth),
  };
}

/** The box itself, or its two halves where it straddles longitude 180. */
export function splitAtAntimeridian(box: Box): Box[] {
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}
