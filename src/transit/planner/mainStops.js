import { metresBetween } from '../distance';

const CENTRE_METRES = 300;

const tripsAt = (stop) => stop.calls.reduce((sum, { pattern }) => sum + pattern.trips.length, 0);

/** The stops that stand for a town as an end of a journey. */
export const mainStops = (stops) => {
  const [busiest] = [...stops].sort((a, b) => tripsAt(b) - tripsAt(a));
  return stops.filter((stop) => metresBetween(stop, busiest) <= CENTRE_METRES);
};
