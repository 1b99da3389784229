import { useEffect, useState, type ReactNode } from 'react';

import { useDevice } from '@/context/device';
import { useRecords } from '@/context/records';
import { TimerWatcherContext } from '@/context/timers';
import { createTimerWatcher } from '@/lib/timers/watcher';

import { openTimers } from './route';

/** Keeps timers going behind every screen inside it. */
export function TimerWatch({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const { timers } = useRecords();
  const [watcher] = useState(() => createTimerWatcher(device, timers));
  useEffect(() => watcher.start(), [watcher]);
  useEffect(() => device.alarms.taps.listen(openTimers), [device]);
  return <TimerWatcherContext value={watcher}>{children}</TimerWatcherContext>;
}
