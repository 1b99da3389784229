import type { DecimalMark, ScreenDensity } from '@/lib/device/system';
import { formatFixed, formatRounded } from '@/lib/numbers/format';
import type { CalibrationOutcome, Corrections } from '@/lib/records/calibration';
import { roundTo } from '@/lib/rounding';
import { INCH } from '@/lib/units/table/row';

export const MM_PER_INCH = INCH * 1000;

/** ISO/IEC 7810, size ID-1. */
export const BANK_CARD_MM = { long: 85.6, short: 53.98 };

/** No screen is this far out, and the nearest mix-up of units, centimetres for inches, is further. */
const WIDEST_SCALE = 2;

/** `width` is the short side in layout points. */
export type Screen = ScreenDensity & { width: number };

type RulerCorrections = Pick<Corrections, 'scale' | 'screenWidth'>;

/** An exact density follows a change of display size by itself. A nominal one has to be made to. */
const scaleOn = (screen: Screen, { scale, screenWidth }: RulerCorrections): number =>
  screen.isExact || !screenWidth ? scale : (scale * screenWidth) / screen.width;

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
  if (scale > WIDEST_SCALE || scale < 1 / WIDEST_SCALE) {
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
    corrections: { scale, screenWidth: screen.width },
  };
}
