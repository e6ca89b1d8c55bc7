import { strToU8, zipSync } from 'fflate';

import { clockTime } from '../../src/transit/days';

const HEADERS = {
  routes: 'route_id,route_short_name,route_long_name,route_type',
  stops: 'stop_id,stop_name,stop_lat,stop_lon',
  trips: 'route_id,service_id,trip_id,trip_headsign,direction_id,shape_id',
  stop_times: 'trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type',
  calendar:
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
  calendar_dates: 'service_id,date,exception_type',
  shapes: 'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
};

// A bend between each two stops, so that a shape is more than straight lines.
const roadThrough = (stops) =>
  stops.flatMap((stop, position) => {
    const next = stops[position + 1];
    return next
      ? [stop, { lat: (stop.lat + next.lat * 2) / 3, lng: (stop.lng + next.lng) / 2 }]
      : [stop];
  });

/** The text of each GTFS table, by file name. As in the real feed, trams are missing and inner quotes are bare. */
export const sampleTables = (networks, { endDate = '20991231' } = {}) => {
  const tables = Object.fromEntries(
    Object.entries(HEADERS).map(([name, header]) => [name, new Set([header])])
  );
  const add = (table, ...cells) => tables[table].add(cells.join(','));

  const addWay = (prefixed, line, { stops, trips }, direction) => {
    const routeId = prefixed(line.id);
    const shapeId = `${routeId}_${'IV'[direction]}`;
    add('routes', routeId, `"${line.code}"`, `"${line.name}"`, 3);
    stops.forEach(({ id, name, lat, lng }) => add('stops', prefixed(id), `"${name}"`, lat, lng));
    roadThrough(stops).forEach(({ lat, lng }, order) => add('shapes', shapeId, lat, lng, order));

    trips.forEach(({ days, calls }, number) => {
      const serviceId = `${routeId}_${days}`;
      const tripId = `${shapeId}_${number}`;
      const flags = [...days.slice(0, 7)].map((letter) => Number(letter !== '-'));
      add('calendar', serviceId, ...flags, '20000101', endDate);
      add('trips', routeId, serviceId, tripId, '', direction, shapeId);
      calls.forEach(({ stop, minute }, position) => {
        const time = `${clockTime(minute)}:00`;
        add('stop_times', tripId, time, time, prefixed(stop.id), position + 1, 0, 0);
      });
    });
  };

  for (const { consortiumId, lines } of networks) {
    for (const line of lines.filter(({ isTram }) => !isTram)) {
      line.ways.forEach((way, direction) =>
        addWay((id) => `${consortiumId}_${id}`, line, way, direction)
      );
    }
  }
  return Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [`${name}.txt`, `${[...rows].join('\n')}\n`])
  );
};

export const zipTables = (tables) =>
  zipSync(Object.fromEntries(Object.entries(tables).map(([name, text]) => [name, strToU8(text)])), {
    level: 1,
  });
