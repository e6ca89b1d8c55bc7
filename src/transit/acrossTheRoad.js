import { foldText } from './foldText';
import { nearest } from './nearest';

const NEIGHBOURS = 6;
const NAMESAKE_METRES = 300;
const FACING_METRES = 80;

const servesTheOtherWay = (stop, other) =>
  stop.calls.some(({ pattern }) =>
    other.calls.some(
      (call) => call.pattern.line === pattern.line && call.pattern.direction !== pattern.direction
    )
  );

/** The stop for the way back: a namesake close by, or a facing stop of the same line. */
export const stopAcrossTheRoad = (network, stop) => {
  const neighbours = nearest(network.stops, stop, NEIGHBOURS).filter(
    ({ place }) => place.id !== stop.id
  );
  const isNamesake = ({ place, metres }) =>
    metres <= NAMESAKE_METRES && foldText(place.name) === foldText(stop.name);
  const isFacing = ({ place, metres }) => metres <= FACING_METRES && servesTheOtherWay(stop, place);
  return (neighbours.find(isNamesake) ?? neighbours.find(isFacing))?.place;
};
