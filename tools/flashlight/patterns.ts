import { clamp } from '@/lib/clamp';
import { MAX_STROBE_HZ } from '@/lib/records/settings';

import { readMessage, type Letter } from './morse';

/** A stretch of light or dark. In Morse, `letter` counts from the start of the message. */
export type Span = { isLit: boolean; units: number; letter?: number };

export type Pattern = {
  unitMs: number;
  spans: Span[];
  repeats: boolean;
  /** Darkness to leave when it takes over from another pattern, so that its first flash can be read. */
  leadInMs?: number;
};

const MORSE_UNIT_MS = 200;
const UNITS = { dot: 1, dash: 3, inLetter: 1, betweenLetters: 3, betweenWords: 7 };

export const STEADY: Pattern = { unitMs: 1, spans: [{ isLit: true, units: Infinity }], repeats: false };

export const strobeAt = (hz: number): Pattern => ({
  unitMs: 500 / clamp(hz, 1, MAX_STROBE_HZ),
  spans: [true, false].map((isLit) => ({ isLit, units: 1 })),
  repeats: true,
});

export function morseOf(letters: Letter[], repeats: boolean): Pattern {
  const spans = letters.flatMap(({ code, endsWord }, letter) => {
    const pause = endsWord ? UNITS.betweenWords : UNITS.betweenLetters;
    return [...code].flatMap((sign, index) => [
      { isLit: true, units: sign === '.' ? UNITS.dot : UNITS.dash, letter },
      { isLit: false, units: index === code.length - 1 ? pause : UNITS.inLetter, letter },
    ]);
  });
  const leadInMs = UNITS.betweenLetters * MORSE_UNIT_MS;
  return { unitMs: MORSE_UNIT_MS, spans: repeats ? spans : spans.slice(0, -1), repeats, leadInMs };
}

export const SOS_LETTERS = readMessage('SOS').letters;
export const SOS = morseOf(SOS_LETTERS, true);

export const secondsOf = ({ spans, unitMs }: Pattern): number =>
  (spans.reduce((total, { units }) => total + units, 0) * unitMs) / 1000;
