import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';

import { createAlarms } from '@/dev/phone/alarms';
import { createForeground } from '@/dev/phone/foreground';
import { createPermissions } from '@/dev/phone/permissions';
import { createRecordingSpeaker } from '@/dev/phone/speaker';
import { createPhoneStore } from '@/dev/phone/state';

import { changeTimer, newTimer, paused, renamed, restarted, resumed, withExtraMinute } from './timer';
import { createTimerWatcher } from './watcher';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** The timers on a phone that takes `delay()` ms to act on each notification call, and again to answer. */
function createApp({ denied = [], delay = () => 0 } = {}) {
  const setup = { scripted: true, denied };
  const store = createPhoneStore(setup, {});
  const alarms = createAlarms(store);
  const speaker = createRecordingSpeaker(store);
  const permissions = createPermissions(store, setup);
  const wait = () => new Promise((resolve) => setTimeout(resolve, delay()));
  const slow = (call) => (given) =>
    wait()
      .then(() => call(given))
      .finally(wait);
  const device = {
    alarms: {
      schedule: slow(alarms.schedule),
      cancel: slow(alarms.cancel),
      scheduledIds: slow(alarms.scheduledIds),
    },
    permissions: { check: slow(permissions.check) },
    foreground: createForeground(store),
    speaker,
    vibrate: () => {},
    keepAwake: () => () => {},
  };
  const cell = createStore(() => []);
  const timers = { ...cell, update: async (change) => cell.setState(change, true) };
  let watcher = createTimerWatcher(device, timers);
  let close = watcher.start();
  return {
    store,
    alarms,
    speaker,
    timers,
    watcher: () => watcher,
    ringing: () => watcher.getState().ringingIds,
    start: (id, seconds) => timers.update((all) => [...all, restarted(newTimer(id, seconds), Date.now())]),
    async closeFor(ms) {
      store.setState({ isInFront: false });
      close();
      await pass(ms);
      store.setState({ isInFront: true });
      watcher = createTimerWatcher(device, timers);
      close = watcher.start();
      await pass(100);
    },
  };
}

async function withMinuteRunning(phone?) {
  const app = createApp(phone);
  app.start('tea', 60);
  await pass(100);
  return app;
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 5, 1) }));
afterEach(() => jest.useRealTimers());

test('every running timer has exactly one alarm, at its end, and no other has any', async () => {
  const change = (step) => (app, id) => changeTimer(app.timers, id, step);
  const actions = {
    start: (app, _, seconds) => app.start(crypto.randomUUID(), seconds),
    pause: change(paused),
    resume: change(resumed),
    add: change(withExtraMinute),
    restart: change(restarted),
    delete: (app, id) => app.timers.update((all) => all.filter((timer) => timer.id !== id)),
    leaveOrReturn: (app) => app.store.setState(({ isInFront }) => ({ isInFront: !isInFront })),
    relaunch: (app) => pass(10_000).then(() => app.closeFor(1000)),
  };
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(actions)),
    // Mostly the same timer, so that its calls overlap.
    target: fc.constantFrom(0, 0, 0, 1, 2),
    seconds: fc.constantFrom(1, 2, 3600),
    thenMs: fc.constantFrom(0, 5, 20, 60, 900),
  });
  const steps = fc.array(step, { minLength: 4, maxLength: 20 });
  const delays = fc.array(fc.constantFrom(0, 0, 3, 40, 400), { minLength: 12 });
  await fc.assert(
    fc.asyncProperty(steps, delays, async (script, waits) => {
      jest.clearAllTimers();
      let calls = 0;
      const app = createApp({ delay: () => waits[calls++ % waits.length] });
      app.start('first', 3600);
      for (const { action, target, seconds, thenMs } of script) {
        const all = app.timers.getState();
        await actions[action](app, all[target % all.length]?.id, seconds);
        await pass(thenMs);
      }
      await pass(10_000);

      const ends = app.timers
        .getState()
        .filter(({ state, endsAt }) => state === 'running' && Date.parse(endsAt) > Date.now())
        .map(({ id, endsAt }) => [id, Date.parse(endsAt)]);
      expect(
        app.alarms
          .scheduled()
          .map(({ id, at }) => [id, at])
          .sort(),
      ).toEqual(ends.sort());
    }),
    { numRuns: 200 },
  );
});

test('in front it rings once, on time and for a minute, with no notification', async () => {
  const app = await withMinuteRunning();
  await pass(59_899);
  expect(app.speaker.played()).toEqual([]);
  await pass(1);
  expect([app.ringing(), app.speaker.looping().length]).toEqual([['tea'], 1]);
  await pass(60_000);
  expect([app.ringing(), app.speaker.looping().length]).toEqual([['tea'], 0]);
  await app.closeFor(5000);
  expect([app.speaker.played().length, app.alarms.delivered()]).toEqual([1, []]);
});

test('one that a notification told of does not ring again', async () => {
  const app = await withMinuteRunning();
  changeTimer(app.timers, 'tea', (timer) => renamed(timer, 'Green tea'));
  await pass(100);
  await app.closeFor(61_000);
  expect(app.alarms.delivered()).toMatchObject([{ title: 'Green tea' }]);
  expect([app.timers.getState()[0].state, app.ringing(), app.speaker.played()]).toEqual(['done', [], []]);
});

test.each([
  ['rings if it has just ended', 90_000, 1],
  ['is shown in silence a day later', 86_400_000, 0],
])('one that ended untold %s', async (_, awayMs, rings) => {
  const app = await withMinuteRunning({ denied: ['notifications'] });
  await app.closeFor(awayMs);
  expect([app.ringing(), app.speaker.played().length]).toEqual([['tea'], rings]);
});

test('a launch restores a lost alarm and removes a stray one', async () => {
  const app = await withMinuteRunning();
  const [alarm] = app.alarms.scheduled();
  app.store.setState({ alarms: [{ ...alarm, id: 'stray' }] });
  await app.closeFor(1000);
  expect(app.alarms.scheduled()).toEqual([alarm]);
});

test('a failure to schedule is reported until a retry works', async () => {
  const app = createApp();
  app.store.setState({ faulty: ['alarms'] });
  app.start('tea', 60);
  await pass(100);
  expect(app.watcher().getState().hasAlarmFailed).toBe(true);
  app.store.setState({ faulty: [] });
  app.watcher().reconcile();
  await pass(100);
  expect([app.watcher().getState().hasAlarmFailed, app.alarms.scheduled().length]).toEqual([false, 1]);
});
