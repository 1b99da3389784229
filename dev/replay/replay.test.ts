import { createSimulatedPhone } from '../phone';
import { simulate } from '../simulation';
import { parseRecording } from './parse';
import { playRecording } from './play';

const HEADER = 't,ax,ay,az,gx,gy,gz,mx,my,mz';
const row = (t, ax = 0) => `${t},${ax},0,1,0,0,0,0,20,-45`;

afterEach(() => jest.useRealTimers());

test.each([
  ['t,ax,ay,az,gx,gy,gz\n0,0,0,1,0,0,0', 'Its first line lacks these columns: mx, my, mz.'],
  [HEADER, 'It has no samples.'],
  [[HEADER, row(0), row(1, '')].join('\n'), 'Sample 2 has no number for ax.'],
  [[HEADER, row(1), row(0)].join('\n'), 'Time runs backwards at sample 2.'],
])('says what is wrong with %j', (csv, message) => {
  expect(() => parseRecording(csv)).toThrow(message);
});

test('plays in real time in place of the pose, which then takes over again', () => {
  jest.useFakeTimers();
  const { device, controls } = createSimulatedPhone({ scripted: true });
  const heard = [];
  const onEnd = jest.fn();
  simulate(controls);
  device.accelerometer.listen(({ x }) => heard.push(x));
  const rows = parseRecording([HEADER, row(60, 0.1), row(61, 0.2), row(62, 0.3), ''].join('\r\n'));
  playRecording(controls, rows, { onSecond: jest.fn(), onEnd });

  jest.advanceTimersByTime(1500);
  expect(heard).toEqual([0.1, 0.2]);

  jest.advanceTimersByTime(1000);
  expect(heard[2]).toBe(0.3);
  expect(heard.length).toBeGreaterThan(20);
  expect(onEnd).toHaveBeenCalledTimes(1);
});
