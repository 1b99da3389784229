import { Dimensions, Share } from 'react-native';

import { native, onIos, setAppState } from '@/test/native';

import { phone } from '.';

const NOW = 1_800_000_000_000;
jest.useFakeTimers({ now: NOW });
const settle = () => jest.advanceTimersByTimeAsync(0);
const turnOf = (mock) => mock.mock.invocationCallOrder[0];

beforeEach(() => {
  jest.clearAllMocks();
  setAppState('active');
});

test('describes the phone and its nominal screen', () => {
  expect(phone.info).toMatchObject({ decimalMark: ',', usesUsUnits: false, uses24HourClock: true });
  // An iPhone 13 mini is 375 points, or 1080 pixels at 476 ppi, across.
  expect(phone.screenDensity()).toEqual({
    pointsPerInch: expect.closeTo(onIos ? 165.28 : 160),
    isExact: false,
  });
});

test('a system dialog on iOS does not count as leaving', () => {
  const onChange = jest.fn();
  const stop = phone.foreground.listen(onChange);
  ['inactive', 'active', 'inactive', 'background'].forEach(setAppState);
  expect(phone.foreground.isInFront()).toBe(false);
  setAppState('active');
  stop();
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('follows a change of text size', () => {
  const setSize = (fontScale) => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const seen = [];
  const stop = phone.lettering.watch(() => seen.push(phone.lettering.fontScale()));
  setSize(1.3);
  stop();
  setSize(1);
  expect(seen).toEqual([1.3]);
});

test('the screen stays awake for a caller that has not stopped', async () => {
  phone.keepAwake()();
  phone.keepAwake();
  await settle();
  const [first, second] = native.keepAwake.activate.mock.calls;
  expect(first).not.toEqual(second);
  expect(native.keepAwake.deactivate.mock.calls).toEqual([first]);
});

test('vibrates, copies and shares through the phone', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  phone.vibrate('heavy');
  await phone.sharing.copy('12 cm');
  await phone.sharing.shareText('12 cm', 'Shelf');
  await phone.sharing.sharePicture('file:///valve.jpg');
  expect(native.haptics.impactAsync).toHaveBeenCalledWith('heavy');
  expect(native.clipboard.setStringAsync.mock.lastCall[0]).toBe('12 cm');
  expect(share.mock.lastCall[0]).toEqual({ message: '12 cm', title: 'Shelf' });
  expect(native.sharing.shareAsync.mock.lastCall[0]).toBe('file:///valve.jpg');
});

describe('permissions', () => {
  test.each([
    ['camera', native.camera, 'CameraPermissionsAsync'],
    ['microphone', native.audio, 'RecordingPermissionsAsync'],
    ['location', native.location, 'ForegroundPermissionsAsync'],
    ['notifications', native.notificationPermission, 'PermissionsAsync'],
  ])('%s is denied only once refused, or when the phone will not ask', async (permission, module, method) => {
    const refusal = { status: 'denied', granted: false, canAskAgain: !onIos };
    const check = (answer) => {
      module[`get${method}`].mockResolvedValueOnce(answer);
      return phone.permissions.check(permission);
    };
    expect(await check({ status: 'undetermined', granted: false, canAskAgain: true })).toBe('unasked');
    expect(await check({ ...refusal, canAskAgain: false })).toBe('denied');
    // On Android, a lapsed "Only this time" and a fresh install's notifications both look like this.
    expect(await check(refusal)).toBe(onIos ? 'denied' : 'unasked');
    expect(module[`request${method}`]).not.toHaveBeenCalled();

    module[`request${method}`].mockResolvedValueOnce(refusal);
    expect(await phone.permissions.request(permission)).toBe('denied');
    expect(await check(refusal)).toBe('denied');
  });

  test('motion can be refused only on iOS', async () => {
    native.deviceMotion.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
    native.deviceMotion.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expect(await phone.permissions.check('motion')).toBe(onIos ? 'denied' : 'granted');
    expect(await phone.permissions.request('motion')).toBe(onIos ? 'denied' : 'granted');
  });

  if (!onIos) {
    test('the channel exists before notifications are asked for', async () => {
      await phone.permissions.request('notifications');
      expect(turnOf(native.channels.setNotificationChannelAsync)).toBeLessThan(
        turnOf(native.notificationPermission.requestPermissionsAsync),
      );
    });
  }
});

describe('alarms', () => {
  const { scheduleNotificationAsync, cancelScheduledNotificationAsync } = native.scheduler;
  const eggs = { id: 'eggs', at: NOW + 60_200, title: 'Eggs', body: 'Time is up' };
  const notification = (identifier) => ({ request: { identifier, content: {} } });

  test('an alarm sounds, is never early, and is never in the past', async () => {
    await phone.alarms.schedule(eggs);
    expect(scheduleNotificationAsync).toHaveBeenCalledWith(
      'eggs',
      { title: 'Eggs', body: 'Time is up', sound: true },
      { type: 'date', timestamp: NOW + 61_000, channelId: 'timers' },
    );
    expect(native.channels.setNotificationChannelAsync).toHaveBeenCalledTimes(onIos ? 0 : 1);
    await phone.alarms.schedule({ ...eggs, at: NOW - 5 });
    expect(scheduleNotificationAsync.mock.lastCall[2].timestamp).toBeGreaterThan(NOW);
  });

  test('a cancellation waits for scheduling, even if that fails, and clears what was delivered', async () => {
    scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
    const results = await Promise.allSettled([phone.alarms.schedule(eggs), phone.alarms.cancel('eggs')]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(turnOf(scheduleNotificationAsync)).toBeLessThan(turnOf(cancelScheduledNotificationAsync));
    expect(native.presenter.dismissNotificationAsync).toHaveBeenCalledWith('eggs');
  });

  test('lists what is scheduled', async () => {
    native.scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([notification('tea').request]);
    expect(await phone.alarms.scheduledIds()).toEqual(['tea']);
  });

  test.each([
    ['active', false],
    ['background', true],
  ])('with the app %s, the system shows and sounds it: %s', async (state, shows) => {
    setAppState(state);
    native.notificationHandler.emit('onHandleNotification', {
      id: 'eggs',
      notification: notification('eggs'),
    });
    await settle();
    expect(native.notificationHandler.handleNotificationAsync).toHaveBeenCalledWith('eggs', {
      shouldShowBanner: shows,
      shouldShowList: shows,
      shouldPlaySound: shows,
      shouldSetBadge: false,
    });
  });

  test('reports the tap that launched the app, then later ones, and clears each', async () => {
    const [onTap, events] = [jest.fn(), native.notificationEvents];
    events.getLastNotificationResponse.mockReturnValueOnce({ notification: notification('eggs') });
    const stop = phone.alarms.taps.listen(onTap);
    await settle();
    events.emit('onDidReceiveNotificationResponse', { notification: notification('tea') });
    stop();
    expect(onTap.mock.calls).toEqual([['eggs'], ['tea']]);
    expect(events.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  });
});
