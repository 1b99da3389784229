import { drag, middleOf } from './drag';
import { button, expect, test } from './harness';

/** Five points to a millimetre. */
const ROUND_SCREEN = { ppi: 127 };
const marker = (page, letter) => page.getByRole('slider', { name: `Marker ${letter}` });
const slide = (page, letter, points) => drag(marker(page, letter), ({ y }) => ({ y: y + points }));

test('Acceptance 12: estimate badges', async ({ page, phone }) => {
  await phone.open('/');
  for (const id of ['sound-meter', 'magnetic-meter', 'ruler']) {
    await page.getByTestId(`tile-${id}`).last().click();
    await expect(button(page, 'How to use').getByText('Estimate', { exact: true })).toBeVisible();
    await button(page, 'Back').click();
  }
});

for (const [ppi, deviceScaleFactor, width] of [
  [326, 2, 1024],
  [460, 3, 390],
  [511, 3.5, 412],
]) {
  test.describe(() => {
    test.use({ deviceScaleFactor, viewport: { width, height: 844 } });

    test(`the ruler is flush at ${width} points wide, and within 0.5% at ${ppi} ppi`, async ({
      page,
      phone,
    }) => {
      const realMm = (points) => ((points * deviceScaleFactor) / ppi) * 25.4;
      await phone.open('/tools/ruler', { ppi });
      const graduations = page.getByTestId('graduations');
      expect((await graduations.boundingBox()).x).toBe(0);

      const centimetres = await graduations
        .locator('path')
        .first()
        .evaluate((path) => ({
          span: path.getBoundingClientRect().height,
          count: path.getAttribute('d').match(/M/g).length - 1,
        }));
      expect(Math.abs(realMm(centimetres.span) / (10 * centimetres.count) - 1)).toBeLessThan(0.005);

      await slide(page, 'B', 300);
      await expect(page.getByTestId('readout')).toHaveText(`${(5 + realMm(300) / 10).toFixed(2)} cm`);
      await marker(page, 'B').hover();
      const gap = (await middleOf(marker(page, 'B'))).y - (await middleOf(marker(page, 'A'))).y;
      expect(realMm(gap)).toBeCloseTo(50 + realMm(300), 1);
    });
  });
}

test('markers are dragged, crossed, nudged, remembered and saved', async ({ page, phone }) => {
  const readout = page.getByTestId('readout');
  await phone.open('/tools/ruler', ROUND_SCREEN);
  await slide(page, 'A', 310);
  await expect(readout).toHaveText('1.20 cm');
  await slide(page, 'B', -300);
  await expect(readout).toHaveText('6.20 cm');
  await button(page, 'Move A up').click();
  await expect(readout).toHaveText('6.19 cm');

  await page.getByRole('radio', { name: 'inches' }).click();
  await expect(page.getByText('2.44 in')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved to notebook')).toBeVisible();
  await phone.restart();
  await expect(readout).toHaveText('2 7/16 in');

  await slide(page, 'A', -300);
  await expect(readout).toHaveText('1/16 in');
  await button(page, 'Move A up').hover();
  await page.mouse.down();
  await expect(readout).toHaveText('0 in');
  await page.mouse.up();
  await phone.open('/notebook');
  await expect(page.getByTestId('entry')).toContainText('2 7/16 in');
});

test('the ruler is calibrated by a typed length, then by a bank card', async ({ page, phone }) => {
  const pointsApart = async () =>
    (await middleOf(marker(page, 'B'))).y - (await middleOf(marker(page, 'A'))).y;
  await phone.open('/tools/ruler', ROUND_SCREEN);
  await expect(page.getByText('Not calibrated')).toBeVisible();
  await button(page, 'Calibrate').click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await slide(page, 'B', 145);
  await page.getByLabel('True length').fill('10');
  await expect(page.getByText(/79 mm apart.*in millimetres/)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByLabel('True length').fill('10 cm');
  await button(page, 'Save').click();
  await expect(page.getByText('Calibrated', { exact: true })).toBeVisible();
  // 395 points were 100 mm, and the markers are still 50 mm apart.
  await expect.poll(pointsApart).toBeCloseTo(197.5, 0);

  await button(page, 'Calibrate').click();
  await expect(page.getByText('85.60 × 53.98 mm')).toBeVisible();
  await slide(page, 'B', 53.98 * 6 - 197.5);
  await button(page, 'Save').click();
  await expect(page.getByTestId('readout')).toBeVisible();
  await expect.poll(pointsApart).toBeCloseTo(50 * 6, 0);
});

test('on a small phone, the calibration’s result leaves marker B in sight', async ({ page, phone }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.open('/calibrate/ruler');
  await slide(page, 'B', 20);
  await expect(page.getByText(/Taken as the short edge/)).toBeInViewport({ ratio: 1 });
  await expect(marker(page, 'B')).toBeInViewport({ ratio: 0.99 });
});
