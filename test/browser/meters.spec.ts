import type { Page } from '@playwright/test';

import { button, expect, test } from './harness';

const statistics = (minimum: string, average: string, maximum: string) =>
  `Minimum${minimum}Average${average}Maximum${maximum}`;

/** From here on, time passes only when the test says so. */
async function stopClock(page: Page) {
  await expect(page.getByTestId('readout')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 600_000);
}

async function expectShown(page: Page, texts: Record<string, string | RegExp>) {
  await page.clock.runFor(100);
  for (const [id, text] of Object.entries(texts)) await expect(page.getByTestId(id)).toContainText(text);
}

test.beforeEach(({ page }) => page.clock.install());

test('the sound meter averages energy, weights, and says when it cannot measure', async ({ page, phone }) => {
  await phone.open('/tools/sound-meter');
  await stopClock(page);
  await phone.playTone({ dbfs: -4, seconds: 0.2 });
  await phone.playTone({ dbfs: -14, seconds: 0.3 });
  await phone.playTone({ dbfs: -34, seconds: 0.2 });
  await expectShown(page, {
    readout: '60.0dB',
    verdict: 'Like a conversation',
    history: statistics('60.0 dB', '77.0 dB', '80.0 dB'),
  });
  await button(page, 'Reset').click();
  await expectShown(page, { history: statistics('60.0 dB', '60.0 dB', '60.0 dB') });

  await page.getByRole('switch', { name: 'A-weighting' }).click();
  await phone.playTone({ dbfs: -14, hz: 100, seconds: 0.4 });
  await expectShown(page, { history: statistics('60.9 dBA', '60.9 dBA', '60.9 dBA') });

  await phone.playTone({ dbfs: -3, seconds: 0.2 });
  await expectShown(page, { verdict: 'clipping' });
  await button(page, 'Save').click();
  await page.clock.runFor(3000);
  await expectShown(page, { readout: '–', verdict: 'gives nothing' });

  await button(page, 'Add note').click();
  await page.clock.resume();
  await expect(page.getByText('Clipped, so the loudest sounds read too low')).toBeVisible();
  await expect.poll(() => phone.inUse()).not.toContain('microphone');
});

test('leaving before the microphone has delivered anything releases it', async ({ page, phone }) => {
  await phone.open('/tools/sound-meter');
  await expect.poll(() => phone.inUse()).toContain('microphone');
  await button(page, 'Back').click();
  await expect.poll(() => phone.inUse()).toEqual([]);
});

test('a calibrated sound meter reads the known level', async ({ page, phone }) => {
  const tone = { dbfs: -40, sampleRate: 8000 };
  await phone.open('/calibrate/sound-meter');
  await page.getByRole('textbox', { name: 'Known level' }).fill('72 dB');
  await button(page, 'Measure').click();
  await page.clock.fastForward(1500);
  await expectShown(page, { verdict: 'gives nothing' });
  await phone.playTone({ ...tone, seconds: 4 });
  await expect(page.getByText('raised by 18.0 dB')).toBeVisible();
  await button(page, 'Save').click();
  await stopClock(page);
  await phone.playTone({ ...tone, seconds: 0.4 });
  await expectShown(page, { readout: '72.0dB' });
});

test('the magnetic meter shows the field, and ticks faster near steel', async ({ page, phone }) => {
  const ticksInTwoSeconds = async () => {
    const before = (await phone.sounds()).length;
    await page.clock.runFor(2000);
    return (await phone.sounds()).length - before;
  };
  await phone.open('/tools/magnetic-meter');
  await stopClock(page);
  await phone.hold({ magnetometer: { x: 0, y: 0, z: 0 } });
  await expectShown(page, { verdict: 'Waiting' });
  await phone.hold({ magnetometer: { x: 18, y: 24, z: -40 } });
  await expectShown(page, {
    readout: '50.0µT',
    axes: 'X 18.0 µTY 24.0 µTZ -40.0 µT',
    history: statistics('50.0 µT', '50.0 µT', '50.0 µT'),
  });

  await page.getByRole('switch', { name: 'Find metal' }).click();
  await expectShown(page, { readout: /^0\.0/, verdict: 'No change' });
  const overBareWall = await ticksInTwoSeconds();
  await phone.hold({ magnetometer: { x: 0, y: 39, z: -52 } });
  await expectShown(page, { readout: '15.0µT', verdict: 'screw or nail' });
  expect(await ticksInTwoSeconds()).toBeGreaterThan(overBareWall * 3);
  await page.getByRole('switch', { name: 'Ticks' }).click();
  expect(await ticksInTwoSeconds()).toBe(0);
  await button(page, 'Zero').click();
  await expectShown(page, { readout: /^0\.0/ });
});

test('the light meter averages over time, though its sensor reports only changes', async ({
  page,
  phone,
}) => {
  await phone.open('/tools/light-meter', { unasked: ['camera'] });
  await stopClock(page);
  await phone.emit('light', { lux: 300, t: 0 });
  await page.clock.runFor(3000);
  await phone.emit('light', { lux: 304, t: 3 });
  await page.clock.runFor(1000);
  await expectShown(page, {
    verdict: 'Enough to read by',
    history: statistics('300 lx', '301 lx', '304 lx'),
  });
  await page.getByRole('radio', { name: 'Foot-candles' }).click();
  await expectShown(page, { readout: '28.2fc', verdict: 'Enough to read by' });
  expect(await phone.permissionRequests()).toEqual([]);
});

test('with no light sensor, the camera gives an estimate that can be calibrated', async ({ page, phone }) => {
  await phone.open('/tools/light-meter', { missing: ['light'] });
  await phone.setWorld({ lux: 800 });
  await expectShown(page, { readout: '800lx' });
  await expect(page.getByText('Estimated from the camera’s exposure')).toBeVisible();

  await button(page, 'Calibrate').click();
  await page.getByRole('textbox', { name: 'Known level' }).fill('200 lux');
  await expect(page.getByText('Raw reading800 lx')).toBeVisible();
  await button(page, 'Measure').click();
  await page.clock.fastForward(3500);
  await expect(page.getByText('multiplied by 0.25')).toBeVisible();
  await button(page, 'Save').click();
  await expectShown(page, { readout: '200lx' });
  expect(await phone.temporaryPictures()).toEqual([]);

  await phone.setFaulty('camera', true);
  await expect(page.getByText('The camera did not start')).toBeVisible();
  await expectShown(page, { verdict: 'Waiting for the camera' });
});
