import consortiums from '../../src/data/consortiums.json';
import { FARE_TABLES } from '../../src/portal/fareTables';
import { openPortal } from '../../src/portal/openPortal';

/** Every consortium's fare tables, dated `date`. A table that fails keeps its `previous` rows and date. */
export const fetchAllFares = async (dataSource, previous, date) => {
  const fares = {};
  const failures = [];
  for (const { id } of consortiums) {
    fares[id] = { ...previous[id] };
    for (const [table, fetchRows] of Object.entries(FARE_TABLES)) {
      try {
        fares[id][table] = { date, rows: await fetchRows(openPortal(dataSource, id)) };
      } catch (error) {
        failures.push(`Consortium ${id}, ${table}: ${error.message}`);
      }
    }
  }
  return { fares, failures };
};
