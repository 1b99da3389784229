import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Readout } from '@/components/tool/Readout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TEXT_KINDS } from '@/constants/typography';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { useClock } from '@/hooks/useClock';
import type { StopwatchState } from '@/lib/records/time';
import { formatClock, formatElapsed } from '@/lib/timers/digits';
import type { Watchable } from '@/lib/watchable';

import { afterSetBack, elapsedAt, totalOf } from './timing';

/** Hundredths are a blur already at this rate, so drawing more often would only spend battery. */
const REDRAW_MS = 1000 / 14;
/** The mean width of a character in a time, as a share of the font size. */
const CHARACTER_WIDTH = 0.56;
const SIDE_ROOM = 72;
const STATES = { idle: 'Ready', running: 'Running', paused: 'Paused' };

type DigitsProps = { clock: Watchable<number>; watch: StopwatchState; sinceMs?: number };

/** Bare text for a parent `Text`, and all that a tick redraws. */
function Digits({ clock, watch, sinceMs = 0 }: DigitsProps): string {
  return formatElapsed(elapsedAt(watch, useStore(clock)) - sinceMs, useDevice().info.decimalMark);
}

function useSetBackGuard(clock: Watchable<number>): void {
  const { stopwatch } = useRecords();
  useEffect(
    () =>
      clock.subscribe((now, lastSeen) => {
        const { state, startedAt } = stopwatch.getState();
        if (state === 'running' && now < Math.max(lastSeen, startedAt))
          void stopwatch.update((watch) => afterSetBack(watch, lastSeen, now));
      }),
    [clock, stopwatch],
  );
}

/** Mount it afresh for each state, so that a time seen before a pause is never compared with one after it. */
export function Face({ watch }: { watch: StopwatchState }): ReactNode {
  const { tw } = useLook();
  const { width } = useWindowDimensions();
  const { decimalMark } = useDevice().info;
  const isRunning = watch.state === 'running';
  const clock = useClock(isRunning ? watch.startedAt - watch.elapsedMs : null, REDRAW_MS);
  const seconds = useStore(clock, (now) => Math.floor(elapsedAt(watch, now) / 1000));
  useSetBackGuard(clock);

  const characters = formatElapsed(seconds * 1000, decimalMark).length;
  const fontSize = Math.min(TEXT_KINDS.giant.size, (width - SIDE_ROOM) / characters / CHARACTER_WIDTH);
  return (
    <Card tinted style={tw('gap-0 px-2')}>
      <Text kind="label" tone="accentInk" centred>
        {STATES[watch.state]}
      </Text>
      <Readout value={isRunning ? formatClock(seconds) : formatElapsed(watch.elapsedMs, decimalMark)}>
        <Text kind="giant" centred tabular style={{ fontSize }}>
          <Digits clock={clock} watch={watch} />
        </Text>
      </Readout>
      <Text kind="heading" tone="secondary" centred tabular>
        {`Lap ${watch.laps.length + 1} · `}
        <Digits clock={clock} watch={watch} sinceMs={totalOf(watch.laps)} />
      </Text>
    </Card>
  );
}
