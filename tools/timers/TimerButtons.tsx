import type { ReactNode } from 'react';
import { View } from 'react-native';

import { repeatableTap, singleTap } from '@/components/timers/single-tap';
import { Button, IconButton } from '@/components/ui/Button';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { useToaster } from '@/context/toast';
import type { Timer } from '@/lib/records/time';
import {
  changeTimer,
  paused,
  restarted,
  resumed,
  withExtraMinute,
  withoutAlarm,
  type TimerChange,
} from '@/lib/timers/timer';

const MAIN_ACTIONS = {
  idle: { label: 'Start', fill: 'solid', change: resumed },
  running: { label: 'Pause', fill: 'soft', change: paused },
  paused: { label: 'Resume', fill: 'solid', change: resumed },
  done: { label: 'Restart', fill: 'solid', change: restarted },
} as const;

export function TimerButtons({ timer }: { timer: Timer }): ReactNode {
  const { tw } = useLook();
  const { timers } = useRecords();
  const toaster = useToaster();
  const { change, ...main } = MAIN_ACTIONS[timer.state];
  const apply = (step: TimerChange): void => changeTimer(timers, timer.id, step);
  const hint = { accessibilityHint: timer.label };

  function restart(): void {
    apply(restarted);
    toaster.say('Timer restarted', {
      label: 'Undo',
      run: () => apply(() => withoutAlarm(timer)),
    });
  }

  function remove(): void {
    void timers.update((all) => all.filter(({ id }) => id !== timer.id));
    toaster.say('Timer deleted', {
      label: 'Undo',
      run: () => void timers.update((all) => [withoutAlarm(timer), ...all]),
    });
  }

  return (
    <View style={tw('flex-row flex-wrap gap-2')}>
      <Button
        size="small"
        style={tw('min-w-22 grow')}
        {...main}
        {...hint}
        onPress={singleTap(() => apply(change))}
      />
      <Button
        size="small"
        style={tw('grow')}
        label="+1 min"
        fill="outline"
        {...hint}
        onPress={repeatableTap(() => apply(withExtraMinute))}
      />
      <View style={tw('ml-auto flex-row items-center gap-2')}>
        {timer.state !== 'done' && (
          <IconButton round label="Restart" icon="refresh" {...hint} onPress={singleTap(restart)} />
        )}
        <IconButton round label="Delete" icon="trash-outline" {...hint} onPress={singleTap(remove)} />
      </View>
    </View>
  );
}
