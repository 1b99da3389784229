import { clamp } from '@/lib/clamp';

/** Rising marks, drawn evenly spaced. A logarithmic scale may start at zero, and is straight up to its next mark. */
export type Scale = { marks: readonly number[]; isLogarithmic: boolean };

/** How many marks along the scale a value lies. */
export function placeOn({ marks, isLogarithmic }: Scale, value: number): number {
  const within = clamp(value, marks[0], marks[marks.length - 1]);
  const next = marks.findIndex((mark, index) => index > 0 && mark >= within);
  const [low, high] = [marks[next - 1], marks[next]];
  const share =
    isLogarithmic && low > 0 ? Math.log(within / low) / Math.log(high / low) : (within - low) / (high - low);
  return next - 1 + share;
}

/** Words for each stretch of a scale, by the value at which it starts, lowest first. */
export type Bands = readonly (readonly [from: number, words: string])[];

export const wordsFor = (bands: Bands, value: number): string =>
  bands.reduce((found, band) => (value >= band[0] ? band : found))[1];
