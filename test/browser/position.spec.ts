import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './harness';

const LONDON = { lat: 51.5074, lon: -0.1278, accuracyM: 5, speedMps: 0.49, altitudeM: 24.2 };

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const middleOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** Slides real touches sideways, each from `x` by `by`. */
async function slide(page, fingers) {
  const browser = await page.context().newCDPSession(page);
  for (let step = 0; step <= 8; step++) {
    const touchPoints = fingers.map(({ x, y, by }, id) => ({ id, x: x + (by * step) / 8, y }));
    await browser.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('GPS shows, copies and doubts a position', async ({ page, phone }) => {
  const speed = page.getByTestId('speed');
  await phone.open('/tools/gps');
  await expect(page.getByText('Waiting for signal')).toBeVisible();
  await phone.emit('location', LONDON);
  await expect(page.getByTestId('readout')).toHaveText('51.507400, -0.127800');
  await expect(speed).toHaveText('0');
  await page.getByTestId('dms').click();
  expect(JSON.stringify(await phone.shared())).toContain('51°30′26.6″N 0°07′40.1″W');

  await phone.emit('location', { lat: 0, lon: 3, accuracyM: 51, speedMps: 10 });
  await expect(page.getByTestId('mgrs')).toHaveText('31N EA 00000 00000');
  await expect(page.getByText('Low accuracy')).toBeVisible();
  await expect(speed).toHaveText('36.0');
  await page.getByRole('radio', { name: 'mph' }).click();
  await expect(speed).toHaveText('22.4');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await phone.emit('location', { lat: -90, lon: 0 });
  await expect(page.getByTestId('dms')).toHaveText('90°00′00.0″S 0°00′00.0″E');
  await expect(page.getByTestId('utm')).toContainText('Not available');
  await expect(speed).toHaveText('Unknown');

  await phone.setForeground(false);
  expect(await phone.inUse()).toEqual([]);
  await phone.setLocationService('off');
  await phone.setForeground(true);
  await expect(page.getByText('Location is switched off')).toBeVisible();
});

test('Acceptance 8: Missing hardware', async ({ page, phone }) => {
  await phone.open('/tools/altimeter', { missing: ['barometer'] });
  await phone.emit('location', LONDON);
  await expect(page.getByTestId('readout')).toHaveText('24 m');
  await expect(page.getByText('GPS altitude', { exact: true })).toBeVisible();
  await expect(page.getByText('The barometer is not supported')).toBeVisible();
  await expect(page.getByText(/hPa|pressure/i).filter({ visible: true })).toHaveCount(0);
});

test('Acceptance 10: Notebook deletion', async ({ page, phone }) => {
  await phone.open('/tools/gps');
  await phone.emit('location', LONDON);
  await expect(page.getByTestId('readout')).toContainText('51.507400');
  await press(page, 'Save');
  await expect(page.getByText('Saved to notebook')).toBeVisible();
  await phone.open('/notebook');
  const entry = page.getByTestId('entry');
  await expect(entry).toContainText('51.507400, -0.127800');
  await slide(page, [{ ...middleOf(await entry.boundingBox()), by: -160 }]);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(entry).toHaveCount(0);
  await expect(page.getByText('No saved measurements yet.')).toBeVisible();
});

test('the altimeter is set and zeroed without location, and remembers both', async ({ page, phone }) => {
  const readout = page.getByTestId('readout');
  await phone.open('/tools/altimeter', { denied: ['location'] });
  await phone.emit('barometer', { hPa: 898.746, t: 0 });
  await expect(readout).toHaveText('1000 m');
  await expect(page.getByText('898.7 hPa')).toBeVisible();
  await press(page, 'Zero here');
  await phone.emit('barometer', { hPa: 1013.25, t: 600 });
  await expect(readout).toHaveText('-1000.0 m');

  await press(page, 'Set altitude');
  await page.getByLabel('Height here').fill('100 ft');
  await press(page, 'Set');
  await expect(page.getByText('30 m', { exact: true })).toBeVisible();
  await phone.restart();
  await phone.emit('barometer', { hPa: 1013.25, t: 0 });
  await press(page, 'Clear zero');
  await expect(readout).toHaveText('30 m');
  await press(page, 'Undo');
  await expect(page.getByText('Height difference')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('the map takes a pasted point and leads back to it across 180°', async ({ page, phone }) => {
  const readout = page.getByTestId('readout');
  const dot = async () => middleOf(await page.getByTestId('points').boundingBox());
  const circle = (name) => page.getByTestId('accuracy').getAttribute(name).then(Number);
  await phone.open('/tools/map');
  await press(page, 'Add point');
  await page.getByLabel('Coordinates').fill('-179.954919, 68.954544');
  await page.getByLabel('Note', { exact: true }).fill('Tent');
  await press(page, 'Save point');
  await expect(page.getByText('Is the longitude first?')).toBeVisible();
  await page.getByLabel('Coordinates').fill('68.954544, −179.954919');
  await press(page, 'Save point');
  await press(page, 'Add note');
  await page.waitForURL(/notebook/);

  await phone.open(`/tools/map?entry=${new URL(page.url()).pathname.split('/').at(-1)}`);
  await expect(page.getByText('68.954544, -179.954919')).toBeVisible();
  const frame = await page.getByTestId('map').boundingBox();
  expect((await dot()).x).toBeCloseTo(middleOf(frame).x, 0);
  await phone.emit('location', { lat: 68.95933, lon: 179.993481, accuracyM: 40 });
  await expect(readout).toHaveText(/^2\.1\d km$/);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await press(page, 'Deselect point');
  const before = await dot();
  await slide(page, [{ x: 200, y: 200, by: -100 }]);
  await expect.poll(async () => before.x - (await dot()).x).toBeGreaterThan(70);
  const after = await dot();
  await page.touchscreen.tap(after.x, after.y);
  await phone.emit('location', { lat: 68.953544, lon: -179.954919, accuracyM: 40 });
  await expect(readout).toHaveText('112 m');
  await expect(page.getByTestId('bearing')).toHaveText('0° N true');

  const radius = await circle('r');
  await press(page, 'Zoom in');
  await expect.poll(() => circle('r')).toBeCloseTo(radius * 2);
  await page.mouse.dblclick(100, 250);
  await expect.poll(() => circle('r')).toBeCloseTo(radius * 4);
  await slide(page, [
    { x: 150, y: 250, by: -100 },
    { x: 210, y: 250, by: 100 },
  ]);
  await expect.poll(() => circle('r')).toBeGreaterThan(radius * 6);
  await page.getByRole('switch', { name: 'Follow me' }).click();
  await phone.emit('location', LONDON);
  await expect(readout).toHaveText(/^\d{4} km$/);
  expect(await circle('cx')).toBeCloseTo(frame.width / 2);
});
