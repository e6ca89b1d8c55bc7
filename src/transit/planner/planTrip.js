import { bestTimes } from './bestTimes';
import { directJourneys } from './directJourneys';
import { byArrival } from './journeys';
import { openSearch } from './openSearch';
import { traceJourney } from './traceJourney';
import { MAX_WALK_METRES, walkBetweenEnds } from './walks';
import { isOutdoneBy, isOutdoneByWalk } from './worthOffering';

const MAX_INDIRECT = 5;

// Where a direct line or a short walk is always best, looking further would search the whole day.
const MAX_CANDIDATES = 12;

const worthwhileIndirect = (candidates, direct, walk) => {
  const byBus = candidates.filter((journey) => !isOutdoneByWalk(journey, walk));
  const options = [...direct, ...byBus];
  return byBus.filter(
    (journey) => journey.legs.length > 1 && !options.some((other) => isOutdoneBy(journey, other))
  );
};

/**
 * The options for a request `{ origin, destination, time, arriveBy }`. An end is `{ stops }`, any
 * of which will do, or `{ point }`.
 *
 *   direct:   journeys on one trip from stop to stop, by arrival
 *   indirect: journeys with a walk or a change, by arrival
 *   walk:     the whole way on foot, when that is in range or takes the place of a journey
 */
export const planTrip = (network, request) => {
  const search = openSearch(network, request);
  const direct = directJourneys(network, search, request);
  const { metres, minutes } = walkBetweenEnds(request.origin, request.destination);
  const walk = { metres, minutes };

  const candidates = [];
  let indirect = [];
  for (const times of bestTimes(network, search, request.arriveBy)) {
    candidates.push(traceJourney(network, search, times));
    indirect = worthwhileIndirect(candidates, direct, walk);
    // One more than is shown, since it may outdo the one before it.
    if (indirect.length > MAX_INDIRECT || candidates.length === MAX_CANDIDATES) break;
  }

  const offersWalk =
    metres <= MAX_WALK_METRES || candidates.some((journey) => isOutdoneByWalk(journey, walk));
  return {
    direct,
    indirect: indirect.slice(0, MAX_INDIRECT).sort(byArrival),
    walk: offersWalk ? walk : null,
  };
};
