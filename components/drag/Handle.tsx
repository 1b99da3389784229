import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLook } from '@/context/look';
import { useLatest } from '@/hooks/useLatest';
import type { Point } from '@/lib/drawing';

import { Moved, type MovedProps } from './Moved';

type Touch = { absoluteX: number; absoluteY: number };

type Props<Value> = MovedProps<Value> & {
  /** What has changed once the finger has gone `shift` from where it took hold. */
  dragged: (from: Value, shift: Point) => Partial<Value>;
};

/** A thumb-sized part to drag. It does not jump to the finger, so it can be held by its side. */
export function Handle<Value>({ dragged, children, ...moved }: Props<Value>): ReactNode {
  const { tw } = useLook();
  const { exact, move, settle } = moved.by;
  const [isHeld, setIsHeld] = useState(false);
  const grip = useRef({ absoluteX: 0, absoluteY: 0, value: exact.getState() });

  const takeHold = useLatest(({ absoluteX, absoluteY }: Touch) => {
    grip.current = { absoluteX, absoluteY, value: exact.getState() };
    setIsHeld(true);
  });
  const follow = useLatest((touch: Touch) => {
    const { absoluteX, absoluteY, value } = grip.current;
    const change = dragged(value, { x: touch.absoluteX - absoluteX, y: touch.absoluteY - absoluteY });
    move((now) => ({ ...now, ...change }));
  });
  const letGo = (): void => {
    setIsHeld(false);
    settle();
  };
  // With no slack, it wins the drag from a scroll view and makes the smallest moves.
  const pan = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(takeHold).onUpdate(follow).onFinalize(letGo);

  return (
    <Moved {...moved}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={tw('h-11 w-11 rounded-full', isHeld && 'bg-accent/25')}>
          {children}
        </View>
      </GestureDetector>
    </Moved>
  );
}
