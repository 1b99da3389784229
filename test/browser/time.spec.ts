import { button, expect, test } from './harness';

const NOON = new Date('2026-06-01T12:00:00+01:00').getTime();

/** The wall clock stands still between these, so no figure depends on the machine's speed. */
const clockAt = (page, seconds) => page.clock.setFixedTime(NOON + seconds * 1000);

test.beforeEach(({ page }) => clockAt(page, 0));

test('Acceptance 11: Background timer', async ({ page, phone }) => {
  await phone.open('/tools/timers', { unasked: ['notifications'] });
  await button(page, '1 min').tap();
  await expect.poll(() => phone.alarms()).toMatchObject([{ at: NOON + 60_000 }]);
  await button(page, 'Back').tap();
  await expect(page.getByTestId('home-timer')).toContainText('01:00');

  await phone.setForeground(false);
  await clockAt(page, 59.999);
  expect(await phone.notifications()).toEqual([]);
  await clockAt(page, 60);
  const shown = await phone.notifications();
  expect(shown).toMatchObject([{ title: '1 min timer', body: 'Time is up' }]);

  await phone.tapNotification(shown[0].id);
  await expect(page.getByTestId('timer')).toContainText('00:00Done at 12:01');
  expect(await phone.sounds()).toEqual([]);
});

test('timers pause, lengthen, survive a restart and are deleted', async ({ page, phone }) => {
  const alarmSeconds = async () =>
    (await phone.alarms()).map(({ at }) => (at - NOON) / 1000).sort((a, b) => a - b);
  await phone.open('/tools/timers');
  for (const key of '130') await button(page, key).tap();
  await page.getByLabel('Label', { exact: true }).fill('Eggs');
  await button(page, 'Start').tap();
  await button(page, '5 min').tap();
  await expect.poll(alarmSeconds).toEqual([90, 300]);

  const eggs = page.getByTestId('timer').filter({ hasText: 'Eggs' });
  await clockAt(page, 30);
  await button(eggs, 'Pause').tap();
  await button(eggs, '+1 min').tap();
  await expect.poll(alarmSeconds).toEqual([300]);

  await clockAt(page, 100);
  await phone.restart();
  await expect(page.getByRole('timer')).toHaveText(['03:20', '02:00']);
  await button(eggs, 'Resume').tap();
  await button(eggs, 'Restart').tap();
  await expect.poll(alarmSeconds).toEqual([190, 300]);
  await button(page, 'Undo').tap();
  await expect.poll(alarmSeconds).toEqual([220, 300]);
  await button(eggs, 'Delete').tap();
  await button(page, 'Undo').tap();
  await expect.poll(alarmSeconds).toEqual([220, 300]);
  await button(eggs, 'Delete').tap();
  await expect.poll(alarmSeconds).toEqual([300]);
});

test('a double tap acts once on timers, but +1 min counts every tap', async ({ page, phone }) => {
  async function doubleTap(name, times) {
    // Leaves the last double tap behind.
    await page.clock.runFor(500);
    await button(page, name).first().dblclick();
    await expect(page.getByRole('timer')).toHaveText(times);
  }
  await phone.open('/tools/timers');
  for (const key of '130') await button(page, key).tap();
  await doubleTap('Start', ['01:30']);
  await doubleTap('2 min', ['02:00', '01:30']);
  await doubleTap('2 min', ['02:00', '02:00', '01:30']);
  await doubleTap('+1 min', ['04:00', '02:00', '01:30']);
  await doubleTap('Restart', ['02:00', '02:00', '01:30']);
  await button(page, 'Undo').tap();
  await doubleTap('Pause', ['04:00', '02:00', '01:30']);
  await expect(button(page, 'Resume')).toBeVisible();
  await doubleTap('Delete', ['02:00', '01:30']);
});

test('with notifications denied it says so, and rings once in another tool', async ({ page, phone }) => {
  await phone.open('/tools/timers', { denied: ['notifications'] });
  await button(page, '1 min').tap();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await button(page, 'Open settings').tap();
  expect([await phone.settingsOpened(), await phone.inUse()]).toEqual([1, ['keep-awake']]);

  await button(page, 'Back').tap();
  await page.getByTestId('tile-stopwatch').tap();
  await clockAt(page, 60);
  await expect(page.getByTestId('ringing')).toContainText('1 min timer');
  expect(await phone.loops()).toHaveLength(1);
  await button(page, 'Stop').tap();
  await button(page, 'Back').tap();
  await expect(page.getByTestId('home-timer')).toContainText('Done at 12:01');
  expect([(await phone.sounds()).length, await phone.loops(), await phone.inUse()]).toEqual([1, [], []]);
});

test('the stopwatch loses no time in the background or closed, and saves its laps', async ({
  page,
  phone,
}) => {
  const readout = page.getByTestId('readout');
  await phone.open('/tools/stopwatch');
  await button(page, 'Start').tap();
  await clockAt(page, 420);
  await button(page, 'Lap').tap();
  await expect(readout).toHaveText('07:00.00');

  await phone.setForeground(false);
  await clockAt(page, 600);
  const beforeAnyTick = await readout.evaluate(async (element) => {
    window.phone.setForeground(true);
    await Promise.resolve();
    return element.textContent;
  });
  expect(beforeAnyTick).toBe('10:00.00');
  await button(page, 'Lap').tap();

  await clockAt(page, 25 * 3600 + 0.25);
  await phone.restart();
  await expect(readout).toHaveText('25:00:00.25');
  await expect(page.getByTestId('lap')).toHaveText(['2Fastest03:00.0010:00.00', '1Slowest07:00.0007:00.00']);
  await button(page, 'Save').tap();
  await expect(page.getByTestId('toast')).toContainText('Saved');
  await page.goto('/notebook');
  await page.getByTestId('entry').tap();
  await expect(page.getByText('03:00.00 · total 10:00.00')).toBeVisible();
});

test('the metronome plays one loop, remembers its settings and stops with the app', async ({
  page,
  phone,
}) => {
  // A sheet slides in by the wall clock, so here that runs.
  await page.clock.setSystemTime(NOON);
  await phone.open('/tools/metronome');
  await button(page, 'Type').tap();
  await page.getByRole('textbox').fill('301');
  await expect(button(page, 'Set tempo')).toBeDisabled();
  await page.getByRole('textbox').fill('195 bpm');
  await button(page, 'Set tempo').tap();
  await button(page, '+5').tap();
  await page.getByRole('radio', { name: '3/4' }).tap();
  await page.getByRole('switch', { name: 'Vibrate on each beat' }).tap();

  await phone.restart();
  await expect(page.getByTestId('readout')).toHaveText('200 BPM');
  await expect(page.getByRole('radio', { name: '3/4' })).toBeChecked();
  await button(page, 'Start').tap();
  await expect.poll(() => phone.haptics()).toEqual(expect.arrayContaining(['heavy', 'light']));
  await expect(page.getByTestId(/^beat-[123]$/)).toHaveCount(1);
  expect([await phone.sounds(), await phone.inUse()]).toMatchObject([[{ kind: 'loop' }], ['keep-awake']]);

  await phone.setForeground(false);
  await phone.setForeground(true);
  await expect(button(page, 'Start')).toBeVisible();
  await expect.poll(async () => [await phone.loops(), await phone.inUse()]).toEqual([[], []]);
});
