import { native, onIos } from '.';
import { players, streams } from './audio';

const UP = onIos ? -1 : 1;

/** A still phone, its right edge raised by 5° and its top pointing west, in a field of 50 µT. */
const SENSOR_EVENTS = {
  accelerometer: ['accelerometerDidUpdate', { x: 0.0872 * UP, y: 0, z: 0.9962 * UP }],
  barometer: ['barometerDidUpdate', { pressure: 1001.29 }],
  deviceMotion: ['deviceMotionDidUpdate', { alpha: 0, beta: 0, gamma: 0 }],
  gyroscope: ['gyroscopeDidUpdate', { x: 0, y: 0, z: 0 }],
  light: ['lightSensorDidUpdate', { illuminance: 500 }],
  // 30 µT to the north and 40 down, turned by those 5°.
  magnetometer: ['magnetometerDidUpdate', { x: 26.4, y: 0, z: -42.462 }],
};

const LILLE = {
  latitude: 50.6329,
  longitude: 3.0665,
  accuracy: 5,
  altitudeAccuracy: 3,
  speed: 0,
  heading: 0,
};

/** 1 kHz at −30 dBFS. */
const TONE = Float32Array.from({ length: 4800 }, (_, at) => Math.sqrt(0.002) * Math.sin((Math.PI * at) / 24));

function watchIds() {
  const { watchPositionImplAsync, removeWatchAsync } = native.location;
  const removed = removeWatchAsync.mock.calls.flat();
  return watchPositionImplAsync.mock.calls.map(([id]) => id).filter((id) => !removed.includes(id));
}

/** One sample from each native module, in this platform's own units and signs. */
export function sendRawSamples() {
  const timestamp = performance.now() / 1000;
  for (const [name, [event, values]] of Object.entries(SENSOR_EVENTS)) {
    const sample = { ...values, timestamp };
    native[name].emit(event, name === 'deviceMotion' ? { rotationRate: sample } : sample);
  }
  const location = { coords: { ...LILLE, altitude: onIos ? 100 : 144.7 }, timestamp: Date.now() };
  for (const watchId of watchIds()) native.location.emit('Expo.locationChanged', { watchId, location });
  for (const stream of streams.filter(({ isStreaming }) => isStreaming))
    stream.emit('audioStreamBuffer', { data: TONE.buffer, sampleRate: 48_000 });
}

/** Whether each sensor, and each side of the audio, is running. */
export const running = () => ({
  ...Object.fromEntries(
    Object.entries(SENSOR_EVENTS).map(([name, [event]]) => [name, native[name].listenerCount(event) > 0]),
  ),
  location: watchIds().length > 0,
  microphone: streams.some((stream) => stream.isStreaming),
  speaker: players.some((player) => player.playing),
});
