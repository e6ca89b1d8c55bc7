const EARTH_RADIUS_METRES = 6371000;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance between two `{ lat, lng }` points, by the haversine formula. */
export const metresBetween = (a, b) => {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = northward * northward + narrowing * eastward * eastward;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
};
