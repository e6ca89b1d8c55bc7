// npm run refresh-fares -- [PORTAL_URL]
import { writeFileSync } from 'node:fs';

import { fetchAllFares } from './fetchAllFares';
import bundledFares from '../../src/data/fares.json';
import { PORTAL_URL, createHttpDataSource } from '../../src/portal/httpDataSource';

const refreshFares = async (portalUrl = PORTAL_URL) => {
  const today = new Date().toISOString().slice(0, 10);
  const { fares, failures } = await fetchAllFares(
    createHttpDataSource(portalUrl),
    bundledFares,
    today
  );
  writeFileSync(
    require.resolve('../../src/data/fares.json'),
    `${JSON.stringify(fares, null, 2)}\n`
  );
  failures.forEach((failure) => console.error(`Not refreshed. ${failure}`));
  process.exitCode = failures.length > 0 ? 1 : 0;
};

refreshFares(process.argv[2]);
