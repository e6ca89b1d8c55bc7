import { foldText } from './foldText';
import { createGrid } from './grid';
import { nearestWithin } from './nearest';
import { remember } from './remember';

const BORROW_METRES = 2000;
const UNKNOWN = { town: null, zone: null };

/**
 * Gives `placeOf(stop)`, the stop's `{ town, zone }`. The portal lists only one side of most roads,
 * so a stop that it lacks borrows from its namesake, or else from the nearest stop.
 */
export const createPlaceFinder = (listedStops) => {
  const places = new Map(listedStops.map((stop) => [stop.id, stop]));
  const around = createGrid(listedStops, BORROW_METRES);
  const foldedNames = new Map();
  const nameOf = ({ name }) => remember(foldedNames, name, foldText);

  const borrowFor = (stop) => {
    const name = nameOf(stop);
    const namesakes = around(stop).filter((listed) => nameOf(listed) === name);
    return (
      nearestWithin(namesakes, stop, BORROW_METRES) ??
      nearestWithin(around(stop), stop, BORROW_METRES) ??
      UNKNOWN
    );
  };

  return (stop) => remember(places, stop.id, () => borrowFor(stop));
};
