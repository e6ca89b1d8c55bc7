import { fetchAllFares } from '../../scripts/fares/fetchAllFares';
import { createHttpDataSource } from '../../src/portal/httpDataSource';
import { serve } from '../support/loopback';
import { portalWith } from '../support/portals';

const OLD = { date: '2026', rows: [{ jumps: 0, cashEur: 1, cardEur: 0.5 }] };

const refreshFrom = async (portal) => {
  const url = await serve(async (request, response) =>
    response.end(await portal.getReply(request.url.replace('/Consorcios', '')))
  );
  return fetchAllFares(createHttpDataSource(url), { 4: { intercity: OLD } }, '2027-01-07');
};

test('bundled fares give way to the portal’s, with the day’s date', async () => {
  const { date, rows } = (await refreshFrom(portalWith())).fares[4].intercity;

  expect(date).toBe('2027-01-07');
  expect(rows[0]).toEqual({ jumps: 0, cashEur: 1.5, cardEur: 0.6 });
});

test('a table with a malformed reply is reported and left as it was', async () => {
  const { fares, failures } = await refreshFrom(
    portalWith({ '/4/tarifas_interurbanas': { error: 'Mal' } })
  );

  expect(fares[4].intercity).toEqual(OLD);
  expect(failures).toEqual([expect.stringMatching(/^Consortium 4, intercity/)]);
});
