import { foldText } from './foldText';
import { nearestWithin } from './nearest';
import { remember } from './remember';

const BORROW_METRES = 2000;
// A little over 2 km, in latitude and in Andalusia's longitude.
const CELL_DEGREES = 0.025;
const UNKNOWN = { town: null, zone: null };

const cellOf = ({ lat, lng }, north = 0, east = 0) =>
  `${Math.floor(lat / CELL_DEGREES) + north} ${Math.floor(lng / CELL_DEGREES) + east}`;

const cellsAround = (point) =>
  [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => cellOf(point, north, east)));

/**
 * Gives `placeOf(stop)`, the stop's `{ town, zone }`. The portal lists only one side of most roads,
 * so a stop that it lacks borrows from its namesake, or else from the nearest stop.
 */
export const createPlaceFinder = (listedStops) => {
  const places = new Map(listedStops.map((stop) => [stop.id, stop]));
  let byName;
  let byCell;

  const namesakeOf = (stop) => {
    byName ??= Object.groupBy(listedStops, ({ name }) => foldText(name));
    return nearestWithin(byName[foldText(stop.name)] ?? [], stop, BORROW_METRES);
  };

  const neighbourOf = (stop) => {
    byCell ??= Object.groupBy(listedStops, (listed) => cellOf(listed));
    return nearestWithin(
      cellsAround(stop).flatMap((cell) => byCell[cell] ?? []),
      stop,
      BORROW_METRES
    );
  };

  return (stop) =>
    remember(places, stop.id, () => namesakeOf(stop) ?? neighbourOf(stop) ?? UNKNOWN);
};
