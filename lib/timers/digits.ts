const twoDigits = (value: number): string => String(value).padStart(2, '0');

const partsOf = (seconds: number): [number, number, number] => [
  Math.floor(seconds / 3600),
  Math.floor(seconds / 60) % 60,
  seconds % 60,
];

/** Whole seconds as "04:05", or "27:04:05" from an hour up. */
export function formatClock(wholeSeconds: number): string {
  const [hours, minutes, seconds] = partsOf(wholeSeconds);
  return `${hours > 0 ? `${hours}:` : ''}${twoDigits(minutes)}:${twoDigits(seconds)}`;
}

/** Rounds up, so that zero shows only when the time is over. */
export const formatCountdown = (ms: number): string => formatClock(Math.ceil(ms / 1000));

/** Rounds down to hundredths, as a stopwatch does. */
export const formatElapsed = (ms: number, decimalMark: string): string =>
  formatClock(Math.floor(ms / 1000)) + decimalMark + twoDigits(Math.floor(ms / 10) % 100);

/** Whole seconds as "1 h 30 min". */
export const formatDuration = (wholeSeconds: number): string =>
  partsOf(wholeSeconds)
    .flatMap((count, index) => (count > 0 ? `${count} ${['h', 'min', 's'][index]}` : []))
    .join(' ');
