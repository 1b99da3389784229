import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Readout } from '@/components/tool/Readout';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { useClock } from '@/hooks/useClock';
import type { StopwatchState } from '@/lib/records/time';
import { formatClock, formatElapsed, formatHundredths } from '@/lib/timers/digits';
import type { Watchable } from '@/lib/watchable';

import { Dial } from './Dial';
import { afterSetBack, elapsedAt, totalOf } from './timing';

/** Hundredths are a blur already at this rate, so drawing more often would only spend battery. */
const REDRAW_MS = 1000 / 12;
/** The font size as a share of the dial, times the number of characters before the hundredths plus two. */
const DIGITS_SPAN = 1.4;
const STATES = { idle: 'Ready', running: 'Running', paused: 'Paused' };

type DigitsProps = { clock: Watchable<number>; print: (now: number) => string };

/** Bare text for a parent `Text`, and all that a tick redraws. */
const Digits = ({ clock, print }: DigitsProps): string => useStore(clock, print);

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
export function Face({ watch, size }: { watch: StopwatchState; size: number }): ReactNode {
  const { tw } = useLook();
  const { decimalMark } = useDevice().info;
  const isRunning = watch.state === 'running';
  const clock = useClock(isRunning ? watch.startedAt - watch.elapsedMs : null, REDRAW_MS);
  const seconds = useStore(clock, (now) => Math.floor(elapsedAt(watch, now) / 1000));
  useSetBackGuard(clock);

  const fontSize = Math.floor((size * DIGITS_SPAN) / (formatClock(seconds * 1000).length + 2));
  const lappedMs = totalOf(watch.laps);
  const legibly = (ms: number): string => (isRunning ? formatClock(ms) : formatElapsed(ms, decimalMark));
  return (
    <Dial size={size} seconds={seconds}>
      <Text kind="label" tone="accentInk" maxFontSizeMultiplier={1.3}>
        {STATES[watch.state]}
      </Text>
      <Readout value={legibly(isRunning ? seconds * 1000 : watch.elapsedMs)}>
        <View style={tw('flex-row items-baseline')}>
          <Text kind="giant" tabular style={{ fontSize }}>
            <Digits clock={clock} print={(now) => formatClock(elapsedAt(watch, now))} />
          </Text>
          <Text
            kind="value"
            tone="accent"
            tabular
            maxFontSizeMultiplier={1}
            style={{ fontSize: fontSize / 2 }}
          >
            <Digits clock={clock} print={(now) => formatHundredths(elapsedAt(watch, now), decimalMark)} />
          </Text>
        </View>
      </Readout>
      <Text kind="strong" tone="secondary" tabular maxFontSizeMultiplier={1.2}>
        {`Lap ${watch.laps.length + 1} · `}
        <Digits clock={clock} print={(now) => legibly(elapsedAt(watch, now) - lappedMs)} />
      </Text>
    </Dial>
  );
}
