import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './harness';

const LIVE = { scripted: false };

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

  test('the framed app keeps its route and its hardware through a reload', async ({ page, phone }) => {
    await phone.open('/', LIVE);
    const app = page.frameLocator('iframe');
    expect(await app.locator('body').evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);

    await page.getByRole('switch', { name: 'Magnetometer' }).uncheck();
    await expect(app.getByTestId('tile-compass')).toContainText('Not supported on this device');
    await app.getByRole('button', { name: 'Settings' }).click();
    await expect(page).toHaveURL('/settings');

    await phone.restart();
    await expect(app.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Magnetometer' })).not.toBeChecked();
  });

  test('the panel enlarges the app’s text', async ({ page, phone }) => {
    await phone.open('/settings', LIVE);
    await page.getByRole('button', { name: '200%' }).click();
    await expect(page.frameLocator('iframe').getByText('Haptics')).toHaveCSS('font-size', '28px');
  });

  test('the pose and then a recording drive the level', async ({ page, phone }) => {
    await phone.open('/tools/surface-level', LIVE);
    const readout = page.frameLocator('iframe').getByTestId('readout');
    const shown = async () => (await readout.allTextContents()).join(' ');
    await expect(page.getByTestId('in-use')).toContainText('accelerometer');

    await page.getByRole('button', { name: 'Flat' }).click();
    await page.getByRole('slider', { name: 'Raise right' }).fill('5');
    await expect.poll(shown).toMatch(/5\.0.*0\.0/);

    const replay = (csv) =>
      page
        .getByLabel('Replay a recording')
        .setInputFiles({ name: 'ramp.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
    await replay('t,ax,ay,az\n0,0,0,1');
    await expect(page.getByRole('alert')).toContainText('lacks these columns: gx, gy, gz, mx, my, mz');

    // The sine and cosine of 10°.
    const rows = Array.from({ length: 1500 }, (_, index) => `${index / 50},0,0.1736,0.9848,0,0,0,0,20,-45`);
    await replay(['t,ax,ay,az,gx,gy,gz,mx,my,mz', ...rows].join('\n'));
    await expect.poll(shown).toMatch(/0\.0.*10\.0/);
    await page.getByRole('button', { name: 'Stop replay' }).click();
    await expect.poll(shown).toMatch(/5\.0.*0\.0/);

    await page.getByRole('switch', { name: 'App in the background' }).check();
    await expect(page.getByTestId('in-use')).toHaveText('Nothing');
  });

  test('the panel passes axe in light and dark', async ({ page, phone }) => {
    await phone.open('/', LIVE);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      expect((await new AxeBuilder({ page }).include('.panel').analyze()).violations).toEqual([]);
    }
  });
});

test('at phone width, the handle covers no control and "Open settings" leads to the panel', async ({
  page,
  phone,
}) => {
  await phone.open('/tools/sound-meter', { ...LIVE, denied: ['microphone'] });
  await expect(page.locator('iframe')).toHaveCount(0);
  const handle = await page.getByRole('button', { name: 'Simulated phone' }).boundingBox();
  const tops = await page
    .locator('#root')
    .getByRole('button')
    .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().top));
  expect(tops).not.toEqual([]);
  expect(Math.min(...tops)).toBeGreaterThanOrEqual(handle.y + handle.height);

  await page.getByRole('button', { name: 'Open settings' }).tap();
  const permission = page.getByRole('switch', { name: 'Microphone Refused' });
  await expect(permission).toBeInViewport();
  await permission.tap();
  await expect(page.getByText('Microphone permission is off')).toBeHidden();
});

test('the largest notebook can be filled, and outlasts a restart', async ({ page, phone }) => {
  await phone.open('/notebook', { notebookEntries: 20_000 });
  const newest = page.getByTestId('entry').first();
  const before = await newest.textContent();
  await phone.restart();
  await expect(newest).toHaveText(before);
});

test('a console error, a page error or a missing file is noticed', async ({ page, phone, problems }) => {
  await phone.open('/');
  await page.evaluate(() => {
    console.error('logged');
    reportError(new Error('thrown'));
    return fetch('/missing.png').then(() => {});
  });
  await expect.poll(() => problems.join()).toMatch(/logged.*thrown.*missing\.png/s);
  problems.length = 0;
});
