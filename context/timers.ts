import type { TimerWatcher } from '@/lib/timers/watcher';

import { createRequiredContext } from './required';

export const [TimerWatcherContext, useTimerWatcher] = createRequiredContext<TimerWatcher>('timer watcher');
