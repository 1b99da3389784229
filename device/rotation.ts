import type { Vector } from '@/lib/vector';
import { pocketHardware } from '@/modules/pocket-hardware';

// Android's sensors and pixel sizes follow the device's natural orientation, which on many tablets is landscape.

/** Some tablets turn even a portrait app, and no event tells of a half turn. */
const ASK_EVERY_MS = 500;

let latest = { turns: 0, at: -Infinity };

/** How many quarter turns anticlockwise from its natural orientation the device is held to read the app. */
export const quarterTurns = (): number => pocketHardware?.displayRotation?.() ?? 0;

/** Turns a sensor's axes to the app's: x to its right, and y to its top. */
export function inAppFrame<Sample extends Vector>(sample: Sample): Sample {
  const now = performance.now();
  if (now - latest.at >= ASK_EVERY_MS) latest = { turns: quarterTurns(), at: now };
  let turned = sample;
  for (let turn = 0; turn < latest.turns; turn++) turned = { ...turned, x: -turned.y, y: turned.x };
  return turned;
}
