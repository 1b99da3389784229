import { native, onIos } from '@/test/native';

import { findHardware } from './hardware';
import { location } from './location';
import { sensors } from './sensors';

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());
const settle = () => jest.advanceTimersByTimeAsync(1000);

function sampleOf(stream, send) {
  const onSample = jest.fn();
  const stop = stream.listen(onSample);
  send();
  stop();
  expect(onSample).toHaveBeenCalledTimes(1);
  return onSample.mock.calls[0][0];
}

describe('sensors', () => {
  test('a right edge raised by 5° reads the same on both platforms', () => {
    const raw = onIos ? { x: -0.0872, y: 0, z: -0.9962 } : { x: 0.0872, y: 0, z: 0.9962 };
    const { x, z, t } = sampleOf(sensors.accelerometer, () =>
      native.accelerometer.emit('accelerometerDidUpdate', { ...raw, timestamp: 12.5 }),
    );
    expect((Math.atan2(x, z) * 180) / Math.PI).toBeCloseTo(5, 2);
    expect(t).toBe(12.5);
  });

  test('rotation is in rad/s about x, y and z, and never from the biased iOS gyroscope', () => {
    const rate = { x: Math.PI / 4, y: -Math.PI / 2, z: Math.PI };
    const sample = sampleOf(sensors.gyroscope, () => {
      native.gyroscope.emit('gyroscopeDidUpdate', { ...rate, x: rate.x + (onIos ? 0.1 : 0), timestamp: 3 });
      native.deviceMotion.emit('deviceMotionDidUpdate', {
        rotationRate: { alpha: 180, beta: -90, gamma: 45, timestamp: 3 },
      });
    });
    expect(sample).toEqual({ ...rate, t: 3 });
  });

  test('the magnetic field and the pressure keep their signs and units', () => {
    const sendField = () =>
      native.magnetometer.emit('magnetometerDidUpdate', { x: 1, y: 19, z: -45, timestamp: 4 });
    const sendPressure = () =>
      native.barometer.emit('barometerDidUpdate', { pressure: 1013.25, timestamp: 5 });
    expect(sampleOf(sensors.magnetometer, sendField)).toEqual({ x: 1, y: 19, z: -45, t: 4 });
    expect(sampleOf(sensors.barometer, sendPressure)).toEqual({ hPa: 1013.25, t: 5 });
  });

  if (onIos) {
    test('a sample that was overtaken is dropped', () => {
      const times = [];
      const stop = sensors.accelerometer.listen(({ t }) => times.push(t));
      for (const timestamp of [1, 1.04, 1.02, 1.06])
        native.accelerometer.emit('accelerometerDidUpdate', { x: 0, y: 0, z: -1, timestamp });
      stop();
      expect(times).toEqual([1, 1.04, 1.06]);
    });
  }

  test('a sensor runs until its last listener stops', () => {
    const onSample = jest.fn();
    const stops = [sensors.accelerometer.listen(onSample), sensors.accelerometer.listen(onSample)];
    stops[0]();
    stops[0]();
    native.accelerometer.emit('accelerometerDidUpdate', { x: 0, y: 0, z: 1, timestamp: 1 });
    expect(onSample).toHaveBeenCalledTimes(1);
    stops[1]();
    expect(native.accelerometer.listenerCount('accelerometerDidUpdate')).toBe(0);
  });

  test('a second listener gets the steady light level on Android, and iOS reports a fault', async () => {
    const [onSample, onFault] = [jest.fn(), jest.fn()];
    const stopFirst = sensors.light.listen(jest.fn());
    native.light.emit('lightSensorDidUpdate', { illuminance: 320, timestamp: 2 });
    const stopSecond = sensors.light.listen(onSample, onFault);
    await settle();
    stopFirst();
    stopSecond();
    expect(onSample.mock.calls).toEqual(onIos ? [] : [[{ lux: 320, t: 2 }]]);
    expect(onFault).toHaveBeenCalledTimes(onIos ? 1 : 0);
    expect(native.light.setUpdateInterval.mock.calls).toEqual(onIos ? [] : [[0]]);
    expect(native.light.listenerCount('lightSensorDidUpdate')).toBe(0);
  });

  test('missing hardware, or a probe that fails, costs only itself', async () => {
    native.barometer.isAvailableAsync.mockRejectedValueOnce(new Error('React context lost'));
    (onIos ? native.rawMagnetometer : native.magnetometer).isAvailableAsync.mockResolvedValueOnce(false);
    native.device.hasPlatformFeatureAsync?.mockImplementation(
      async (name) => name !== 'android.hardware.camera.flash',
    );
    expect(await findHardware()).toEqual(
      new Set([
        'accelerometer',
        'gyroscope',
        'location',
        'microphone',
        'camera',
        'front-camera',
        onIos ? 'torch' : 'light',
      ]),
    );
  });
});

