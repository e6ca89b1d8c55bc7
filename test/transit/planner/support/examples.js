import { instantAt, wallClockAt } from '../../../../src/transit/madridTime';
import { planTrip } from '../../../../src/transit/planner/planTrip';
import { day, minutes } from '../../../support/networks';

const METRES_PER_DEGREE = 111195;

const A_MONDAY = '2026-10-05';

/** A point some metres along a straight road, far from the stops that are given no position. */
export const along = (metres) => ({ lat: 37 + metres / METRES_PER_DEGREE, lng: -5 });

export const stopsNamed = (network, ...ids) => ({
  stops: ids.map((id) => network.stopById.get(id)),
});

/** From stop A to stop Z at 07:00 on a Monday, unless `changes` says otherwise. */
export const requestOn = (network, { date = A_MONDAY, at = '07:00', ...changes } = {}) => ({
  origin: stopsNamed(network, 'A'),
  destination: stopsNamed(network, 'Z'),
  time: instantAt(day(date), minutes(at)),
  arriveBy: false,
  ...changes,
});

const clockTime = (instant) =>
  new Date(wallClockAt(instant).minutes * 60000).toISOString().slice(11, 16);

const describeLeg = ({ kind, from, to, departAt, arriveAt }) =>
  `${kind} ${from.id ?? 'point'} ${clockTime(departAt)} ${to.id ?? 'point'} ${clockTime(arriveAt)}`;

const describeJourney = ({ legs }) => legs.map(describeLeg).join(', ');

/** The planner's answer, with each journey as text such as 'ride A 08:00 Z 08:30'. */
export const plan = (network, changes) => {
  const { direct, indirect, walk } = planTrip(network, requestOn(network, changes));
  return { direct: direct.map(describeJourney), indirect: indirect.map(describeJourney), walk };
};
