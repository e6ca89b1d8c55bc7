// Walks through the browser preview on a recorded portal and saves each screen into screenshots/.
import { spawn } from 'node:child_process';
import { setTimeout as wait } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { createRider } from './createRider';
import { WALKS } from './walks';
import { serveRecordedPortal } from '../../dev/recordedPortal/serveRecordedPortal';
import { launchChromium } from '../launchChromium';

const PREVIEW_PORT = 8391;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const { values: options, positionals: walkNames } = parseArgs({
  allowPositionals: true,
  options: {
    portal: { type: 'string', default: '../shared/portal' },
    language: { type: 'string', default: 'es' },
    theme: { type: 'string', default: 'light' },
    size: { type: 'string', default: '390x844' },
  },
});

const isPreviewUp = () =>
  fetch(`${PREVIEW_URL}/status`).then(
    ({ ok }) => ok,
    () => false
  );

/** Starts the dev server unless one is running, and gives the function that stops it. */
const startPreview = async () => {
  if (await isPreviewUp()) return () => {};
  const server = spawn('npm', ['run', 'dev', '--', '--localhost', '--port', PREVIEW_PORT], {
    stdio: 'ignore',
    detached: true,
  });
  while (!(await isPreviewUp())) {
    if (server.exitCode !== null) throw new Error('`npm run dev` did not start');
    await wait(500);
  }
  return () => process.kill(-server.pid);
};

const takeWalk = async (browser, portalUrl, name) => {
  const { now, usesSample, steps } = WALKS[name];
  const [width, height] = options.size.split('x').map(Number);
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    locale: options.language,
    colorScheme: options.theme,
    // A visitor's phone: the times shown must still be Madrid's.
    timezoneId: 'Europe/London',
  });
  page.on('pageerror', (error) => console.error(`${name}: ${error.stack}`));

  const rider = createRider(page, {
    language: options.language,
    address: `${PREVIEW_URL}/?${new URLSearchParams({ now, panel: 'hidden', ...(!usesSample && { portal: portalUrl }) })}`,
    filePrefix: `screenshots/${options.language}-${options.theme}-${options.size}/${name}`,
  });
  try {
    await rider.open();
    await steps(rider);
    console.log(`${name}: done`);
  } catch (error) {
    await rider.shoot('failed');
    console.error(`${name}: ${error.message}`);
    process.exitCode = 1;
  }
  await page.close();
};

const takeScreenshots = async () => {
  const portal = await serveRecordedPortal(options.portal, 0);
  const browser = await launchChromium();
  const stopPreview = await startPreview();
  try {
    for (const name of walkNames.length > 0 ? walkNames : Object.keys(WALKS))
      await takeWalk(browser, portal.url, name);
  } finally {
    await browser.close();
    portal.close();
    stopPreview();
  }
};

takeScreenshots();
