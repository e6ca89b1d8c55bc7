// Small stored timetables for tests of the transit rules.
import { DAY_MS } from '../../src/transit/days';
import { openNetwork } from '../../src/transit/network';

export const day = (isoDate) => Date.parse(isoDate) / DAY_MS;

export const instant = (isoInstant) => Date.parse(isoInstant);

export const minutes = (clockTime) => {
  const [hour, minute] = clockTime.split(':').map(Number);
  return hour * 60 + minute;
};

export const service = (changes) => ({
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  onHolidays: true,
  firstDay: day('2026-01-01'),
  lastDay: day('2027-12-31'),
  removedDays: [],
  ...changes,
});

/**
 * Each trip is `{ calls: 'A 08:00, B 08:10' }` with any of `line`, `direction`, `service`,
 * `noBoarding` and `noAlighting`. A stop's id is its name. Stops lie 11 km apart unless `stops`
 * gives one its own fields.
 */
export const timetableOf = (trips, { consortiumId = 1, stops = {}, localHolidays = [] } = {}) => {
  const callsOf = (trip) => trip.calls.split(', ').map((call) => call.split(' '));
  const stopIds = [...new Set(trips.flatMap(callsOf).map(([id]) => id))];
  const codes = [...new Set(trips.map(({ line = 'L1' }) => line))];
  return {
    consortiumId,
    localHolidays,
    stops: stopIds.map((id, at) => ({ id, name: id, lat: 37 + at / 10, lng: -6, ...stops[id] })),
    lines: codes.map((code) => ({ id: code, code, name: code, mode: 'bus' })),
    routes: codes.map((code, line) => ({ id: `route-${code}`, name: code, line })),
    services: trips.map((trip) => service(trip.service)),
    patterns: trips.map((trip, index) => ({
      route: codes.indexOf(trip.line ?? 'L1'),
      direction: trip.direction ?? 'outbound',
      shapeId: null,
      stops: callsOf(trip).map(([id]) => stopIds.indexOf(id)),
      noBoarding: trip.noBoarding ?? [],
      noAlighting: trip.noAlighting ?? [],
      trips: [{ service: index, minutes: callsOf(trip).map(([, time]) => minutes(time)) }],
    })),
  };
};

export const networkOf = (trips, options = {}) => openNetwork(timetableOf(trips, options), options);
