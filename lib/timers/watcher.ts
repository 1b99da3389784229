import { createStore } from 'zustand/vanilla';

import type { Device } from '@/lib/device';
import type { Stop } from '@/lib/device/stream';
import type { Cell } from '@/lib/records/cell';
import type { Timer } from '@/lib/records/time';
import type { Watchable } from '@/lib/watchable';

import { createAlarmKeeper } from './alarms';
import { createBell } from './bell';
import { changeTimer, endOf, finished, hasJustEnded, isDue, isRunning, withoutAlarm } from './timer';

/** A timeout does not follow a change of the phone's clock, so none waits longer than this. */
const LONGEST_WAIT_MS = 1000;
/** A screen that locks after a minute would otherwise cut a one-minute timer's ring short. */
const AWAKE_BEFORE_END_MS = 5000;

type Status = {
  /** The timers that have rung in the app, until the user answers. */
  ringingIds: string[];
  hasAlarmFailed: boolean;
};

/** Ends timers, rings for them and keeps their notifications in step, whatever screen is open. */
export type TimerWatcher = Watchable<Status> & {
  start: () => Stop;
  stopRinging: () => void;
  /** For when notifications have just been allowed. */
  reconcile: () => void;
};

export function createTimerWatcher(device: Device, timers: Cell<Timer[]>): TimerWatcher {
  const { setState, ...status } = createStore<Status>(() => ({ ringingIds: [], hasAlarmFailed: false }));
  const { reconcile, audit } = createAlarmKeeper(device, timers, (hasAlarmFailed) =>
    setState({ hasAlarmFailed }),
  );
  const bell = createBell(device);
  let isWatching = false;
  let nextLook: ReturnType<typeof setTimeout> | undefined;
  let letSleep: Stop | null = null;

  const isDone = (id: string): boolean =>
    timers.getState().some((timer) => timer.id === id && timer.state === 'done');

  function setRinging(ringingIds: string[]): void {
    setState({ ringingIds });
    if (ringingIds.length === 0) bell.hush();
  }

  function ringFor(ended: Timer[]): void {
    const ids = ended.map(({ id }) => id).filter(isDone);
    if (ids.length === 0) return;
    for (const id of ids) changeTimer(timers, id, withoutAlarm);
    setRinging([...status.getState().ringingIds, ...ids]);
    // One that ended long ago is shown in silence, so that opening the app startles nobody.
    if (isWatching && ended.some((timer) => hasJustEnded(timer, Date.now()))) bell.ring();
  }

  function finishDue(): Timer[] {
    const due = timers.getState().filter((timer) => isDue(timer, Date.now()));
    for (const { id } of due) changeTimer(timers, id, finished);
    return due;
  }

  function awaitNextEnd(): void {
    clearTimeout(nextLook);
    const ends = isWatching ? timers.getState().filter(isRunning).map(endOf) : [];
    const waitMs = Math.min(...ends) - Date.now();
    if (waitMs <= AWAKE_BEFORE_END_MS) letSleep ??= device.keepAwake();
    else {
      letSleep?.();
      letSleep = null;
    }
    if (ends.length === 0) return;
    nextLook = setTimeout(
      () => {
        ringFor(finishDue());
        awaitNextEnd();
      },
      Math.min(waitMs, LONGEST_WAIT_MS),
    );
  }

  function follow(isInFront: boolean): void {
    isWatching = isInFront;
    if (isInFront) void audit(finishDue()).then(ringFor).finally(reconcile);
    else bell.hush();
    awaitNextEnd();
  }

  function onChange(): void {
    const { ringingIds } = status.getState();
    if (!ringingIds.every(isDone)) setRinging(ringingIds.filter(isDone));
    awaitNextEnd();
    reconcile();
  }

  return {
    ...status,
    reconcile,
    stopRinging: () => setRinging([]),
    start() {
      const stops = [timers.subscribe(onChange), device.foreground.listen(follow)];
      follow(device.foreground.isInFront());
      return () => {
        stops.forEach((stop) => stop());
        follow(false);
      };
    },
  };
}
