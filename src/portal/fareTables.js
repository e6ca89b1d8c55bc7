import { fetchIntercityFares } from './rest/intercityFares';
import { fetchJumps } from './rest/jumps';
import { fetchUrbanFares } from './rest/urbanFares';
import { fetchZones } from './rest/zones';

/** How each table of src/data/fares.json is fetched. */
export const FARE_TABLES = {
  intercity: fetchIntercityFares,
  urban: fetchUrbanFares,
  zones: fetchZones,
  jumps: fetchJumps,
};
