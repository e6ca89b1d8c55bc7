// Small random networks with loops, overtaking trips, boarding limits, night trips and walks.
import { DAY_MINUTES } from '../../../../src/transit/days';
import { instantAt } from '../../../../src/transit/madridTime';
import { openNetwork } from '../../../../src/transit/network';
import { day, service } from '../../../support/networks';

const SEED = 2026;
const CASES = 200;

// Stops lie on one meridian, in steps of 480 m. Some are a walk apart, and two share a spot.
const STOP_STEPS = [0, 1, 3, 8, 8, 14, 15, 22, 30];
const pointAt = (steps) => ({ lat: 37 + steps * 0.00432, lng: -6 });

const SEVILLE = 1;
const GRANADA_WITH_NIGHT_CUT_OFF = 3;
const A_FRIDAY = day('2026-10-02');
const CLOCKS_GO_BACK = day('2026-10-25');

/** Park and Miller's generator: the same seed always gives the same draws. */
const createDraws = (seed) => {
  let state = seed;
  const between = (min, max) => {
    state = (state * 48271) % 2147483647;
    return min + (state % (max - min + 1));
  };
  return {
    between,
    oneOf: (...items) => items[between(0, items.length - 1)],
    several: (min, max, make) => Array.from({ length: between(min, max) }, make),
  };
};

// Trips start between 22:30 and 01:30, close enough to connect and to overtake.
const randomTrip = ({ between }, stops) => {
  const minutes = [between(1350, 1530) % DAY_MINUTES];
  while (minutes.length < stops.length) minutes.push(minutes.at(-1) + between(0, 20));
  return { service: between(0, 1), minutes };
};

const randomPattern = (draws) => {
  const { between, several } = draws;
  const stops = several(2, 5, () => between(0, STOP_STEPS.length - 1));
  return {
    route: 0,
    stops,
    noBoarding: several(0, 1, () => between(0, 4)),
    noAlighting: several(0, 1, () => between(0, 4)),
    trips: several(1, 6, () => randomTrip(draws, stops)),
  };
};

const randomNetwork = (draws) =>
  openNetwork({
    consortiumId: draws.oneOf(SEVILLE, GRANADA_WITH_NIGHT_CUT_OFF),
    stops: STOP_STEPS.map((steps, at) => ({ id: `S${at}`, name: `S${at}`, ...pointAt(steps) })),
    lines: [{ id: 'L1' }],
    routes: [{ id: 'R1', line: 0 }],
    services: [service(), service({ weekdays: [0, 1, 2, 3, 4] })],
    localHolidays: [],
    patterns: draws.several(4, 8, () => randomPattern(draws)),
  });

const randomRequest = ({ between, oneOf, several }, network) => {
  const randomEnd = () =>
    between(1, 4) === 1
      ? { point: pointAt(between(0, 30)) }
      : { stops: several(1, 2, () => oneOf(...network.stops)) };
  const date = oneOf(A_FRIDAY, CLOCKS_GO_BACK - 1, CLOCKS_GO_BACK);
  return {
    origin: randomEnd(),
    destination: randomEnd(),
    time: instantAt(date, between(1300, 1620)),
  };
};

/** Calls `check(network, request)` on the same cases each time. */
export const forRandomCases = (arriveBy, check) => {
  const draws = createDraws(SEED);
  for (let count = 0; count < CASES; count++) {
    const network = randomNetwork(draws);
    check(network, { ...randomRequest(draws, network), arriveBy });
  }
};
