import { modelId } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake, ScreenDensity } from '@/lib/device/system';

import { isIos } from './platform';
import { bestEffort } from './tasks';

const ANDROID_POINTS_PER_INCH = 160;

/** The first match applies. The Plus and the minis draw at 3× and shrink that to 1080 pixels across. */
const APPLE_SCREENS = [
  { models: /^iPhone(10,1|10,4|11,8|12,1|12,8|14,6)$/, ppi: 326, pixelsPerPoint: 2 },
  { models: /^iPhone(10,2|10,5)$/, ppi: 401, pixelsPerPoint: 1080 / 414 },
  { models: /^iPhone(13,1|14,4)$/, ppi: 476, pixelsPerPoint: 1080 / 375 },
  { models: /^iPad/, ppi: 264, pixelsPerPoint: 2 },
];
const USUAL_IPHONE_SCREEN = { ppi: 460, pixelsPerPoint: 3 };

export function screenDensity(): ScreenDensity {
  if (!isIos) return { pointsPerInch: ANDROID_POINTS_PER_INCH, isExact: false };
  const { ppi, pixelsPerPoint } =
    APPLE_SCREENS.find(({ models }) => models.test(modelId)) ?? USUAL_IPHONE_SCREEN;
  return { pointsPerInch: ppi / pixelsPerPoint, isExact: false };
}

let wakeLocksTaken = 0;

export const keepAwake: KeepAwake = () => {
  // The phone keeps a set of tags, not a count, so each caller needs its own.
  const tag = `pocketwright-${++wakeLocksTaken}`;
  const taking = bestEffort(() => activateKeepAwakeAsync(tag));
  return () => void bestEffort(() => taking.then(() => deactivateKeepAwake(tag)));
};
