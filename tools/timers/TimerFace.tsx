import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressRing } from '@/components/timers/ProgressRing';
import { useCountdown } from '@/components/timers/useCountdown';
import { Stage } from '@/components/ui/Stage';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import type { Timer } from '@/lib/records/time';

import { TimerLabel } from './TimerLabel';

const LARGEST_RING = 340;
/** How much of a ring's width each character of the largest digits needs. */
const ROOM_PER_DIGIT = 41;

/** For a timer that has the screen to itself. */
export function LargeFace({ timer }: { timer: Timer }): ReactNode {
  const { tw } = useLook();
  const countdown = useCountdown(timer);
  return (
    <>
      <View style={tw('items-center')}>
        <TimerLabel timer={timer} />
      </View>
      <Stage minHeight={200}>
        {({ width, height }) => {
          const size = Math.min(width - 16, height, LARGEST_RING);
          const kind = countdown.digits.length * ROOM_PER_DIGIT < size ? 'display' : 'value';
          return (
            <ProgressRing size={size} countdown={countdown}>
              <Text testID="readout" role="timer" kind={kind} tabular maxFontSizeMultiplier={1}>
                {countdown.digits}
              </Text>
              <Text kind="small" centred maxFontSizeMultiplier={1.4} style={tw('px-8')}>
                {countdown.status}
              </Text>
            </ProgressRing>
          );
        }}
      </Stage>
    </>
  );
}

export function SmallFace({ timer, isFirst }: { timer: Timer; isFirst: boolean }): ReactNode {
  const { tw } = useLook();
  const countdown = useCountdown(timer);
  return (
    <View style={tw('flex-row items-center gap-3')}>
      <View style={tw('flex-1 items-start')}>
        <TimerLabel timer={timer} />
        <Text
          testID={isFirst ? 'readout' : undefined}
          role="timer"
          kind="value"
          tabular
          style={tw('pointer-events-none')}
        >
          {countdown.digits}
        </Text>
        <Text kind="small">{countdown.status}</Text>
      </View>
      <ProgressRing size={76} countdown={countdown} />
    </View>
  );
}
