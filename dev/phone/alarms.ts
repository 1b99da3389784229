import type { Alarm, Alarms } from '@/lib/device/alarms';

import { assertWorking } from './hardware';
import type { PhoneState, PhoneStore } from './state';

type SimulatedAlarms = Alarms & {
  scheduled: () => Alarm[];
  delivered: () => Alarm[];
  /** Taps a delivered notification, which brings the app to the front. */
  tap: (id: string) => void;
};

const without = (alarms: Alarm[], id: string): Alarm[] => alarms.filter((alarm) => alarm.id !== id);

export function createAlarms(store: PhoneStore): SimulatedAlarms {
  const tapListeners = new Set<(id: string) => void>();
  const unheardTaps: string[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Takes due alarms off the schedule. They show only if the app was not in front to ring for itself. */
  function fireDue(wasInFront = store.getState().isInFront): PhoneState {
    const { alarms, notifications, permissions } = store.getState();
    const due = alarms.filter(({ at }) => at <= Date.now());
    const shown = wasInFront || permissions.notifications !== 'granted' ? [] : due;
    if (due.length > 0) {
      store.setState({
        alarms: alarms.filter((alarm) => !due.includes(alarm)),
        notifications: shown.reduce((all, alarm) => [...without(all, alarm.id), alarm], notifications),
      });
    }
    return store.getState();
  }

  function awaitNext(): void {
    const { alarms, isInFront } = fireDue();
    clearTimeout(timer);
    if (isInFront || alarms.length === 0) return;
    timer = setTimeout(awaitNext, Math.min(...alarms.map(({ at }) => at)) - Date.now());
  }

  // Whatever is already due came due while the app was closed.
  fireDue(false);
  store.subscribe((now, before) => {
    if (now.isInFront === before.isInFront && now.alarms === before.alarms) return;
    fireDue(before.isInFront);
    awaitNext();
  });

  return {
    async schedule(alarm) {
      assertWorking(store, 'alarms');
      store.setState(({ alarms }) => ({ alarms: [...without(alarms, alarm.id), alarm] }));
    },
    async cancel(id) {
      const { alarms, notifications } = store.getState();
      store.setState({ alarms: without(alarms, id), notifications: without(notifications, id) });
    },
    scheduledIds: async () => fireDue().alarms.map(({ id }) => id),
    taps: {
      listen(onTap) {
        tapListeners.add(onTap);
        unheardTaps.splice(0).forEach((id) => onTap(id));
        return () => void tapListeners.delete(onTap);
      },
    },
    scheduled: () => fireDue().alarms,
    delivered: () => fireDue().notifications,
    tap(id) {
      const { notifications } = fireDue();
      if (!notifications.some((shown) => shown.id === id)) throw new Error(`No notification has id ${id}`);
      store.setState({ notifications: without(notifications, id), isInFront: true });
      if (tapListeners.size === 0) unheardTaps.push(id);
      tapListeners.forEach((onTap) => onTap(id));
    },
  };
}
