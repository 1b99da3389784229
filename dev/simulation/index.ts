import type { Stop } from '@/lib/device/stream';

import type { PhoneControls } from '../phone/controls';
import type { Holdable, PhoneState } from '../phone/state';
import { motion } from './motion';
import { computerSound, simulatedSound } from './sound';
import type { Source } from './source';
import { light, pressure, travel } from './surroundings';

function sourcesNeeded({ held, computerMedia }: PhoneState): Source[] {
  const sources: Partial<Record<Holdable, Source>> = {
    accelerometer: motion,
    gyroscope: motion,
    magnetometer: motion,
    barometer: pressure,
    light,
    location: travel,
    microphone: computerMedia === 'on' ? computerSound : simulatedSound,
  };
  return held.flatMap((name) => sources[name] ?? []);
}

/** Feeds whichever hardware the app is listening to, and no other. */
export function simulate(phone: PhoneControls): void {
  const running = new Map<Source, Stop>();
  const follow = (): void => {
    const needed = sourcesNeeded(phone.store.getState());
    for (const [source, stop] of running) {
      if (needed.includes(source)) continue;
      running.delete(source);
      stop();
    }
    for (const source of needed) if (!running.has(source)) running.set(source, source(phone));
  };
  phone.store.subscribe(follow);
  follow();
}
