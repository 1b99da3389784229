import { toRadians, wrap180 } from '@/lib/angles';
import { clamp } from '@/lib/clamp';

import { every, noise, type Source } from './source';

const METRES_A_DEGREE = 111_195;

export const pressure: Source = ({ store, emit, sampleTime }) =>
  every(250, () => emit('barometer', { hPa: store.getState().world.hPa + noise(0.015), t: sampleTime() }));

/** Like a real light sensor, it reports when it starts and then only on change. */
export const light: Source = ({ store, emit, sampleTime }) => {
  let reported: { lux: number; held: unknown } | undefined;
  return every(100, () => {
    const { world, held } = store.getState();
    if (reported?.lux === world.lux && reported.held === held) return;
    reported = { lux: world.lux, held };
    emit('light', { lux: world.lux, t: sampleTime() });
  });
};

/** A fix each second, travelling the way that the phone points. */
export const travel: Source = ({ store, emit, setWorld }) =>
  every(1000, () => {
    const { world, locationService } = store.getState();
    if (locationService === 'off') return;
    const { heading, speedMps } = world;
    const degrees = speedMps / METRES_A_DEGREE;
    const lat = clamp(world.lat + degrees * Math.cos(toRadians(heading)), -90, 90);
    const lon = wrap180(world.lon + (degrees * Math.sin(toRadians(heading))) / Math.cos(toRadians(lat)));
    if (speedMps > 0) setWorld({ lat, lon });
    if (locationService === 'approximate') {
      return emit('location', { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)), accuracyM: 2000 });
    }
    emit('location', {
      lat,
      lon,
      accuracyM: 5 + noise(1),
      speedMps,
      courseDeg: speedMps > 0 ? heading : null,
      altitudeM: world.altitudeM + noise(0.4),
      altitudeAccuracyM: 8,
    });
  });
