import { createSimulatedPhone } from '.';

const tea = (inMs) => ({ id: 'tea', at: Date.now() + inMs, title: 'Tea', body: 'Time is up' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('in the background, an alarm is delivered at its time', async () => {
  const { device, controls } = createSimulatedPhone({ scripted: true });
  const alarm = tea(60_000);
  await device.alarms.schedule(alarm);
  controls.setForeground(false);

  jest.advanceTimersByTime(59_999);
  expect(controls.notifications()).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(controls.store.getState()).toMatchObject({ notifications: [alarm], alarms: [] });
});

test('one that comes due in front is never shown', async () => {
  const { device, controls } = createSimulatedPhone({ scripted: true });
  await device.alarms.schedule(tea(1000));
  jest.advanceTimersByTime(2000);
  controls.setForeground(false);
  expect([controls.notifications(), controls.alarms()]).toEqual([[], []]);
});

test('one that came due while the app was closed is shown, and a tap on it waits for the app', () => {
  const { device, controls } = createSimulatedPhone(
    { scripted: true },
    { remembered: { alarms: [tea(-1)] } },
  );
  controls.tapNotification('tea');
  const onTap = jest.fn();
  device.alarms.taps.listen(onTap);
  expect(onTap.mock.calls).toEqual([['tea']]);
});
