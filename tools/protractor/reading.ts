import type { DecimalMark } from '@/lib/device/system';
import { mitreSetting } from '@/lib/mitre';
import { formatFixed } from '@/lib/numbers/format';
import type { Reading } from '@/lib/records/entry';
import { roundTo } from '@/lib/rounding';

export const MODES = ['screen', 'camera', 'tilt'] as const;

export type Mode = (typeof MODES)[number];

export const MODE_NAMES: Record<Mode, string> = { screen: 'On screen', camera: 'Camera', tilt: 'Tilt' };

type Angle = {
  angle: string;
  supplement: string;
  mitre: string;
  /** Its `value` is always the corner, which is what the mitre calculator takes from the notebook. */
  saved: Pick<Reading, 'headline' | 'value' | 'value2'>;
};

export function readAngle(degrees: number, mode: Mode, mark: DecimalMark): Angle {
  const supplement = roundTo(180 - degrees, 1);
  const print = (each: number): string => `${formatFixed(each, 1, mark)}°`;
  // From one face of a 135° corner to the other, the phone turns through only 45°.
  const saved =
    mode === 'tilt'
      ? {
          headline: `${print(supplement)} corner, ${print(degrees)} turn`,
          value: supplement,
          value2: degrees,
        }
      : { headline: print(degrees), value: degrees };
  return {
    angle: print(degrees),
    supplement: print(supplement),
    mitre: print(mitreSetting(saved.value)),
    saved,
  };
}
