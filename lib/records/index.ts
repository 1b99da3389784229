import { createStore } from 'zustand/vanilla';

import type { Device } from '@/lib/device';
import type { Watchable } from '@/lib/watchable';

import { CalibrationSchema, type Calibration } from './calibration';
import { createCell, type Cell } from './cell';
import { choicesChecker, type StoredChoices } from './choices';
import { FavouriteSchema, type Favourite } from './favourites';
import { fieldsOf, listOf, type Checker } from './format';
import { JobSchema, type Job } from './jobs';
import { openNotebook, type Notebook } from './notebook';
import { createWriteQueue } from './queue';
import { firstSettings, SettingsSchema, type Settings } from './settings';
import { keysAside, openSlot, type Fault } from './slot';
import {
  metronomeChecker,
  stopwatchChecker,
  timersChecker,
  type MetronomeSettings,
  type StopwatchState,
  type Timer,
} from './time';

/** Everything that the app stores. Each member has the storage key of its name. */
export type Records = {
  settings: Cell<Settings>;
  favourites: Cell<Favourite[]>;
  calibrations: Cell<Calibration[]>;
  choices: Cell<StoredChoices>;
  timers: Cell<Timer[]>;
  stopwatch: Cell<StopwatchState>;
  metronome: Cell<MetronomeSettings>;
  jobs: Cell<Job[]>;
  notebook: Notebook;
  /** What could not be read at launch. The notebook loads later, and reports its own. */
  faults: readonly { key: string; fault: Fault }[];
  /** Moves damaged data aside for good, so that the next launch has nothing to report. */
  tidy: () => Promise<void>;
  isTidied: Watchable<boolean>;
  /** Deletes the entries, the jobs, and whatever was kept aside from either. Resolves to whether it could. */
  clearNotebook: () => Promise<boolean>;
  retryFailedWrites: () => Promise<void>;
};

/** Resolves without waiting for the notebook, whose size must not slow the launch. Never rejects. */
export async function openRecords(
  device: Pick<Device, 'storage' | 'images' | 'newId' | 'info'>,
  onWriteFailure: () => void,
): Promise<Records> {
  const queue = createWriteQueue(onWriteFailure);
  const faults: Records['faults'][number][] = [];
  const rewrites: (() => Promise<boolean>)[] = [];

  async function open<Value>(key: string, checker: Checker<Value>): Promise<Cell<Value>> {
    const slot = await openSlot(device, key, checker);
    const cell = createCell(slot, queue);
    if (slot.fault) faults.push({ key, fault: slot.fault });
    if (slot.fault === 'damaged') rewrites.push(() => cell.update((value) => value));
    return cell;
  }

  const [settings, favourites, calibrations, choices, timers, stopwatch, metronome, jobs] = await Promise.all(
    [
      open('settings', fieldsOf(SettingsSchema, firstSettings(device.info.usesUsUnits))),
      open('favourites', listOf(FavouriteSchema)),
      open('calibrations', listOf(CalibrationSchema)),
      open('choices', choicesChecker),
      open('timers', timersChecker),
      open('stopwatch', stopwatchChecker),
      open('metronome', metronomeChecker),
      open('jobs', listOf(JobSchema)),
    ],
  );
  const notebook = openNotebook(device, queue);
  const isTidied = createStore(() => false);

  async function deleteAside(): Promise<void> {
    const keys = await device.storage.getAllKeys();
    for (const key of [...keysAside(keys, 'notebook'), ...keysAside(keys, 'jobs')])
      await device.storage.removeItem(key);
  }

  return {
    settings,
    favourites,
    calibrations,
    choices,
    timers,
    stopwatch,
    metronome,
    jobs,
    notebook,
    faults,
    tidy: async () => {
      isTidied.setState(true);
      for (const rewrite of [...rewrites, notebook.tidy]) await rewrite();
    },
    isTidied,
    // The entries go first, which makes room for the other writes on a full phone.
    clearNotebook: async () =>
      [await notebook.clear(), await jobs.update(() => []), await queue.submit(deleteAside)].every(Boolean),
    retryFailedWrites: queue.retry,
  };
}
