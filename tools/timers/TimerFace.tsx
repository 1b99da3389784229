import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressRing } from '@/components/timers/ProgressRing';
import { useCountdown } from '@/components/timers/useCountdown';
import { Stage } from '@/components/ui/Stage';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import type { Timer } from '@/lib/records/time';

import { TimerLabel } from './TimerLabel';

const LARGEST_RING = 420;
/** The font size as a share of the ring, times the number of characters. */
const DIGITS_SPAN = 1.2;

/** For a timer that has the screen to itself. */
export function LargeFace({ timer }: { timer: Timer }): ReactNode {
  const { tw } = useLook();
  const countdown = useCountdown(timer);
  return (
    <>
      <View style={tw('items-center')}>
        <TimerLabel timer={timer} />
      </View>
      <Stage>
        {({ width, height }) => {
          const size = Math.min(width - 16, height, LARGEST_RING);
          const fontSize = Math.floor((size * DIGITS_SPAN) / countdown.digits.length);
          return (
            <ProgressRing size={size} countdown={countdown}>
              <Text
                testID="readout"
                role="timer"
                kind="giant"
                tabular
                style={{ fontSize, lineHeight: fontSize + 8 }}
              >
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
