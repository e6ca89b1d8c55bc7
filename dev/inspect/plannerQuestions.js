import { earliestArrival } from '../../src/transit/planner/bestTimes';
import { planTrip } from '../../src/transit/planner/planTrip';

const requestOf = (network, question) => {
  const endAt = (id) => {
    if (network.stopById.has(id)) return { stops: [network.stopById.get(id)] };
    throw new Error(`Consortium ${network.consortiumId} has no stop ${id}`);
  };
  const time = Date.parse(question.at);
  if (Number.isNaN(time)) throw new Error('"at" must be an ISO instant');
  return { origin: endAt(question.origin), destination: endAt(question.destination), time };
};

const arrival = (instant) => ({ arriveAt: instant && new Date(instant).toISOString() });

const direct = (network, question) =>
  planTrip(network, requestOf(network, question)).direct.map(({ arriveAt }) => arrival(arriveAt));

const earliest = (network, question) =>
  arrival(earliestArrival(network, requestOf(network, question)));

export default { direct, earliest };
