import type { Fix, LocationReceiver } from '@/lib/device/location';

import { createSensor, type Samples } from './sensors';
import type { PhoneStore } from './state';

type SimulatedReceiver = LocationReceiver & { emit: (fix: Samples['location']) => void };

export function createLocationReceiver(store: PhoneStore): SimulatedReceiver {
  const { listen, emit } = createSensor<Fix>(store, 'location');
  return {
    listen,
    service: async () => store.getState().locationService,
    emit: (fix) =>
      emit({
        accuracyM: null,
        speedMps: null,
        courseDeg: null,
        altitudeM: null,
        altitudeAccuracyM: null,
        at: Date.now(),
        ...fix,
      }),
  };
}
