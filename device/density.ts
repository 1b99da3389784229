import { modelId } from 'expo-device';

import type { ScreenDensity } from '@/lib/device/system';
import { pocketHardware } from '@/modules/pocket-hardware';

import { isIos } from './platform';
import { quarterTurns } from './rotation';

type Screen = { pixelsPerInch: number; pixelsPerPoint: number };

/** The first match applies. The Plus and the minis draw at 3× and shrink that to 1080 pixels across. */
const APPLE_SCREENS: (Screen & { models: RegExp })[] = [
  { models: /^iPhone(10,[14]|11,8|12,[18]|14,6)$/, pixelsPerInch: 326, pixelsPerPoint: 2 },
  { models: /^iPhone10,[25]$/, pixelsPerInch: 401, pixelsPerPoint: 1080 / 414 },
  { models: /^iPhone(10,[36]|11,[246]|12,[35]|13,4|14,[38])$/, pixelsPerInch: 458, pixelsPerPoint: 3 },
  { models: /^iPhone(13,1|14,4)$/, pixelsPerInch: 476, pixelsPerPoint: 1080 / 375 },
  { models: /^iPad(11|14|16),[12]$/, pixelsPerInch: 326, pixelsPerPoint: 2 },
  { models: /^iPad/, pixelsPerInch: 264, pixelsPerPoint: 2 },
];
const USUAL_IPHONE: Screen = { pixelsPerInch: 460, pixelsPerPoint: 3 };
const NOMINAL_ANDROID: Screen = { pixelsPerInch: 160, pixelsPerPoint: 1 };

/** Covers every display size setting. Some Android phones report a density far outside it. */
const isPlausible = (pointsPerInch: number): boolean => pointsPerInch > 90 && pointsPerInch < 260;

const pointsPerInchOf = (screen: Screen): number => screen.pixelsPerInch / screen.pixelsPerPoint;

/** Down the app's screen, which is the way that the ruler runs. */
function measure(nominal: Screen): number | null {
  if (!pocketHardware) return null;
  const { pixelsPerPoint, pixelsPerInch, pixelsPerInchAcross } = pocketHardware.screen();
  const alongRuler = quarterTurns() % 2 === 0 ? pixelsPerInch : pixelsPerInchAcross;
  return pointsPerInchOf({ pixelsPerPoint, pixelsPerInch: alongRuler ?? nominal.pixelsPerInch });
}

export function screenDensity(): ScreenDensity {
  const nominal = isIos
    ? (APPLE_SCREENS.find(({ models }) => models.test(modelId)) ?? USUAL_IPHONE)
    : NOMINAL_ANDROID;
  const measured = measure(nominal);
  return measured && isPlausible(measured)
    ? { pointsPerInch: measured, isExact: true }
    : { pointsPerInch: pointsPerInchOf(nominal), isExact: false };
}
