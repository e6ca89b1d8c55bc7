import { readPoint } from './cells';
import { inKeyOrder } from './ordering';
import { riderStopNames } from '../names';

const STOPS = { file: 'stops.txt', columns: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'] };

export const readStops = async (feed) => {
  const stopById = new Map();
  await feed.readTable(STOPS, (id, name, lat, lng) => {
    const point = readPoint(lat, lng);
    if (!point || !name) return false;
    stopById.set(id, { id, name, ...point });
    return true;
  });

  const { items, indexes } = inKeyOrder(stopById);
  await feed.pace();
  const names = riderStopNames(items.map((stop) => stop.name));
  await feed.pace();
  const stops = items.map((stop, index) => ({ ...stop, name: names[index] }));
  return { stops, stopIndexes: indexes };
};
