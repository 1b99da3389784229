import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Rows';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import { toolById } from '@/constants/catalogue';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { useClock } from '@/hooks/useClock';
import type { Timer } from '@/lib/records/time';
import { endOf, hasJustEnded, isRunning } from '@/lib/timers/timer';
import { countOf } from '@/lib/words';

import { ProgressRing } from './ProgressRing';
import { openTimers } from './route';
import { useCountdown } from './useCountdown';

const MOST_ROWS = 3;

function TimerRow({ timer }: { timer: Timer }): ReactNode {
  const { tw } = useLook();
  const countdown = useCountdown(timer);
  return (
    <Tappable
      testID="home-timer"
      label={`${timer.label}. ${countdown.status}`}
      style={tw('flex-row items-center gap-3 px-3 py-2.5')}
      onPress={openTimers}
    >
      <ProgressRing size={38} countdown={countdown} />
      <View style={tw('flex-1')}>
        <Text kind="strong" numberOfLines={2} maxFontSizeMultiplier={1.7}>
          {timer.label}
        </Text>
        <Text kind="caption" maxFontSizeMultiplier={1.7}>
          {countdown.status}
        </Text>
      </View>
      <Text kind="figure" tabular>
        {countdown.digits}
      </Text>
    </Tappable>
  );
}

function TimerRows({ all }: { all: Timer[] }): ReactNode {
  const now = useStore(useClock(null));
  const shown = [
    ...all.filter(isRunning).sort((a, b) => endOf(a) - endOf(b)),
    ...all.filter((timer) => !isRunning(timer) && hasJustEnded(timer, now)),
  ];
  if (shown.length === 0) return null;
  return (
    <Tinted hue={toolById('timers').hue}>
      <RowGroup>
        {shown.slice(0, MOST_ROWS).map((timer) => (
          <TimerRow key={timer.id} timer={timer} />
        ))}
        {shown.length > MOST_ROWS && (
          <Button
            label={countOf(shown.length - MOST_ROWS, 'more timer')}
            fill="plain"
            size="small"
            onPress={openTimers}
          />
        )}
      </RowGroup>
    </Tinted>
  );
}

/** Running timers, soonest first, and then any that have just ended. */
export function HomeTimers(): ReactNode {
  const all = useStore(useRecords().timers);
  return all.length > 0 && <TimerRows all={all} />;
}
