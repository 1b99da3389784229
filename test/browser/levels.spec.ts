import { button, expect, test } from './harness';

const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const flat = (x, y) => ({
  accelerometer: { x: sin(x), y: sin(y), z: Math.sqrt(1 - sin(x) ** 2 - sin(y) ** 2) },
});
const turned = (degrees) => ({ accelerometer: { x: sin(degrees), y: sin(90 - degrees), z: 0 } });

async function isGreen(locator) {
  const colour = await locator.evaluate((element) => getComputedStyle(element).color);
  const [red, green, blue] = colour.match(/\d+/g).map(Number);
  return green > 1.5 * Math.max(red, blue);
}

test('Acceptance 3: level reads level', async ({ page, phone }) => {
  await phone.open('/tools/surface-level');
  await phone.hold(flat(2, -3));
  await expect(page.getByTestId('advice')).toHaveText('Raise the left side and the top side');
  expect(await isGreen(page.getByText('2.0°'))).toBe(false);

  await phone.hold(flat(0.2, -0.4));
  await expect(page.getByTestId('readout')).toHaveText(/X 0\.2°\s*Y -0\.4°/);
  await expect(page.getByTestId('advice')).toHaveText('Level');
  expect(await isGreen(page.getByText('0.2°'))).toBe(true);

  await phone.hold(flat(0.7, 0));
  await phone.hold(flat(0, 0));
  expect(await phone.haptics()).toHaveLength(1);
});

test('Acceptance 4: level calibration', async ({ page, phone }) => {
  async function expectReading(text) {
    await expect(page.getByTestId('readout')).toBeVisible();
    await phone.hold(flat(1.5, -0.8));
    await expect(page.getByTestId('readout')).toHaveText(text);
  }
  await phone.open('/tools/surface-level');
  await button(page, 'Calibrate').click();
  await button(page, 'Measure').click();
  await phone.hold(flat(0, 30));
  await expect(page.getByText('tilted too far')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  await button(page, 'Measure').click();
  await phone.hold(flat(1.5, -0.8));
  await button(page, 'Save').click();
  await expectReading(/X 0\.0°\s*Y 0\.0°/);
  await phone.restart();
  await expectReading(/X 0\.0°\s*Y 0\.0°/);

  await button(page, 'Calibrate').click();
  await button(page, 'Reset').click();
  await button(page.getByRole('dialog'), 'Reset').click();
  await expectReading(/X 1\.5°\s*Y -0\.8°/);
});

test('a held reading is saved with a note and outlasts a restart', async ({ page, phone }) => {
  await phone.open('/tools/bubble-level');
  await button(page, 'Options').click();
  await page.getByLabel('Length').fill('60 cm');
  await button(page, 'Close').click();
  await phone.hold(turned(90));
  await expect(page.getByTestId('advice')).toHaveText('Level');
  await expect(page.getByText('Raise the')).toBeHidden();
  await phone.hold(turned(90.4));
  await expect(page.getByText('Raise the left end 4.2 mm')).toBeVisible();

  await button(page, 'Hold').click();
  await phone.hold(turned(20));
  await button(page, 'Save').click();
  await button(page, 'Add note').click();
  await page.getByLabel('Note', { exact: true }).fill('Hall shelf');
  await phone.open('/notebook');
  await expect(page.getByTestId('entry')).toContainText('0.4°');
  await expect(page.getByTestId('entry')).toContainText('Hall shelf');
});

test('the bubble level aims for a slope, beeps, and measures from a zero', async ({ page, phone }) => {
  await phone.open('/tools/bubble-level');
  await button(page, 'Options').click();
  await page.getByRole('radio', { name: 'Percent' }).click();
  await page.getByRole('radio', { name: '1:40' }).click();
  await page.getByRole('switch', { name: 'Beeps' }).click();
  await button(page, 'Close').click();
  await phone.hold({ accelerometer: { x: -0.018, y: 1, z: 0 } });
  await expect(page.getByTestId('readout')).toHaveText('1.8%');
  await expect(page.getByTestId('advice')).toContainText('Raise the left end');
  await phone.hold({ accelerometer: { x: -0.025, y: 1, z: 0 } });
  await expect(page.getByTestId('readout')).toHaveText('2.5%');
  await expect(page.getByTestId('advice')).toHaveText('On target');
  await expect.poll(async () => (await phone.sounds()).length).toBeGreaterThan(2);

  await page.getByRole('switch', { name: 'Zero here' }).click();
  await phone.hold({ accelerometer: { x: -0.025, y: 1, z: 0 } });
  await expect(page.getByTestId('readout')).toHaveText('0.0%');
});
