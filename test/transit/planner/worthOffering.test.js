import { along, plan, requestOn } from './support/examples';
import { earliestArrival } from '../../../src/transit/planner/bestTimes';
import { instant, networkOf } from '../../support/networks';

const directOrChangeArrivingAt = (time) =>
  networkOf([{ calls: 'A 08:00, B 08:10, Z 09:00' }, { calls: `B 08:20, Z ${time}` }]);

test('a change that saves two minutes is not offered', () => {
  expect(plan(directOrChangeArrivingAt('08:58')).indirect).toEqual([]);
});

test('a change that saves ten minutes is offered', () => {
  expect(plan(directOrChangeArrivingAt('08:50')).indirect).toHaveLength(1);
});

test('the earliest arrival counts journeys that are not offered', () => {
  const network = directOrChangeArrivingAt('08:58');

  expect(earliestArrival(network, requestOn(network))).toBe(instant('2026-10-05T08:58+02:00'));
});

test('a night at a bus stop is not offered when the morning bus arrives soon after', () => {
  const network = networkOf([
    { calls: 'A 22:00, B 22:20' },
    { calls: 'B 06:00, Z 06:30' },
    { calls: 'A 06:10, Z 07:00' },
  ]);

  expect(plan(network, { at: '21:00' }).indirect).toEqual([]);
});

test('the walk takes the place of a bus that needs more walking', () => {
  const network = networkOf([{ calls: 'B 08:00, C 08:05' }], {
    stops: { B: along(-600), C: along(1700) },
  });

  const { indirect, walk } = plan(network, {
    origin: { point: along(0) },
    destination: { point: along(1100) },
  });

  expect({ indirect, minutes: walk.minutes }).toEqual({ indirect: [], minutes: 19 });
});

test('riding away and back is not offered to a stop down the street', () => {
  const trips = [{ calls: 'A 08:00, T 08:20' }, { calls: 'T 08:30, Z 08:50' }];

  expect(plan(networkOf(trips, { stops: { A: along(0), Z: along(200) } })).indirect).toEqual([]);
});
