import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** The least that brings in the gesture and animation libraries, which most instruments need. */
export function EmptyGesture(): ReactNode {
  const style = useAnimatedStyle(() => ({}));
  return (
    <GestureDetector gesture={Gesture.Pan()}>
      <Animated.View style={style} />
    </GestureDetector>
  );
}
