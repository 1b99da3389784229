import type { Device } from '@/lib/device';
import type { Alarm } from '@/lib/device/alarms';
import type { Cell } from '@/lib/records/cell';
import type { Timer } from '@/lib/records/time';

import { changeTimer, endOf, isRunning, stateAt, withoutAlarm } from './timer';

type AlarmKeeper = {
  /** Gives each running timer one alarm, and takes away every other. */
  reconcile: () => void;
  /** Asks the phone what it really holds. Resolves to those of `ended` that no notification can have told of. */
  audit: (ended: Timer[]) => Promise<Timer[]>;
};

const UNKNOWN = 'unknown';

const alarmFor = (timer: Timer): Alarm => ({
  id: timer.id,
  at: endOf(timer),
  title: timer.label,
  body: 'Time is up',
});

/** The phone is slow to answer, so the work goes in rounds, each from the timers as they then stand. */
export function createAlarmKeeper(
  { alarms, permissions }: Pick<Device, 'alarms' | 'permissions'>,
  timers: Cell<Timer[]>,
  onRound: (hasFailed: boolean) => void,
): AlarmKeeper {
  /** What the phone holds for each id, whether scheduled or delivered. */
  const held = new Map<string, string>();
  for (const { id, alarmAt } of timers.getState()) if (alarmAt !== null) held.set(id, UNKNOWN);
  let lastTask: Promise<unknown> = Promise.resolve();
  let isRoundWaiting = false;

  const mayNotify = async (): Promise<boolean> => (await permissions.check('notifications')) === 'granted';

  async function align(id: string, isAllowed: boolean): Promise<void> {
    const timer = timers.getState().find((each) => each.id === id);
    const state = timer && stateAt(timer, Date.now());
    // A notification that told of the end stays until its timer is used again or deleted.
    if (state === 'done' && timer?.alarmAt === timer?.endsAt) return;
    const wanted = timer && state === 'running' && isAllowed ? alarmFor(timer) : undefined;
    const description = wanted && JSON.stringify(wanted);
    if (held.get(id) === description) return;

    if (held.has(id)) {
      await alarms.cancel(id);
      held.delete(id);
      if (timer?.alarmAt) changeTimer(timers, id, withoutAlarm);
    }
    if (!wanted || !description) return;
    await alarms.schedule(wanted);
    held.set(id, description);
    changeTimer(timers, id, (latest) =>
      isRunning(latest) && endOf(latest) === wanted.at ? { ...latest, alarmAt: latest.endsAt } : latest,
    );
  }

  async function runRound(): Promise<boolean> {
    isRoundWaiting = false;
    const running = timers.getState().filter(isRunning);
    const isAllowed = running.length > 0 && (await mayNotify());
    const ids = new Set([...held.keys(), ...running.map(({ id }) => id)]);
    const outcomes = await Promise.allSettled([...ids].map((id) => align(id, isAllowed)));
    return outcomes.some(({ status }) => status === 'rejected');
  }

  async function runAudit(ended: Timer[]): Promise<Timer[]> {
    const scheduled = new Set(await alarms.scheduledIds());
    for (const id of [...scheduled, ...held.keys()])
      if (scheduled.has(id) !== held.has(id)) held.set(id, UNKNOWN);
    if (ended.length === 0 || !(await mayNotify())) return ended;
    return ended.filter(({ id, endsAt, alarmAt }) => alarmAt !== endsAt || scheduled.has(id));
  }

  return {
    reconcile() {
      if (isRoundWaiting) return;
      isRoundWaiting = true;
      lastTask = lastTask.then(runRound).then(onRound, () => onRound(true));
    },
    audit(ended) {
      const untold = lastTask.then(() => runAudit(ended)).catch(() => ended);
      lastTask = untold;
      return untold;
    },
  };
}
