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

/** The stop for the way back: a namesake or facing stop in the other direction, or any namesake. */
export const stopAcrossTheRoad = (network, stop) => {
  const neighbours = nearest(network.stops, stop, NEIGHBOURS).filter(
    ({ place }) => place.id !== stop.id
  );
  const isNamesake = ({ place, metres }) =>
    metres <= NAMESAKE_METRES && foldText(place.name) === foldText(stop.name);
  const isFacing = ({ metres }) => metres <= FACING_METRES;
  const goingBack = neighbours.filter(({ place }) => servesTheOtherWay(stop, place));
  return (goingBack.find(isNamesake) ?? goingBack.find(isFacing) ?? neighbours.find(isNamesake))
    ?.place;
};
