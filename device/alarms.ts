import type { PermissionResponse } from 'expo';
import * as Notifications from 'expo-notifications';

import type { Alarm, Alarms } from '@/lib/device/alarms';

import { foreground } from './foreground';
import { isIos } from './platform';
import { createStream } from './streams';
import { createQueue } from './tasks';

const CHANNEL_ID = 'timers';

Notifications.setNotificationHandler({
  // In front, the app rings for itself. Android can still ask just after the app has left.
  handleNotification: async () => {
    const isAway = !foreground.isInFront();
    return {
      shouldShowBanner: isAway,
      shouldShowList: isAway,
      shouldPlaySound: isAway,
      shouldSetBadge: false,
    };
  },
});

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Timers',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    // At alarm volume, a timer is heard on a silenced phone too.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
}

export async function requestAlarmPermission(): Promise<PermissionResponse> {
  if (!isIos) await createChannel();
  return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function schedule({ id, at, title, body }: Alarm): Promise<void> {
  // Older Android grants permission without asking, so the channel may not exist yet.
  if (!isIos && (await Notifications.getPermissionsAsync()).granted) await createChannel();
  // iOS drops the fraction of a second, which would ring early, and neither platform takes a time that has passed.
  const date = Math.ceil(Math.max(at, Date.now() + 1000) / 1000) * 1000;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

async function cancel(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

// Scheduling takes several steps, and a cancellation must not overtake it.
const inTurn = createQueue();

export const alarms: Alarms = {
  schedule: (alarm) => inTurn(() => schedule(alarm)),
  cancel: (id) => inTurn(() => cancel(id)),
  scheduledIds: async () =>
    (await inTurn(Notifications.getAllScheduledNotificationsAsync)).map(({ identifier }) => identifier),
  taps: createStream(({ emit, fail }) => {
    function report(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      emit(response.notification.request.identifier);
    }
    Promise.resolve().then(Notifications.getLastNotificationResponse).then(report).catch(fail);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  }),
};
