import AxeBuilder from '@axe-core/playwright';

import { button, expect, test } from './harness';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const save = (page) => page.getByRole('button', { name: /^Save\b/ }).click();

async function fill(page, values) {
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
}

test('a room becomes tins of paint, saved with its sizes', async ({ page, phone }) => {
  await phone.open('/tools/materials');
  await fill(page, { Length: '4', Width: '300 cm', Doors: '30', Windows: '1' });
  await expect(page.getByTestId('working')).toContainText('leave nothing of the wall');
  await fill(page, { Doors: '1' });
  await expect(page.getByTestId('readout')).toHaveText('3 tins');
  await expect(page.getByTestId('working')).toHaveText('(33.6 m² − 3 m²) × 2 coats ÷ 12 m²/L = 5.1 L');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await button(page, 'Living room').click();
  await expect(field(page, 'Width')).toHaveValue('4.2');
  await button(page, 'Undo').click();
  await expect(field(page, 'Width')).toHaveValue('300 cm');

  await save(page);
  await button(page, 'Add note').click();
  await expect(page.getByText('Paint: 3 tins of 2.5 L')).toBeVisible();
  await expect(page.getByText('2.4 m', { exact: true })).toBeVisible();
});

test('a saved length fills a field of another calculator', async ({ page, phone }) => {
  await phone.open('/');
  await page.getByLabel(/^Search/).fill('hypotenuse');
  await button(page, 'Pythagoras calculator').click();
  await fill(page, { 'Side A': '3', 'Side B': '4' });
  await expect(button(page, 'Insert a saved length')).toHaveCount(0);
  await save(page);

  await button(page, 'All calculators').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Even spacing' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await fill(page, { Items: '4' });
  await button(page, 'Insert a saved length').click();
  await page.getByRole('dialog').getByRole('button', { name: '5 m' }).click();
  await expect(page.getByTestId('readout')).toHaveText('1000 mm');

  await phone.open('/tools/maths');
  await expect(field(page, 'Span')).toHaveValue('5 m');
});

test('on a small phone the answer stays in sight', async ({ page, phone }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.open('/tools/materials');
  await button(page, 'Bedroom').click();
  await expect(page.getByTestId('readout')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: 'Paint' })).toBeInViewport({ ratio: 1 });

  await field(page, 'Tin size').click();
  await fill(page, { 'Tin size': '5' });
  await expect(page.getByTestId('pinned-answer')).toHaveText('2 tinsof 5 L');
});

test.describe('on a small American phone', () => {
  test.use({ locale: 'en-US', viewport: { width: 360, height: 640 } });

  test('feet and inches each keep their unit beside them', async ({ page, phone }) => {
    await phone.open('/tools/maths?calculator=pythagoras');
    await fill(page, { 'Side A': '12', 'Side B': '7' });
    const readout = page.getByTestId('readout');
    await expect(readout).toHaveText('13 ft 10 11/16 in');
    expect((await readout.getByText(/^10\s11\/16 in$/).boundingBox())!.height).toBeLessThan(60);
  });
});

test.describe('where the decimal mark is a comma', () => {
  test.use({ locale: 'de-DE' });

  test('a link opens the mitre helper filled in', async ({ page, phone }) => {
    await phone.open('/tools/maths?calculator=mitre&angle=92.500');
    await expect(page.getByTestId('readout')).toHaveText('43,75°');
    await fill(page, { 'Corner angle': '135' });
    await expect(page.getByTestId('readout')).toHaveText('22,5°');
  });
});
