import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { useLook } from '@/context/look';

const DELETE_DISTANCE = 72;
const ACTIONS = [{ name: 'delete', label: 'Delete' }];

type Props = TappableProps & { onPress: () => void; onDelete: () => void };

/** A card that opens at a tap, and asks to be deleted at a swipe to the left. */
export function SwipeToDelete({ onPress, onDelete, ...rest }: Props): ReactNode {
  const { tw } = useLook();
  const shift = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isFinished) => isFinished && translationX < -DELETE_DISTANCE && onDelete())
    .onFinalize(() => shift.set(withTiming(0)));
  return (
    <View style={tw('justify-center')}>
      <View style={tw('absolute right-6')}>
        <Icon name="trash-outline" size={24} tone="danger" />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[tw('rounded-2xl border border-outline bg-card'), slid]}>
          <Tappable
            accessibilityActions={ACTIONS}
            onAccessibilityAction={onDelete}
            // A mouse ends its swipe with a click.
            onPress={() => shift.get() === 0 && onPress()}
            {...rest}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
