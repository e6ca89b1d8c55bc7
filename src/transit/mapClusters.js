import Supercluster from 'supercluster';

import { regionAround, regionHolding } from './mapRegion';

const MOST_PINS = 150;
// With a tile about as wide as a phone, the radius is in dp.
const CLUSTERING = { extent: 384, radius: 44, minZoom: 5, maxZoom: 14, minPoints: 3 };

const zoomOf = ({ lngSpan }) => Math.round(Math.log2(360 / lngSpan));

const boxOf = ({ lat, lng, latSpan, lngSpan }) => [
  lng - lngSpan / 2,
  lat - latSpan / 2,
  lng + lngSpan / 2,
  lat + latSpan / 2,
];

export const clusterPlaces = (places) =>
  new Supercluster(CLUSTERING).load(
    places.map((place) => ({
      type: 'Feature',
      properties: { place },
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    }))
  );

/** What to draw in a region: `{ place }` for a lone place, `{ id, count, lat, lng }` for a cluster. */
export const markersIn = (clusters, region) => {
  let zoom = Math.min(zoomOf(region), CLUSTERING.maxZoom + 1);
  let features = clusters.getClusters(boxOf(region), zoom);
  while (features.length > MOST_PINS && zoom > CLUSTERING.minZoom) {
    features = clusters.getClusters(boxOf(region), --zoom);
  }
  return features.map(({ id, properties, geometry }) => {
    const [lng, lat] = geometry.coordinates;
    return properties.cluster ? { id, count: properties.point_count, lat, lng } : properties;
  });
};

/** The library numbers its clusters, while a place's id is text. */
export const isClusterId = (id) => typeof id === 'number';

/** The region in which a cluster comes apart. */
export const regionOpening = (clusters, clusterId) => {
  const places = clusters.getLeaves(clusterId, Infinity).map(({ properties }) => properties.place);
  return regionAround(
    regionHolding(places),
    360 / 2 ** clusters.getClusterExpansionZoom(clusterId)
  );
};
