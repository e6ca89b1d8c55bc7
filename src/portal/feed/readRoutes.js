import { inKeyOrder } from './ordering';
import { identifyLine } from '../names';

const ROUTES = {
  file: 'routes.txt',
  columns: ['route_id', 'route_short_name', 'route_long_name', 'route_type'],
};
const MODE_BY_TYPE = new Map([
  ['0', 'tram'],
  ['1', 'metro'],
  ['2', 'train'],
  ['4', 'ferry'],
]);

/** Routes are `{ id, line }`, where `line` is the line as this route alone would describe it. */
export const readRoutes = async (feed) => {
  const routeById = new Map();
  await feed.readTable(ROUTES, (id, shortName, longName, type) => {
    const line = identifyLine(feed.consortiumId, shortName, longName);
    if (!line.code) return false;
    routeById.set(id, { id, line: { ...line, mode: MODE_BY_TYPE.get(type) ?? 'bus' } });
    return true;
  });

  const { items, indexes } = inKeyOrder(routeById);
  return { routes: items, routeIndexes: indexes };
};
