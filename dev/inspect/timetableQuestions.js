import { departuresBetween } from '../../src/transit/departures';

const instantOf = (text) => {
  const instant = Date.parse(text);
  if (Number.isNaN(instant)) throw new Error(`${text} is not an ISO instant`);
  return instant;
};

const counts = (network) => ({ stops: network.stops.length, lines: network.lines.length });

const departures = (network, question) => {
  const stop = network.stopById.get(question.stop);
  if (!stop) throw new Error(`The feed has no stop ${question.stop}`);
  return departuresBetween(network, stop, instantOf(question.from), instantOf(question.until)).map(
    ({ time, line }) => ({ time: new Date(time).toISOString(), line: line.code })
  );
};

export default { counts, departures };
