import type { DecimalMark } from '@/lib/device/system';
import { mitreSetting } from '@/lib/mitre';
import { formatFixed } from '@/lib/numbers/format';

export const MODES = ['screen', 'camera', 'tilt'] as const;

export type Mode = (typeof MODES)[number];

export const MODE_NAMES: Record<Mode, string> = { screen: 'On screen', camera: 'Camera', tilt: 'Tilt' };

type Angle = { angle: string; supplement: string; mitre: string };

export function readAngle(degrees: number, mode: Mode, mark: DecimalMark): Angle {
  const supplement = 180 - degrees;
  // From one face of a 135° corner to the other, the phone turns through only 45°.
  const corner = mode === 'tilt' ? supplement : degrees;
  const print = (each: number): string => `${formatFixed(each, 1, mark)}°`;
  return { angle: print(degrees), supplement: print(supplement), mitre: print(mitreSetting(corner)) };
}
