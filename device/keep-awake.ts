import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/lib/device/system';

import { bestEffort } from './tasks';

let wakeLocksTaken = 0;

export const keepAwake: KeepAwake = () => {
  // The phone keeps a set of tags, not a count, so each caller needs its own.
  const tag = `pocketwright-${++wakeLocksTaken}`;
  const taking = bestEffort(() => activateKeepAwakeAsync(tag));
  return () => void bestEffort(() => taking.then(() => deactivateKeepAwake(tag)));
};
