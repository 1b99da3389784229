const twoDigits = (value: number): string => String(value).padStart(2, '0');

const partsOf = (seconds: number): [number, number, number] => [
  Math.floor(seconds / 3600),
  Math.floor(seconds / 60) % 60,
  seconds % 60,
];

/** The whole seconds as "04:05", or "27:04:05" from an hour up. */
export function formatClock(ms: number): string {
  const [hours, minutes, seconds] = partsOf(Math.floor(ms / 1000));
  return `${hours > 0 ? `${hours}:` : ''}${twoDigits(minutes)}:${twoDigits(seconds)}`;
}

/** Rounds up, so that zero shows only when the time is over. */
export const formatCountdown = (ms: number): string => formatClock(Math.ceil(ms / 1000) * 1000);

/** What follows the whole seconds, such as ".07". It rounds down, as a stopwatch does. */
export const formatHundredths = (ms: number, decimalMark: string): string =>
  decimalMark + twoDigits(Math.floor(ms / 10) % 100);

export const formatElapsed = (ms: number, decimalMark: string): string =>
  formatClock(ms) + formatHundredths(ms, decimalMark);

/** Whole seconds as "1 h 30 min". */
export const formatDuration = (wholeSeconds: number): string =>
  partsOf(wholeSeconds)
    .flatMap((count, index) => (count > 0 ? `${count} ${['h', 'min', 's'][index]}` : []))
    .join(' ');
