import { tripsOn } from '../../src/transit/runningTrips';
import { nightRouteIds, noteOn } from '../../src/transit/tripNotes';
import { day, minutes, networkOf, service } from '../support/networks';

const TUESDAY = day('2026-10-06');

const row = (start, end, note, changes) => ({
  ...service(),
  direction: 'outbound',
  days: service(),
  start: minutes(start),
  end: minutes(end),
  notes: note ? [{ days: service(), ...note }] : [],
  ...changes,
});

const textFrom = (...rows) => {
  const network = networkOf([{ calls: 'A 08:00, B 08:30' }]);
  return noteOn(network, { 'route-L1': rows }, network.patterns[0].trips[0], TUESDAY)?.text;
};

test('a note finds the trip with its first time', () => {
  expect(
    textFrom(row('07:00', '07:30', { text: 'Other' }), row('08:00', '08:35', { text: 'Directo' }))
  ).toBe('Directo');
});

test.each([
  ['the other direction', { direction: 'return' }],
  ['other days', { days: service({ weekdays: [5] }) }],
  ['a season that is over', { lastDay: day('2026-08-31') }],
])('a note for %s is not attached', (_, changes) => {
  expect(textFrom(row('08:00', '08:30', { text: 'Directo' }, changes))).toBeUndefined();
});

test('between rows that start together, the last time decides', () => {
  expect(textFrom(row('08:00', '08:45'), row('08:00', '08:30', { text: 'Directo' }))).toBe(
    'Directo'
  );
});

test('between rows that cannot be told apart, nothing is attached', () => {
  expect(
    textFrom(row('08:00', '08:30', { text: 'Refuerzo' }), row('08:00', '08:30'))
  ).toBeUndefined();
});

describe.each(['01:00', '23:30'])('a weekend-only night bus at %s', (start) => {
  const network = {
    ...networkOf([{ calls: `A ${start}, B 23:59` }], { consortiumId: 3 }),
    nightNotes: { 'route-L1': [row(start, '23:59', { eveNightsOnly: true })] },
  };

  test('has its notes fetched with the feed', () => {
    expect(nightRouteIds(network)).toEqual(['route-L1']);
  });

  test('runs only on a Friday, a Saturday and a holiday’s eve', () => {
    const week = ['04', '05', '06', '07', '08', '09', '10'];
    const runs = (date) => tripsOn(network, network.patterns[0], day(`2027-01-${date}`)).length > 0;

    expect(week.filter(runs)).toEqual(['05', '08', '09']);
  });
});
