import fc from 'fast-check';

import { createPhoneStore } from '@/dev/phone/state';
import { createRecordingTorch } from '@/dev/phone/torch';

import { createLamp, levelFrom } from './lamp';
import { readMessage } from './morse';
import { morseOf, SOS, STEADY, strobeAt } from './patterns';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const gapsOf = (calls) => calls.slice(1).map(({ at }, index) => at - calls[index].at);
const once = (text) => morseOf(readMessage(text).letters, false);

function open(setup = {}, alter = (torch) => torch) {
  jest.useFakeTimers();
  const store = createPhoneStore({ scripted: true, ...setup });
  const torch = createRecordingTorch(store, setup);
  const lamp = createLamp(alter(torch));
  return {
    lamp,
    leave: lamp.activate(),
    log: torch.log,
    flashes: () => torch.log().filter(({ level }) => level > 0),
    level: () => store.getState().torchLevel,
    setFaulty: (isFaulty) => store.setState({ faulty: isFaulty ? ['torch'] : [] }),
  };
}

/** Takes calls in order, and 90 ms over each. */
function slowly(torch) {
  let last = Promise.resolve();
  const inTurn = (call) => (level) => {
    const done = last.then(() => new Promise((resolve) => setTimeout(resolve, 90))).then(() => call(level));
    last = done.catch(() => {});
    return done;
  };
  return { ...torch, set: inTurn(torch.set), off: inTurn(torch.off) };
}

const hosted = (torch) => ({ ...torch, Host: () => null });

afterEach(() => jest.useRealTimers());

test('SOS is three short, three long and three short at 200 ms a unit, and repeats', async () => {
  const { lamp, log } = open();
  lamp.turnOn(SOS, 5);
  await pass(2 * 6800);
  const round = [1, 1, 1, 1, 1, 3, 3, 1, 3, 1, 3, 3, 1, 1, 1, 1, 1, 7].map((units) => units * 200);
  expect(gapsOf(log())).toEqual([...round, ...round]);
  expect(log().every(({ level }, index) => level === (index % 2 ? 0 : 5))).toBe(true);
});

test('the first dot of SOS does not run into the steady light before it', async () => {
  const { lamp, log } = open();
  lamp.turnOn(STEADY, 5);
  await pass(1000);
  lamp.turnOn(SOS, 5);
  await pass(800);
  expect(gapsOf(log())).toEqual([1000, 600, 200]);
});

test('a message is sent once, letter by letter, and then the lamp is off', async () => {
  const { lamp, log } = open();
  lamp.turnOn(once('ae t'), 5);
  await pass(1600);
  expect(lamp.getState().letter).toBe(1);
  await pass(60_000);
  expect(gapsOf(log())).toEqual([200, 200, 600, 600, 200, 1400, 600]);
  expect(lamp.getState().pattern).toBeNull();
});

test('ten minutes at 15 Hz is 9,000 flashes with no drift, and the screen hears of none', async () => {
  const { lamp, flashes } = open();
  // Real timers are always a little late, which is what would add up.
  const onTime = setTimeout;
  globalThis.setTimeout = Object.assign((run, ms) => onTime(run, ms + 7), onTime);
  lamp.turnOn(strobeAt(15), 5);
  const redraw = jest.fn();
  lamp.subscribe(redraw);
  await pass(600_000);
  expect(flashes()).toHaveLength(9000);
  const errors = flashes().map(({ at }, index) => Math.abs(at - (index * 1000) / 15));
  expect(Math.max(...errors)).toBeLessThanOrEqual(7 + 1);
  expect(redraw).not.toHaveBeenCalled();
});

test('edges missed in a stall are skipped, and the rhythm holds', async () => {
  const { lamp, log } = open();
  lamp.turnOn(strobeAt(10), 5);
  await pass(60);
  const now = performance.now.bind(performance);
  jest.spyOn(performance, 'now').mockImplementation(() => now() + 1045);
  await pass(200);
  // It wakes at 1145, with only 5 ms left of the flash that began at 1100.
  expect(log().map(({ at }) => at)).toEqual([0, 50, 1200, 1250, 1300]);
});

test('changing the rate over and over never beats 15 flashes a second', async () => {
  const { lamp, flashes } = open();
  for (let change = 0; change < 100; change++) {
    lamp.turnOn(strobeAt(14 + (change % 3)), 5);
    await pass(40);
  }
  expect(flashes().length).toBeGreaterThan(20);
  expect(Math.min(...gapsOf(flashes()))).toBeGreaterThanOrEqual(66);
});

