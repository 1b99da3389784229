import { CATALOGUE } from '@/constants/catalogue';

import { button, CONTROLS, expect, test } from './harness';
import { findLayoutFaults } from './layout';

/** An instrument is drawn once it has been measured, and its reading follows within this. */
const SETTLE_MS = 120;

const title = (page) => page.getByRole('heading', { level: 1 });
const faultsOn = (page) => page.getByRole('main').evaluate(findLayoutFaults, CONTROLS);

test.use({ viewport: { width: 360, height: 640 } });

test('every route fits a small phone with 200% text', async ({ page, phone }) => {
  test.slow();
  async function inspect(name) {
    await expect(title(page)).toHaveText(name);
    await page.waitForTimeout(SETTLE_MS);
    expect.soft(await faultsOn(page), page.url()).toEqual([]);
  }
  async function enter(control, name) {
    await control.dispatchEvent('click');
    await inspect(name);
  }
  const leave = () => button(page, 'Back').dispatchEvent('click');
  const visit = (control, name) => enter(control, name).then(leave);

  await phone.open('/no-such-page', { scripted: false, fontScale: 2, notebookEntries: 11 });
  await inspect('Not found');
  await enter(button(page, 'Show all tools'), 'Pocketwright');
  for (const { id, name, calibratable } of CATALOGUE) {
    await enter(page.getByTestId(`tile-${id}`), name);
    if (calibratable) await visit(button(page, 'Calibrate'), /^Calibrate/);
    await leave();
  }
  await visit(button(page, 'Settings'), 'Settings');
  await enter(button(page, 'Notebook'), 'Notebook');
  await visit(page.getByTestId('entry').filter({ hasText: 'GPS' }), 'GPS');
  await button(page, 'New job').click();
  await page.getByRole('textbox', { name: 'Job name' }).fill('Shed');
  await page.keyboard.press('Enter');
  await inspect('Shed');
  await enter(button(page, 'Choose entries'), 'Entries in Shed');
});

test('text grows with the phone’s text size, as far as its own limit', async ({ page, phone }) => {
  await phone.open('/', { fontScale: 2 });
  const name = page.getByTestId('tile-ruler').getByText('Ruler');
  await expect(name).toHaveCSS('font-size', '28px');
  await expect(name).toHaveCSS('line-height', '40px');
  await expect(page.getByTestId('search')).toHaveCSS('font-size', '22.5px');
  expect((await page.getByTestId('tile-ruler').boundingBox()).width).toBe(328);
});

test('the layout check finds each kind of fault', async ({ page, phone }) => {
  await phone.open('/settings', { fontScale: 2 });
  const hint = page.getByText('Follow the phone, or choose one');
  const damage = [
    [hint, 'height: 32px; overflow: hidden', 'Cut off: Follow the phone, or choose one'],
    [hint, 'white-space: nowrap', 'Cut off: Follow the phone, or choose one'],
    [hint, 'width: 40px', 'Broken inside a word: Follow the phone, or choose one'],
    [hint, 'top: -36px', 'Overprinted: Theme'],
    [title(page), 'left: 280px', 'Cut off: Settings'],
    [page.getByRole('main'), 'min-height: 3000px', 'Out of reach: Clear notebook'],
  ];
  for (const [target, css, fault] of damage) {
    expect(await faultsOn(page)).toEqual([]);
    const sound = await target.getAttribute('style');
    const restyle = (style) =>
      target.evaluate((element, given) => element.setAttribute('style', given), style);
    await restyle(sound + css);
    expect(await faultsOn(page)).toContain(fault);
    await restyle(sound);
  }
});
