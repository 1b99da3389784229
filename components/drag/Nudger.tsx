import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { useLook } from '@/context/look';
import { useLatest } from '@/hooks/useLatest';
import { useWhileActive } from '@/hooks/useWhileActive';

import type { Movable } from './useMovable';

/** The fine steps in one coarse one. */
export const STRIDE = 10;
const REPEAT_MS = 90;

export type Nudging<Value> = {
  by: Movable<Value>;
  letter: string;
  nudged: (value: Value, steps: number) => Value;
};

type Way = { label: string; icon: IconName };
type Props<Value> = Nudging<Value> & { less: Way; more: Way; disabled?: boolean };

/** Two buttons that stand in for a drag. A tap moves one fine step, and a hold runs on and speeds up. */
export function Nudger<Value>({ by, nudged, letter, less, more, disabled }: Props<Value>): ReactNode {
  const { tw } = useLook();
  const [heldWay, setHeldWay] = useState(0);
  const step = useLatest((steps: number) => by.move((value) => nudged(value, steps)));

  const runOn = useCallback(() => {
    const done = { steps: 0 };
    const repeat = setInterval(() => {
      done.steps += 1;
      step(done.steps > STRIDE ? heldWay * STRIDE : heldWay);
    }, REPEAT_MS);
    return () => {
      clearInterval(repeat);
      by.settle();
    };
  }, [by, heldWay, step]);
  useWhileActive(heldWay === 0 ? null : runOn);

  const button = (way: Way, sign: number): ReactNode => (
    <IconButton
      {...way}
      round
      fill="plain"
      disabled={disabled}
      style={tw('grow')}
      onPress={() => {
        step(sign);
        by.settle();
      }}
      onLongPress={() => setHeldWay(sign)}
      onPressOut={() => setHeldWay(0)}
    />
  );
  return (
    <View style={tw('grow flex-row items-center rounded-full border border-outline bg-bar')}>
      {button(less, -1)}
      <Text kind="heading" tone={disabled ? 'quiet' : 'ink'} aria-hidden>
        {letter}
      </Text>
      {button(more, 1)}
    </View>
  );
}
