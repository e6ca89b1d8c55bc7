import { remember } from './remember';
import { countTrips } from './stopLines';
import { toSearchText } from './textSearch';

/** Search indexes of some stops and of their towns, the busiest first. */
export const indexStops = (stops, placeOf) => {
  const townTexts = new Map();
  // The municipality completes a short name: the town "Jerez" is in "Jerez de la Frontera".
  const townTextOf = ({ town, municipality }) =>
    town ? remember(townTexts, town, () => toSearchText(`${town} ${municipality}`)) : '';
  const indexedStops = stops
    .map((stop) => ({ stop, trips: countTrips(stop.calls) }))
    .sort((a, b) => b.trips - a.trips)
    .map(({ stop }) => ({ item: stop, text: toSearchText(stop.name) + townTextOf(placeOf(stop)) }));
  return { stops: indexedStops, towns: [...townTexts].map(([item, text]) => ({ item, text })) };
};
