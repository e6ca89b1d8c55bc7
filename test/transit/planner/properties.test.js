import {
  CHANGE_MS,
  everyRide,
  placesOf,
  unbeatenJourneys,
  walkMs,
  windowOf,
} from './support/exhaustiveSearch';
import { forRandomCases } from './support/randomCases';
import { metresBetween } from '../../../src/transit/distance';
import { bestTimes, earliestArrival } from '../../../src/transit/planner/bestTimes';
import { changesOf, metresWalked } from '../../../src/transit/planner/journeys';
import { openSearch } from '../../../src/transit/planner/openSearch';
import { planTrip } from '../../../src/transit/planner/planTrip';
import { traceJourney } from '../../../src/transit/planner/traceJourney';

const summaryOfFound = (journey) =>
  [
    journey.departAt,
    journey.arriveAt,
    changesOf(journey) + 1,
    Math.round(metresWalked(journey)),
  ].join();

const summaryOfListed = ({ departAt, arriveAt, rides, metres }) =>
  [departAt, arriveAt, rides, Math.round(metres)].join();

const unbeatenSummaries = (network, request) =>
  unbeatenJourneys(network, request).map(summaryOfListed);

const expectRideable = (network, request, { departAt, arriveAt, legs }) => {
  const [opensAt, closesAt] = windowOf(request);
  expect([departAt, arriveAt]).toEqual([legs[0].departAt, legs.at(-1).arriveAt]);
  expect(departAt).toBeGreaterThanOrEqual(opensAt);
  expect(arriveAt).toBeLessThanOrEqual(closesAt);
  expect(placesOf(request.origin).includes(legs[0].from)).toBe(true);
  expect(placesOf(request.destination).includes(legs.at(-1).to)).toBe(true);
  expect(legs.map(({ kind }) => kind).join('')).toMatch(/^(walk)?(ride(walk)?){1,3}$/);

  const realRides = everyRide(network, request);
  let readyAt = departAt;
  legs.forEach((leg, at) => {
    const before = legs[at - 1];
    expect(!before || (before.to === leg.from && before.arriveAt <= leg.departAt)).toBe(true);
    if (leg.kind === 'walk') {
      expect(leg.metres).toBeCloseTo(metresBetween(leg.from, leg.to));
      expect(leg.arriveAt - leg.departAt).toBe(walkMs(leg.metres));
      readyAt += walkMs(leg.metres);
    } else {
      const isThisLeg = (ride) => Object.keys(ride).every((field) => ride[field] === leg[field]);
      expect(realRides.some(isThisLeg)).toBe(true);
      expect(leg.departAt).toBeGreaterThanOrEqual(readyAt);
      readyAt = leg.arriveAt + CHANGE_MS;
    }
  });
};

test('the earliest arrival is that of an exhaustive search', () => {
  forRandomCases(false, (network, request) => {
    const [first] = unbeatenJourneys(network, request);

    expect(earliestArrival(network, request)).toBe(first?.arriveAt ?? null);
  });
});

describe.each([
  ['leaving at a time', false],
  ['arriving by a time', true],
])('%s', (_, arriveBy) => {
  test('the search finds exactly the unbeaten journeys, each with the least walking', () => {
    forRandomCases(arriveBy, (network, request) => {
      const search = openSearch(network, request);

      const found = [...bestTimes(network, search, arriveBy)].map((times) =>
        traceJourney(network, search, times)
      );

      expect(found.map(summaryOfFound).sort()).toEqual(unbeatenSummaries(network, request).sort());
    });
  });

  test('no journey beats one that is offered with a walk or a change', () => {
    expect.hasAssertions();
    forRandomCases(arriveBy, (network, request) => {
      const offered = planTrip(network, request).indirect.map(summaryOfFound);

      const unbeaten = unbeatenSummaries(network, request);
      for (const journey of offered) expect(unbeaten).toContain(journey);
    });
  });

  test('the direct options are the ten trips that arrive nearest to the time', () => {
    forRandomCases(arriveBy, (network, request) => {
      const rides = everyRide(network, request)
        .filter(
          ({ from, to }) =>
            request.origin.stops?.includes(from) && request.destination.stops?.includes(to)
        )
        .sort((a, b) => a.arriveAt - b.arriveAt);
      const arrivals = rides
        .filter(
          (ride) => ride === rides.find(({ trip, day }) => trip === ride.trip && day === ride.day)
        )
        .map(({ arriveAt }) => arriveAt);

      const { direct } = planTrip(network, request);

      expect(direct.map(({ arriveAt }) => arriveAt)).toEqual(
        arriveBy ? arrivals.slice(-10) : arrivals.slice(0, 10)
      );
    });
  });

  test('every journey offered can really be ridden', () => {
    expect.hasAssertions();
    forRandomCases(arriveBy, (network, request) => {
      const { direct, indirect } = planTrip(network, request);

      for (const journey of [...direct, ...indirect]) expectRideable(network, request, journey);
    });
  });

  test('something is offered whenever a journey exists', () => {
    forRandomCases(arriveBy, (network, request) => {
      const { direct, indirect, walk } = planTrip(network, request);
      const offersSomething = direct.length + indirect.length > 0 || walk !== null;

      expect(offersSomething || unbeatenJourneys(network, request).length === 0).toBe(true);
    });
  });
});