describe('location', () => {
  const LILLE = {
    latitude: 50.6329,
    longitude: 3.0665,
    altitude: onIos ? 24.2 : 66.7,
    accuracy: 5,
    altitudeAccuracy: 3,
    speed: 1.4,
    heading: 90,
  };
  const watchId = () => native.location.watchPositionImplAsync.mock.lastCall[0];
  const send = (coords) =>
    native.location.emit('Expo.locationChanged', {
      watchId: watchId(),
      location: { coords, timestamp: 1e12 },
    });

  async function fixFrom(changes) {
    const onFix = jest.fn();
    const stop = location.listen(onFix);
    await settle();
    send({ ...LILLE, ...changes });
    stop();
    return onFix.mock.calls[0][0];
  }

  test('altitude is above sea level: corrected on Android, and not twice on iOS', async () => {
    expect(await fixFrom({})).toEqual({
      lat: 50.6329,
      lon: 3.0665,
      accuracyM: 5,
      altitudeM: onIos ? 24.2 : expect.closeTo(22, 0),
      altitudeAccuracyM: 3,
      speedMps: 1.4,
      courseDeg: 90,
      at: 1e12,
    });
    expect(native.location.watchPositionImplAsync.mock.lastCall[1]).toEqual({
      accuracy: 6,
      distanceInterval: 0,
      timeInterval: 1000,
      mayShowUserSettingsDialog: false,
    });
  });

  test('what is unknown is null, but standing still is 0', async () => {
    const unknown = onIos ? -1 : 0;
    expect(
      await fixFrom({ altitude: 0, altitudeAccuracy: unknown, speed: unknown, heading: unknown }),
    ).toMatchObject({
      altitudeM: null,
      altitudeAccuracyM: null,
      speedMps: null,
      courseDeg: null,
    });
    expect(await fixFrom({ speed: 0, heading: unknown })).toMatchObject({ speedMps: 0, courseDeg: null });
  });

  if (!onIos) {
    test('Android 7 keeps its altitude, though it gives no accuracy for it', async () => {
      expect((await fixFrom({ altitudeAccuracy: null })).altitudeM).toBeCloseTo(22, 0);
    });
  }

  test('stopping while it starts removes the watch and drops late fixes', async () => {
    const onFix = jest.fn();
    location.listen(onFix)();
    send(LILLE);
    await jest.advanceTimersByTimeAsync(0);
    expect(native.location.removeWatchAsync.mock.calls.length === 0).toBe(onIos);
    await settle();
    expect(native.location.removeWatchAsync).toHaveBeenCalledWith(watchId());
    expect(onFix).not.toHaveBeenCalled();
  });

  test('a refused watch and a later error are both faults', async () => {
    const onFault = jest.fn();
    native.location.watchPositionImplAsync.mockRejectedValueOnce(new Error('Not authorized'));
    const stops = [location.listen(jest.fn(), onFault), location.listen(jest.fn(), onFault)];
    await settle();
    native.location.emit('Expo.locationError', { watchId: watchId(), reason: 'Services are disabled' });
    stops.forEach((stop) => stop());
    expect(onFault.mock.calls.map(([error]) => error.message)).toEqual([
      'Not authorized',
      'Services are disabled',
    ]);
  });

  test('tells precise, approximate and switched off apart', async () => {
    expect(await location.service()).toBe('precise');
    const rough = onIos ? { ios: { accuracy: 'reduced' } } : { android: { accuracy: 'coarse' } };
    native.location.getForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'granted', ...rough });
    expect(await location.service()).toBe('approximate');
    native.location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    expect(await location.service()).toBe('off');
  });
});
