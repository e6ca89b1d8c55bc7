import { ridesOf } from './journeys';
import { planTrip } from './planTrip';
import { walksFromEnd } from './walks';
import { whyNoJourney } from './whyNoJourney';
import { isPublishedOn, serviceDayAt } from '../calendar';
import { uniqueBy } from '../uniqueBy';

// Trips that differ only before or after the ride make the same journey.
const identityOf = (journey) => {
  const [{ trip, from }] = ridesOf(journey);
  return [journey.departAt, journey.arriveAt, trip.pattern.line.id, from.id].join();
};

/** Lines near both ends that the search could not use, though they may be running. */
const findUnpublishedLines = (network, { origin, destination, time }) => {
  const day = serviceDayAt(network, time);
  const unpublished = network.lines.filter((line) => !isPublishedOn(line, day));
  const [nearOrigin, nearDestination] = [origin, destination].map(
    (end) => new Set(walksFromEnd(network, end).map(({ to }) => to))
  );
  const callsAtAny = (line, stops) =>
    line.patterns.some((pattern) => pattern.stops.some((stop) => stops.has(stop)));
  return unpublished.filter(
    (line) => callsAtAny(line, nearOrigin) && callsAtAny(line, nearDestination)
  );
};

/** planTrip's options as the screen lists them at `now`, with `unpublishedLines` and, if there are none, `whyEmpty`. */
export const planForRider = (network, request, now) => {
  const found = planTrip(network, request);
  const toList = (journeys) => {
    const distinct = uniqueBy(journeys, identityOf);
    if (!request.arriveBy) return distinct;
    // The last one to make it comes first. A time in the past is only a question, so nothing has left.
    return distinct.filter(({ departAt }) => departAt >= now || request.time < now).reverse();
  };

  const plan = { direct: toList(found.direct), indirect: toList(found.indirect), walk: found.walk };
  const isEmpty = ({ direct, indirect, walk }) => direct.length + indirect.length === 0 && !walk;
  if (!isEmpty(plan)) return { ...plan, unpublishedLines: findUnpublishedLines(network, request) };
  return {
    ...plan,
    unpublishedLines: [],
    whyEmpty: isEmpty(found) ? whyNoJourney(network, request) : 'tooLate',
  };
};
