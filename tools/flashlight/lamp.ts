import { createStore } from 'zustand/vanilla';

import type { Stop } from '@/lib/device/stream';
import type { TorchControl } from '@/lib/device/torch';
import { MAX_STROBE_HZ } from '@/lib/records/settings';
import type { Watchable } from '@/lib/watchable';

import { createDriver } from './driver';
import type { Pattern, Span } from './patterns';
import { play } from './player';

const SHORTEST_CYCLE_MS = 1000 / MAX_STROBE_HZ;
const HOST_TIMEOUT_MS = 8000;

type LampState = {
  isActive: boolean;
  /** False while a torch that works through the camera is waiting for it. */
  isReady: boolean;
  /** Null when off. It stays the same between flashes, so that nothing on screen flashes too. */
  pattern: Pattern | null;
  /** Which letter of a Morse pattern is being sent. */
  letter: number;
  hasFailed: boolean;
};

export type Lamp = Watchable<LampState> & {
  /** The lamp lights only between this and its stop, which puts it out with no timer or render in between. */
  activate: () => Stop;
  setReady: (isReady: boolean) => void;
  turnOn: (pattern: Pattern, level: number) => void;
  setLevel: (level: number) => void;
  turnOff: () => void;
  fail: () => void;
};

/** A stored level of 0 is the brightest, whatever this torch's brightest is. */
export const levelFrom = (stored: number, max: number): number => Math.min(stored || max, max);

export function createLamp(torch: TorchControl): Lamp {
  const { setState, ...watchable } = createStore<LampState>(() => ({
    isActive: false,
    isReady: torch.Host === null,
    pattern: null,
    letter: 0,
    hasFailed: false,
  }));
  const { getState } = watchable;
  const driver = createDriver(torch, fail);
  let stopPlaying: Stop | undefined;
  let level = 1;
  let isLit = false;
  let litAt = -Infinity;

  function shine(lit: boolean): void {
    isLit = lit;
    if (lit) litAt = performance.now();
    driver.follow(lit ? level : 0);
  }

  function show({ isLit: lit, letter = 0 }: Span): void {
    shine(lit);
    if (letter !== getState().letter) setState({ letter });
  }

  function restart(change: Partial<LampState>): void {
    const wasPlaying = getState().isReady && getState().pattern !== null;
    stopPlaying?.();
    setState({ ...change, letter: 0 });
    const { pattern, isReady } = getState();
    if (pattern && isReady) {
      const leadInMs = wasPlaying ? (pattern.leadInMs ?? 0) : 0;
      if (leadInMs > 0) shine(false);
      // Dragging the rate slider restarts the pattern many times a second, which must not beat the limit.
      const startAt = Math.max(performance.now() + leadInMs, isLit ? 0 : litAt + SHORTEST_CYCLE_MS);
      stopPlaying = play(pattern, { startAt, onSpan: show, onEnd: turnOff });
      return;
    }
    isLit = false;
    driver.putOut();
    if (!pattern) return;
    const waiting = setTimeout(fail, HOST_TIMEOUT_MS);
    stopPlaying = () => clearTimeout(waiting);
  }

  function turnOff(): void {
    restart({ pattern: null });
  }

  function fail(): void {
    if (getState().pattern) turnOff();
    setState({ hasFailed: true });
  }

  return {
    ...watchable,
    activate() {
      setState({ isActive: true, hasFailed: false });
      return () => restart({ isActive: false, pattern: null });
    },
    setReady(isReady) {
      if (isReady !== getState().isReady) restart({ isReady });
    },
    turnOn(pattern, firstLevel) {
      level = firstLevel;
      if (getState().isActive) restart({ pattern, hasFailed: false });
    },
    setLevel(next) {
      level = next;
      if (isLit) driver.follow(level);
    },
    turnOff,
    fail,
  };
}
