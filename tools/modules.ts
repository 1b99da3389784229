/* eslint-disable @typescript-eslint/no-require-imports -- A tool's code runs when it is first opened, with no waiting state. */
import type { ComponentType } from 'react';

import type { Guide } from '@/components/tool/GuideSheet';
import type { ToolId } from '@/constants/catalogue';

/** What a tool's folder exports from its index. */
type ToolModule = {
  /** Everything under the header. It is mounted only once its hardware and permission are there. */
  Body: ComponentType;
  guide: Guide;
  /** The body of `/calibrate/<id>`, for a tool whose catalogue row is calibratable. */
  Calibration?: ComponentType;
};

export const TOOL_MODULES: Record<ToolId, () => ToolModule> = {
  'bubble-level': () => require('./bubble-level') as typeof import('./bubble-level'),
  'surface-level': () => require('./surface-level') as typeof import('./surface-level'),
  ruler: () => require('./ruler') as typeof import('./ruler'),
  protractor: () => require('./protractor') as typeof import('./protractor'),
  'sound-meter': () => require('./sound-meter') as typeof import('./sound-meter'),
  'magnetic-meter': () => require('./magnetic-meter') as typeof import('./magnetic-meter'),
  'light-meter': () => require('./light-meter') as typeof import('./light-meter'),
  converter: () => require('./converter') as typeof import('./converter'),
  materials: () => require('./materials') as typeof import('./materials'),
  maths: () => require('./maths') as typeof import('./maths'),
  flashlight: () => require('./flashlight') as typeof import('./flashlight'),
  magnifier: () => require('./magnifier') as typeof import('./magnifier'),
  mirror: () => require('./mirror') as typeof import('./mirror'),
  'inspection-camera': () => require('./inspection-camera') as typeof import('./inspection-camera'),
  'text-reader': () => require('./text-reader') as typeof import('./text-reader'),
  compass: () => require('./compass') as typeof import('./compass'),
  gps: () => require('./gps') as typeof import('./gps'),
  altimeter: () => require('./altimeter') as typeof import('./altimeter'),
  map: () => require('./map') as typeof import('./map'),
  timers: () => require('./timers') as typeof import('./timers'),
  stopwatch: () => require('./stopwatch') as typeof import('./stopwatch'),
  metronome: () => require('./metronome') as typeof import('./metronome'),
};
