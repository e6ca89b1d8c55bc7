// Renders the icon, splash and map pins into assets/.
import { readFileSync } from 'node:fs';

import { MARKS, PINS } from './drawings';
import { launchChromium } from '../launchChromium';

const font = readFileSync(
  require.resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
  'base64'
);

const drawAssets = async () => {
  const browser = await launchChromium();
  const page = await browser.newPage();

  const draw = async (path, svg, box, pixels) => {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`<style>@font-face { font-family: Figtree; src: url(data:font/ttf;base64,${font}) } body { margin: 0 } svg { display: block }</style>
      <svg viewBox="0 0 ${box} ${box}">${svg}</svg>`);
    await page.evaluate('document.fonts.ready');
    await page.screenshot({ path, omitBackground: true });
  };

  for (const [name, { svg, size }] of Object.entries(MARKS))
    await draw(`assets/${name}.png`, svg, 100, size);
  // Android draws a marker's image at its pixel size, so each density gets its own.
  for (const [name, svg] of Object.entries(PINS)) {
    for (const [index, suffix] of ['', '@2x', '@3x'].entries())
      await draw(`assets/pins/${name}${suffix}.png`, svg, 48, 48 * (index + 1));
  }
  await browser.close();
};

drawAssets();
