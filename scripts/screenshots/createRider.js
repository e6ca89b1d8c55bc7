import { findConsortium } from '../../src/data/findConsortium';
import { createI18n } from '../../src/i18n/createI18n';

const FIRST_BUNDLE_MS = 180000;
const SETTLE_MS = 900;

/** What a walk can do on the preview's page. Controls are found by their spoken labels. */
export const createRider = (page, { language, address, filePrefix }) => {
  const { t } = createI18n(language);
  let shots = 0;
  page.setDefaultTimeout(20000);

  // Tabs that are out of sight stay in the page, under aria-hidden.
  const find = (label) =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator(':not([aria-hidden="true"] *):visible'))
      .first();
  const press = async (...labels) => {
    for (const label of labels) await find(label).click();
  };
  const type = (label, text) => find(label).fill(text);

  return {
    t,
    press,
    type,
    see: (label) => find(label).waitFor(),
    open: (switches = '') => page.goto(`${address}&${switches}`, { timeout: FIRST_BUNDLE_MS }),
    chooseConsortium: (id) => press(findConsortium(id).name[language]),
    search: async (query, result) => {
      await page.getByRole('searchbox').last().fill(query);
      await page.waitForTimeout(SETTLE_MS);
      if (result) await press(result);
    },
    scroll: async (pixels) => {
      await page.mouse.move(180, 480);
      await page.mouse.wheel(0, pixels);
    },
    shoot: async (name) => {
      await page.mouse.move(0, 0);
      await page.evaluate('document.fonts.ready');
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `${filePrefix}-${String(++shots).padStart(2, '0')}-${name}.png`,
      });
    },
  };
};
