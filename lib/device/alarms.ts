import type { Stream } from './stream';

/** `at` is in epoch ms. */
export type Alarm = { id: string; at: number; title: string; body: string };

/** Local notifications, which fire even when the app is closed. In front, the app rings for itself. */
export type Alarms = {
  /** Replaces any alarm with the same id. */
  schedule: (alarm: Alarm) => Promise<void>;
  /** Also clears its notification, if that has been delivered. */
  cancel: (id: string) => Promise<void>;
  scheduledIds: () => Promise<string[]>;
  /** The id of each notification that the user taps, including one that launched the app. */
  taps: Stream<string>;
};
