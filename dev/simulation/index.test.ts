import { createSimulatedPhone } from '../phone';
import { simulate } from '.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function livePhone() {
  const phone = createSimulatedPhone({ scripted: true });
  simulate(phone.controls);
  return phone;
}

test('runs only while the app is listening', () => {
  const { device } = livePhone();
  expect(jest.getTimerCount()).toBe(0);

  const onSample = jest.fn();
  const stop = device.accelerometer.listen(onSample);
  jest.advanceTimersByTime(999);
  expect(onSample).toHaveBeenCalledTimes(50);

  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('the gyroscope adds up to a quarter turn clockwise, and then rests', () => {
  const { device, controls } = livePhone();
  let turned = 0;
  controls.setWorld({ heading: 315, pitch: 0, roll: 0 });
  device.gyroscope.listen(({ z }) => (turned += z / 50));
  jest.advanceTimersByTime(100);
  controls.setWorld({ heading: 45 });
  jest.advanceTimersByTime(10_000);
  expect(turned).toBeCloseTo(-Math.PI / 2, 1);
});

test('74 dB reaches the microphone 20 dB below full scale', () => {
  const { device, controls } = livePhone();
  const onBlock = jest.fn();
  controls.setWorld({ soundDb: 74 });
  device.microphone.listen(onBlock);
  jest.advanceTimersByTime(1);

  const [{ samples }] = onBlock.mock.lastCall;
  const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  expect(Math.abs(10 * Math.log10(power) + 20)).toBeLessThan(1);
});

test('a nautical mile north is a minute of latitude', () => {
  const { device, controls } = livePhone();
  const onFix = jest.fn();
  controls.setWorld({ lat: 45, heading: 0, speedMps: 18.52 });
  device.location.listen(onFix);
  jest.advanceTimersByTime(99_999);
  expect(onFix.mock.lastCall[0].lat).toBeCloseTo(45 + 1 / 60, 4);
});
