import { inPhoneFrame, UP } from '@/dev/simulation/pose';
import { steps } from '@/lib/drawing';
import { add, ZERO_VECTOR } from '@/lib/vector';

import { expect, test } from './harness';

function facing(heading, { pitch = 0, roll = 0, magnet = ZERO_VECTOR } = {}) {
  const pose = { heading, pitch, roll, stand: 0, turn: 0 };
  return {
    accelerometer: inPhoneFrame(UP, pose),
    magnetometer: add(inPhoneFrame({ x: 0, y: 20, z: -45 }, pose), magnet),
  };
}

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('the compass reads through north, locks a bearing, warns of metal and saves', async ({
  page,
  phone,
}) => {
  await phone.open('/tools/compass');
  const readout = page.getByTestId('readout');
  await expect(page.getByText('Waiting for the sensor')).toBeVisible();
  await phone.hold({ ...facing(359, { pitch: 40, roll: 20 }), gyroscope: { x: 0, y: 0, z: 0.1 } }, 4);
  await expect(readout).toHaveText('359° N');
  await phone.hold(facing(1));
  await expect(readout).toHaveText('1° N');
  await expect(page.getByTestId('dial')).toHaveAttribute('style', /rotate\(-1deg\)/);

  await press(page, 'Lock bearing');
  await phone.hold(facing(340));
  await expect(page.getByTestId('advice')).toContainText('Turn right 21°');
  await phone.hold(facing(0));
  await expect(page.getByTestId('advice')).toContainText('On course');
  expect(await phone.haptics()).toEqual(['light']);

  await phone.hold(facing(90, { magnet: { x: 0, y: 0, z: -54 } }));
  await expect(page.getByText('Field disturbed')).toBeVisible();
  await expect(readout).toHaveText('90° E');
  await press(page, 'Save');
  await press(page, 'Add note');
  await expect(page.getByText('101 µT, disturbed')).toBeVisible();
  expect(await phone.inUse()).toEqual([]);
});

test('true north needs a place or a declination, and is labelled magnetic until then', async ({
  page,
  phone,
}) => {
  await page.clock.setSystemTime('2025-01-01T12:00:00Z');
  await phone.open('/tools/compass', { missing: ['gyroscope'] });
  await phone.hold(facing(10));
  await phone.setFaulty('location', true);
  await press(page, 'North');
  await page.getByRole('radio', { name: 'True north' }).click();
  await press(page, 'Use my location');
  await expect(page.getByText('GPS stopped answering')).toBeVisible();
  await expect(page.getByTestId('north')).toHaveText('Magnetic north');
  await expect(page.getByTestId('readout')).toHaveText('10° N');

  await phone.setFaulty('location', false);
  await press(page, 'Cancel');
  await press(page, 'Use my location');
  // NOAA's test value for this place and day is 68.78°. An approximate fix can be this old.
  await phone.emit('location', { lat: -80, lon: -120, at: Date.parse('2025-01-01T11:45:00Z') });
  await expect(page.getByTestId('readout')).toHaveText('79° E');
  await expect.poll(() => phone.inUse()).not.toContain('location');

  await page.getByRole('textbox', { name: 'Declination' }).fill('14 W');
  await expect(page.getByTestId('readout')).toHaveText('356° N');
  await phone.restart();
  await expect(page.getByTestId('north')).toHaveText('True north');
});

test('a figure 8 and a known heading each correct the compass, until reset', async ({ page, phone }) => {
  const magnet = { x: 20, y: 0, z: 0 };
  const readout = page.getByTestId('readout');
  await phone.open('/tools/compass');
  await press(page, 'Calibrate');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '0');
  await phone.hold({ magnetometer: facing(0, { magnet }).magnetometer });
  await page.evaluate(
    (poses) =>
      poses.forEach(({ magnetometer }, step) =>
        window.phone.emit('magnetometer', { ...magnetometer, t: 2 + step / 50 }),
      ),
    steps(0, 300, 1).map((step) => facing(step * 3, { pitch: step * 7, roll: step * 11, magnet })),
  );
  await expect(page.getByText('own field is 20 µT')).toBeVisible();
  await press(page, 'Save');
  await phone.hold(facing(90, { magnet }));
  await expect(readout).toHaveText('90° E');

  await press(page, 'Calibrate');
  await page.getByRole('radio', { name: 'Known heading' }).click();
  await page.getByRole('textbox', { name: 'Known heading' }).fill('93');
  await phone.hold(facing(90, { magnet }));
  await press(page, 'Measure');
  await press(page, 'Save');
  await expect(readout).toBeVisible();
  await phone.hold(facing(359, { magnet }));
  await expect(readout).toHaveText('2° N');

  await press(page, 'Calibrate');
  await press(page, 'Reset');
  await page.getByRole('dialog').getByRole('button', { name: 'Reset' }).click();
  await expect(readout).toBeVisible();
  await phone.hold(facing(0, { magnet }));
  await expect(readout).toHaveText('315° NW');
});
