// A place is what a rider picks as a trip's end: a 'stop', a 'town', a map 'point' or their 'location'.
import { mainStops } from './planner/mainStops';

/** A stop that no bus of the feed serves, such as a railway station, is a point to walk from. */
export const stopAsPlace = ({ id, name, lat, lng, calls }) =>
  calls.length > 0 ? { kind: 'stop', id, name } : { kind: 'point', lat, lng, near: name };

const identityOf = ({ kind, id, name, lat, lng }) => [kind, id ?? name, lat, lng].join();

export const isSamePlace = (a, b) => identityOf(a) === identityOf(b);

/** A place as the planner takes it, or null when no bus in the network serves it. */
export const toTripEnd = (place, { network, placeOf, position }) => {
  if (place.kind === 'location') return { point: position };
  if (place.kind === 'point') return { point: { lat: place.lat, lng: place.lng } };

  const isMeant = (stop) =>
    place.kind === 'stop' ? stop.id === place.id : placeOf(stop).town === place.name;
  const stops = network.stops.filter((stop) => stop.calls.length > 0 && isMeant(stop));
  if (stops.length === 0) return null;
  return { stops: place.kind === 'town' ? mainStops(stops) : stops };
};
