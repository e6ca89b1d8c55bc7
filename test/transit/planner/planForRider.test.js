import { planForRider } from '../../../src/transit/planner/planForRider';
import { day, instant, networkOf } from '../../support/networks';

const at = (time) => instant(`2026-10-05T${time}+02:00`);

const plan = (trips, { time = '07:00', arriveBy, now = '07:00' } = {}) => {
  const network = networkOf(trips);
  const [origin, destination] = ['A', 'B'].map((id) => ({ stops: [network.stopById.get(id)] }));
  return planForRider(network, { origin, destination, time: at(time), arriveBy }, at(now));
};

test('an unpublished line between the ends is named beside the journeys found', () => {
  const expired = { lastDay: day('2026-09-30') };
  const { unpublishedLines } = plan([
    { calls: 'A 08:00, B 09:00' },
    { calls: 'A 08:00, B 08:20', line: 'Express', service: expired },
    { calls: 'A 08:00, C 08:20', line: 'Elsewhere', service: expired },
  ]);

  expect(unpublishedLines.map(({ code }) => code)).toEqual(['Express']);
});

test('trips that differ only beyond the destination are one option', () => {
  expect(
    plan([{ calls: 'A 08:00, B 08:20' }, { calls: 'A 08:00, B 08:20, C 08:30' }]).direct
  ).toHaveLength(1);
});

test('when every bus that would arrive in time has left, it is too late', () => {
  expect(
    plan([{ calls: 'A 08:00, B 08:20' }], { time: '09:00', arriveBy: true, now: '08:05' }).whyEmpty
  ).toBe('tooLate');
});
