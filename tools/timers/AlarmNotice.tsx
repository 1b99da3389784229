import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { PERMISSION_TEXT } from '@/constants/hardware';
import { useRecords } from '@/context/records';
import { useTimerWatcher } from '@/context/timers';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { usePermission } from '@/hooks/usePermission';
import { isRunning } from '@/lib/timers/timer';

/** Asks for notifications once a timer runs, and says so whenever one could not ring outside the app. */
export function AlarmNotice(): ReactNode {
  const watcher = useTimerWatcher();
  const { state, ask, openSettings } = usePermission('notifications', 'ask-later');
  const isAnyRunning = useStore(useRecords().timers, (all) => all.some(isRunning));
  const hasFailed = useStore(watcher, ({ hasAlarmFailed }) => hasAlarmFailed);
  // With no notification, a screen that locked itself would silence the timer.
  useKeepAwake(isAnyRunning && (state === 'denied' || hasFailed));

  const shouldAsk = isAnyRunning && state === 'unasked';
  useEffect(() => {
    if (shouldAsk) void ask().then(watcher.reconcile);
  }, [shouldAsk, ask, watcher]);

  const { title, why } = PERMISSION_TEXT.notifications;
  if (state === 'denied') {
    return (
      <Notice kind="warning" title={title} action={{ label: 'Open settings', onPress: openSettings }}>
        {why}
      </Notice>
    );
  }
  if (!hasFailed || !isAnyRunning) return null;
  return (
    <Notice
      kind="warning"
      title="Could not set a notification"
      action={{ label: 'Try again', onPress: watcher.reconcile }}
    >
      {why}
    </Notice>
  );
}