test('stopping during a flash puts it out at once, and no late timer fires', () => {
  const { lamp, level } = open();
  lamp.turnOn(strobeAt(5), 5);
  expect(level()).toBe(5);
  lamp.turnOff();
  expect([level(), jest.getTimerCount()]).toEqual([0, 0]);
});

test('a torch too slow for the strobe builds no backlog', async () => {
  const { lamp, leave, level } = open({}, slowly);
  lamp.turnOn(strobeAt(15), 5);
  await pass(10_000);
  leave();
  await pass(2 * 90);
  expect([level(), jest.getTimerCount()]).toEqual([0, 0]);
});

test('level 1 of 45 is the first thing asked of the torch, and dimming keeps the rhythm', async () => {
  const { lamp, log } = open({ torchLevels: 45 });
  lamp.turnOn(SOS, levelFrom(1, 45));
  await pass(300);
  lamp.setLevel(levelFrom(0, 45));
  await pass(150);
  lamp.setLevel(20);
  expect(log().map(({ at, level }) => `${level} at ${at}`)).toEqual([
    '1 at 0',
    '0 at 200',
    '45 at 400',
    '20 at 450',
  ]);
  expect(levelFrom(45, 5)).toBe(5);
});

test('a fault puts it out and is reported, and the next press tries again', async () => {
  const { lamp, level, setFaulty } = open();
  lamp.turnOn(STEADY, 5);
  setFaulty(true);
  lamp.setLevel(3);
  await pass(100);
  expect([level(), lamp.getState()]).toMatchObject([0, { pattern: null, hasFailed: true }]);
  setFaulty(false);
  lamp.turnOn(STEADY, 3);
  expect([level(), lamp.getState().hasFailed]).toEqual([3, false]);
});

test('a pattern waits whole for the camera, but not for ever', async () => {
  const { lamp, log } = open({}, hosted);
  lamp.turnOn(SOS, 1);
  await pass(10_000);
  expect(lamp.getState()).toMatchObject({ pattern: null, hasFailed: true });
  lamp.turnOn(SOS, 1);
  await pass(700);
  lamp.setReady(true);
  await pass(200);
  expect(log().map(({ at }) => at)).toEqual([10_700, 10_900]);
});

test('no run of mode changes, faults, leaving and backgrounding leaves the torch lit', async () => {
  const patterns = [STEADY, SOS, strobeAt(1), strobeAt(15), once('ok')];
  const moves = ['on', 'on', 'on', 'off', 'dim', 'fault', 'camera', 'camera fails', 'away', 'back', 'back'];
  const step = fc.record({ move: fc.constantFrom(...moves), pick: fc.nat(4), ms: fc.option(fc.nat(700)) });
  const kinds = fc.constantFrom(undefined, slowly, hosted);
  let leftWhileLit = 0;

  await fc.assert(
    fc.asyncProperty(kinds, fc.array(step, { maxLength: 30, size: 'max' }), async (kind, steps) => {
      const { lamp, level, setFaulty, ...first } = open({}, kind);
      let { leave } = first;
      for (const { move, pick, ms } of [...steps, { move: 'away', ms: null }]) {
        if (move === 'on') lamp.turnOn(patterns[pick], pick + 1);
        if (move === 'off') lamp.turnOff();
        if (move === 'dim') lamp.setLevel(pick + 1);
        if (move === 'fault') setFaulty(pick === 0);
        if (move === 'camera' && kind === hosted) lamp.setReady(pick > 0);
        if (move === 'camera fails') lamp.fail();
        if (move === 'back') leave ??= lamp.activate();
        if (move === 'away') {
          if (level() > 0) leftWhileLit++;
          leave?.();
          leave = null;
        }
        // Before any timer or promise has run, as Android halts timers in the background.
        if (kind !== slowly && (!leave || !lamp.getState().pattern)) expect(level()).toBe(0);
        if (ms !== null) await pass(ms);
      }
      await pass(5000);
      expect([level(), lamp.getState().pattern, jest.getTimerCount()]).toEqual([0, null, 0]);
    }),
    { numRuns: 300 },
  );
  expect(leftWhileLit).toBeGreaterThan(30);
});
