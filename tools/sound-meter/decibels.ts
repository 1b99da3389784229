import { clamp } from '@/lib/clamp';
import type { DecimalMark } from '@/lib/device/system';
import { steps } from '@/lib/drawing';
import type { Display } from '@/lib/meter/display';
import type { Bands, Scale } from '@/lib/meter/scale';
import { readAmount, type Amount } from '@/lib/numbers/amount';
import { formatFixed } from '@/lib/numbers/format';
import { UNCALIBRATED, type CalibrationOutcome } from '@/lib/records/calibration';

const LOUDEST_DB = 130;
const SCALE: Scale = { marks: steps(0, 140, 20), isLogarithmic: false };
/** No phone's microphone reaches full scale outside these levels. */
const OFFSETS_DB = { min: 60, max: 150 };

export const COMPARISONS: Bands = [
  [0, 'Barely audible'],
  [15, 'Like rustling leaves'],
  [25, 'Like a whisper'],
  [35, 'Like a library'],
  [45, 'Like a quiet office'],
  [55, 'Like a conversation'],
  [66, 'Like a vacuum cleaner'],
  [76, 'Like a busy road'],
  [85, 'Like a mower: protect your ears'],
  [95, 'Like a drill: protect your ears'],
  [110, 'Like a siren: protect your ears'],
];

export const soundDisplay = (dbOffset: number, isWeighted: boolean): Display => ({
  unit: isWeighted ? 'dBA' : 'dB',
  scale: SCALE,
  convert: (energy) => clamp(10 * Math.log10(energy) + dbOffset, 0, LOUDEST_DB),
  decimalsAt: () => 1,
});

export const readDecibels = (text: string, mark: DecimalMark): Amount =>
  readAmount(text.replace(/(db ?(a|\(a\)|spl)?|decibels?)\s*$/i, ''), { min: 20, max: LOUDEST_DB }, mark);

export function calibrateSound(energy: number, knownDb: number, mark: DecimalMark): CalibrationOutcome {
  const dbOffset = knownDb - 10 * Math.log10(energy);
  if (dbOffset < OFFSETS_DB.min || dbOffset > OFFSETS_DB.max)
    return {
      kind: 'refused',
      message:
        'That is too far from what the phone heard. Check the level, and that nothing covers the microphone.',
    };
  const change = dbOffset - UNCALIBRATED.dbOffset;
  const message = `Raw readings will be ${change < 0 ? 'lowered' : 'raised'} by ${formatFixed(Math.abs(change), 1, mark)} dB.`;
  return { kind: 'found', message, corrections: { dbOffset } };
}
