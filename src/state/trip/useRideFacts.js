import { destinationOf } from '../../transit/destination';
import { fareOfRide } from '../../transit/fares';
import { ridesOf } from '../../transit/planner/journeys';
import { useNetwork } from '../network/NetworkContext';
import { useJumpFares } from '../useFares';
import { useTripNotes } from '../useTripNotes';

/** What is told about the rides of some journeys: `factsOf(ride)` is `{ destination, fare, note }`. */
export const useRideFacts = (journeys) => {
  const { network, placeOf } = useNetwork();
  const fares = useJumpFares();
  const rides = journeys.flatMap(ridesOf);
  const routeIds = rides.map(({ trip }) => trip.pattern.route.id);
  const noteOn = useTripNotes(network, routeIds);

  const findFacts = (ride) => ({
    destination: destinationOf(ride.trip.pattern, ride.fromPosition, placeOf),
    fare: fareOfRide(fares, ride, placeOf),
    note: noteOn(ride.trip, ride.day),
  });
  const factsByRide = new Map(rides.map((ride) => [ride, findFacts(ride)]));
  const factsOf = (ride) => factsByRide.get(ride);

  return { factsOf, routeIds, hasFares: rides.some((ride) => factsOf(ride).fare) };
};
