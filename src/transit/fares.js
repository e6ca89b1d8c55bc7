import { remember } from './remember';

/** The portal may list a pair of zones in only one order. Jumps cannot be worked out from the letters. */
export const jumpsBetween = (pairs, zoneA, zoneB) => {
  const find = (from, to) => pairs.find((pair) => pair.from === from && pair.to === to);
  return (find(zoneA, zoneB) ?? find(zoneB, zoneA))?.jumps;
};

export const fareBetween = ({ intercity, jumps }, zoneA, zoneB) => {
  const crossed = jumpsBetween(jumps, zoneA, zoneB);
  return intercity.find((fare) => fare.jumps === crossed);
};

/** Ferries have their own fares, outside the jump table. */
export const fareOfRide = (fares, { trip, from, to }, placeOf) =>
  trip.pattern.line.mode === 'ferry'
    ? undefined
    : fareBetween(fares, placeOf(from).zone, placeOf(to).zone);

// Whole tenths of a cent, because 4.27 / 0.61 falls just short of 7 in floating point.
const toMills = (euros) => Math.round(euros * 1000);

export const tripsCovered = (balanceEur, cardEur) =>
  Math.max(0, Math.floor(toMills(balanceEur) / toMills(cardEur)));

/** Each zone as `{ id, name, towns }`, the towns with most stops first. */
export const zonesWithTowns = (zones, listedStops) => {
  const stopCountsByZone = new Map(zones.map(({ id }) => [id, new Map()]));
  for (const { zone, town } of listedStops.filter((stop) => stop.zone && stop.town)) {
    const stopCounts = remember(stopCountsByZone, zone, () => new Map());
    stopCounts.set(town, (stopCounts.get(town) ?? 0) + 1);
  }
  return [...stopCountsByZone.keys()].sort().map((id) => ({
    id,
    name: zones.find((zone) => zone.id === id)?.name ?? '',
    towns: [...stopCountsByZone.get(id)].sort((a, b) => b[1] - a[1]).map(([town]) => town),
  }));
};
