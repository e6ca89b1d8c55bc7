// A small GTFS feed, written as the portal writes it. A table is a list of lines, header first.
import { strToU8, zipSync } from 'fflate';

export const TABLES = {
  stops: [
    'stop_id,stop_name,stop_lat,stop_lon',
    '1_1,"Plaza De Armas",37.39212345678901,-6.004212345678901',
    '1_2,"Camas",37.4,-6.03',
    '1_3,"Guillena",37.54,-6.05',
    '2_1,"Terminal",36.53,-6.29',
    '2_2,"El Puerto V",36.59,-6.22',
  ],
  routes: [
    'route_id,agency_id,route_short_name,route_long_name,route_type',
    '1_236,CTMAS,"1770","M-177 Guillena - Sevilla (Por Camas)",3',
    '2_40,CMTBC,"B-042","Cádiz - El Puerto",4',
  ],
  calendar: [
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
    '1_sun,0,0,0,0,0,0,1,20260901,20270630',
    '1_week,1,1,1,1,1,0,0,20260901,20270630',
    '2_all,1,1,1,1,1,1,1,20260101,20261231',
  ],
  calendar_dates: ['service_id,date,exception_type', '2_all,20261007,1'],
  trips: [
    'route_id,service_id,trip_id,trip_headsign,direction_id,shape_id',
    '1_236,1_week,1_a,,0,1_236_I',
    '2_40,2_all,2_a,,1,2_40_V',
  ],
  stop_times: [
    'trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type',
    '1_a,08:00:00,08:00:00,1_3,1,0,0',
    '1_a,08:20:00,08:20:00,1_2,2,0,0',
    '1_a,08:35:00,08:35:00,1_1,10,0,0',
    '2_a,09:00:00,09:00:00,2_2,1,0,0',
    '2_a,09:30:00,09:30:00,2_1,2,0,0',
  ],
  shapes: [
    'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
    '1_236_I,37.54,-6.05,0',
    '1_236_I,37.39212,-6.00421,10',
    '2_40_V,36.59,-6.22,1',
    '2_40_V,36.53,-6.29,2',
  ],
};

/** The tables above, with the rows of each `{ table: [line] }` added. */
export const tablesWith = (...additions) =>
  Object.fromEntries(
    Object.entries(TABLES).map(([name, lines]) => [
      name,
      [...lines, ...additions.flatMap((rows) => rows[name] ?? [])],
    ])
  );

/** The rows of one more Seville trip. A call is `'1_3 08:00'`, or `'1_3 08:00 1,0'` with limits. */
export const tripRows = (
  id,
  calls,
  { route = '1_236', service = '1_week', direction = 0 } = {}
) => ({
  trips: [`${route},${service},${id},,${direction},`],
  stop_times: calls.map((call, sequence) => {
    const [stop, time, limits = '0,0'] = call.split(' ');
    return `${id},${time}:00,${time}:00,${stop},${sequence},${limits}`;
  }),
});

/** A table set to null is left out. `toText` joins a table's lines, and `level` 0 packs nothing. */
export const zipOf = (tables, { toText = (lines) => `${lines.join('\n')}\n`, level = 6 } = {}) => {
  const files = Object.entries(tables)
    .filter(([, lines]) => lines)
    .map(([name, lines]) => [`${name}.txt`, strToU8(toText(lines))]);
  return zipSync(Object.fromEntries(files), { level, mtime: '2026-09-29T12:00' });
};

export const feedWith = (...additions) => zipOf(tablesWith(...additions));

/** A feed whose stop times take many steps to read. */
export const longFeed = (tripCount) =>
  feedWith(
    ...Array.from({ length: tripCount }, (_, at) => tripRows(`1_${at}`, ['1_1 10:00', '1_2 10:15']))
  );
