import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useLook } from '@/context/look';

import type { Movable } from './useMovable';

/** `turn` is in degrees clockwise, and `stretch` scales the height. Both act about the middle. */
type Pose = { x?: number; y?: number; turn?: number; stretch?: number };

export type MovedProps<Value> = {
  by: Movable<Value>;
  poseOf: (value: Value) => Pose;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Drawn once, then moved by transform alone. */
export function Moved<Value>({ by: { exact }, poseOf, style, children }: MovedProps<Value>): ReactNode {
  const { tw } = useLook();
  const pose = useSharedValue(poseOf(exact.getState()));
  useEffect(() => {
    const follow = (value: Value): void => pose.set(poseOf(value));
    follow(exact.getState());
    return exact.subscribe(follow);
  }, [exact, pose, poseOf]);

  const posed = useAnimatedStyle(() => {
    const { x = 0, y = 0, turn = 0, stretch = 1 } = pose.get();
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${turn.toFixed(3)}deg` },
        { scaleY: stretch },
      ],
    };
  });
  return (
    <Animated.View style={[tw('pointer-events-box-none absolute'), style, posed]}>{children}</Animated.View>
  );
}
