import type { DecimalMark, ScreenDensity } from '@/lib/device/system';
import { formatFixed, formatRounded } from '@/lib/numbers/format';
import type { CalibrationOutcome, Corrections } from '@/lib/records/calibration';
import { roundTo } from '@/lib/rounding';
import { INCH } from '@/lib/units/table/row';

export const MM_PER_INCH = INCH * 1000;

/** ISO/IEC 7810, size ID-1. */
export const BANK_CARD_MM = { long: 85.6, short: 53.98 };

/** No uncalibrated screen makes the short edge read this long. */
const LONG_EDGE_FROM_MM = 72;

/** No screen is this far out, and the nearest mix-up of units, centimetres for inches, is further. */
const WIDEST_SCALE = 2;

/** Display size changes the raw width by up to about half. More is the other screen of a folding phone. */
const WIDEST_DRIFT = 1.6;

/** `width` is the short side in layout points. */
export type Screen = ScreenDensity & { width: number };

type RulerCorrections = Pick<Corrections, 'scale' | 'screenWidthMm'>;

const rawWidthMm = ({ width, pointsPerInch }: Screen): number => (width * MM_PER_INCH) / pointsPerInch;

const isWithinFactor = (ratio: number, factor: number): boolean => ratio <= factor && ratio >= 1 / factor;

/**
 * A calibration finds how wide the glass is, so it holds whatever density or display size the phone reports
 * later. Null if this screen has none.
 */
export function calibratedScale(screen: Screen, { scale, screenWidthMm }: RulerCorrections): number | null {
  const drift = (screenWidthMm ?? 0) / rawWidthMm(screen);
  return isWithinFactor(drift, WIDEST_DRIFT) ? scale * drift : null;
}

const scaleOn = (screen: Screen, corrections: RulerCorrections): number =>
  calibratedScale(screen, corrections) ?? 1;

export const mmPerPointOn = (screen: Screen, corrections: RulerCorrections): number =>
  (MM_PER_INCH / screen.pointsPerInch) * scaleOn(screen, corrections);

/** One object's real length and what the ruler now reads for it, both in `unit`. */
type Comparison = { known: number; read: number; unit: 'mm' | 'in' };

export function calibrateRuler(
  { known, read, unit }: Comparison,
  screen: Screen,
  current: RulerCorrections,
  mark: DecimalMark,
): CalibrationOutcome {
  const scale = (scaleOn(screen, current) * known) / read;
  const [knownText, readText] = [known, read].map((length) => `${formatRounded(length, 2, mark)} ${unit}`);
  if (!isWithinFactor(scale, WIDEST_SCALE)) {
    const unitName = unit === 'mm' ? 'millimetres' : 'inches';
    return {
      kind: 'refused',
      message: `The markers are ${readText} apart, too far from ${knownText}. Check them, and that the length is in ${unitName}.`,
    };
  }
  const percent = roundTo((known / read - 1) * 100, 1);
  const change = `${formatFixed(Math.abs(percent), 1, mark)}% ${percent > 0 ? 'longer' : 'shorter'}`;
  return {
    kind: 'found',
    message: percent === 0 ? 'The ruler already reads true.' : `Readings will be ${change}.`,
    corrections: { scale, screenWidthMm: rawWidthMm(screen) },
  };
}

/** Against whichever edge of a bank card the markers are on. */
export function calibrateByCard(
  readMm: number,
  screen: Screen,
  current: RulerCorrections,
  mark: DecimalMark,
): CalibrationOutcome {
  const edge = readMm / scaleOn(screen, current) < LONG_EDGE_FROM_MM ? 'short' : 'long';
  const outcome = calibrateRuler(
    { known: BANK_CARD_MM[edge], read: readMm, unit: 'mm' },
    screen,
    current,
    mark,
  );
  const message =
    outcome.kind === 'found'
      ? `Taken as the ${edge} edge. ${outcome.message}`
      : 'That is not the size of a bank card. Put a marker at each side.';
  return { ...outcome, message };
}
