import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { COLUMN } from '@/components/ui/column';
import { Stage } from '@/components/ui/Stage';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { useToaster } from '@/context/toast';
import { useHaptics } from '@/hooks/useHaptics';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSaveButton } from '@/hooks/useSaveButton';
import { stopwatchChecker } from '@/lib/records/time';

import { Face } from './Face';
import { readingOf } from './laps';
import { LapTable } from './LapTable';
import { lapped, paused, started, type StopwatchChange } from './timing';

const SMALLEST_DIAL = 250;
const LARGEST_DIAL = 420;
const MAIN_ACTIONS = {
  idle: { label: 'Start', icon: 'play' },
  running: { label: 'Pause', icon: 'pause' },
  paused: { label: 'Resume', icon: 'play' },
} as const;

export function Stopwatch(): ReactNode {
  const { tw } = useLook();
  const { decimalMark } = useDevice().info;
  const { stopwatch } = useRecords();
  const toaster = useToaster();
  const vibrate = useHaptics();
  const watch = useStore(stopwatch);
  const isRunning = watch.state === 'running';
  useKeepAwake(isRunning);
  useSaveButton(() =>
    watch.state === 'idle' ? 'Start the stopwatch first' : readingOf(watch, Date.now(), decimalMark),
  );

  function press(change: StopwatchChange): void {
    void stopwatch.update((before) => change(before, Date.now()));
    vibrate('light');
  }

  function reset(): void {
    press(() => stopwatchChecker.empty);
    toaster.say('Stopwatch reset', { label: 'Undo', run: () => press(() => watch) });
  }

  const pill = { size: 'big', style: tw('flex-1 gap-1.5 rounded-full px-2') } as const;
  return (
    <View style={tw(COLUMN, 'flex-1 gap-3 p-4')}>
      <Stage minHeight={SMALLEST_DIAL}>
        {({ width, height }) => (
          <Face key={watch.state} watch={watch} size={Math.min(width, height, LARGEST_DIAL)} />
        )}
      </Stage>
      {watch.laps.length > 0 && <LapTable lengths={watch.laps} />}
      <View style={tw('flex-row gap-3')}>
        {watch.state === 'paused' ? (
          <Button {...pill} fill="outline" label="Reset" icon="refresh" onPress={reset} />
        ) : (
          <Button
            {...pill}
            fill="outline"
            label="Lap"
            icon="flag-outline"
            disabled={!isRunning}
            onPress={() => press(lapped)}
          />
        )}
        <Button
          {...pill}
          {...MAIN_ACTIONS[watch.state]}
          onPress={() => press(isRunning ? paused : started)}
        />
      </View>
    </View>
  );
}
