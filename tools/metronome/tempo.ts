import { clamp } from '@/lib/clamp';
import { FASTEST_BPM, SLOWEST_BPM } from '@/lib/records/time';

/** Each marking with the tempo at which the next takes over. There is no standard; these are customary. */
const MARKINGS = [
  ['Grave', 40],
  ['Largo', 60],
  ['Larghetto', 66],
  ['Adagio', 76],
  ['Andante', 108],
  ['Moderato', 120],
  ['Allegro', 168],
  ['Presto', 200],
] as const;

const TAPS_KEPT = 8;
const LONGEST_GAP_MS = 1.15 * (60_000 / SLOWEST_BPM);
/** A gap that differs from the others by more than this share of them begins a new tempo. */
const MOST_WAVER = 0.35;

export const markingOf = (bpm: number): string =>
  MARKINGS.find(([, limit]) => bpm < limit)?.[0] ?? 'Prestissimo';

export const playableTempo = (bpm: number): number => clamp(Math.round(bpm), SLOWEST_BPM, FASTEST_BPM);

const meanGap = (times: readonly number[]): number =>
  (times[times.length - 1] - times[0]) / (times.length - 1);

/** The times, in ms, of the taps that belong together once this one is added. */
export function withTap(times: readonly number[], at: number): number[] {
  const last = times.at(-1);
  if (last === undefined || at - last > LONGEST_GAP_MS) return [at];
  const isOutOfStep = times.length > 1 && Math.abs((at - last) / meanGap(times) - 1) > MOST_WAVER;
  return isOutOfStep ? [at] : [...times, at].slice(-TAPS_KEPT);
}

export const tappedTempo = (times: readonly number[]): number | null =>
  times.length < 2 ? null : playableTempo(60_000 / meanGap(times));
