// A region is what a map shows: `{ lat, lng, latSpan, lngSpan }`, in degrees.

export const STREET_SPAN = 0.008;
export const TOWN_SPAN = 0.06;

const MARGIN = 1.3;
// The boxes hold the stops exactly, and riders live a little beyond the last one.
const OUTSKIRTS_DEGREES = 0.05;

export const regionAround = ({ lat, lng }, span) => ({ lat, lng, latSpan: span, lngSpan: span });

export const consortiumRegion = ({ centerLat, centerLng }) =>
  regionAround({ lat: centerLat, lng: centerLng }, TOWN_SPAN);

const extentOf = (values) => {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return [(least + most) / 2, Math.max((most - least) * MARGIN, STREET_SPAN)];
};

export const regionHolding = (points) => {
  const [lat, latSpan] = extentOf(points.map((point) => point.lat));
  const [lng, lngSpan] = extentOf(points.map((point) => point.lng));
  return { lat, lng, latSpan, lngSpan };
};

export const isInArea = ({ bounds }, { lat, lng }) =>
  lat >= bounds.south - OUTSKIRTS_DEGREES &&
  lat <= bounds.north + OUTSKIRTS_DEGREES &&
  lng >= bounds.west - OUTSKIRTS_DEGREES &&
  lng <= bounds.east + OUTSKIRTS_DEGREES;
