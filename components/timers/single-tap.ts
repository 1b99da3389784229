import type { GestureResponderEvent } from 'react-native';

import { isDoubleTap, type Tap } from '@/lib/double-tap';

type PressHandler = (event?: GestureResponderEvent) => void;

// Shared by all buttons, because a first tap often moves another one under the finger.
let latest: Tap | null = null;

/** Ignores the second half of a double tap. A press with no finger, as from a keyboard, always counts. */
export function singleTap(act: () => void): PressHandler {
  return (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    const tap = x && y ? { x, y, at: performance.now() } : null;
    if (latest && tap && isDoubleTap(latest, tap)) return;
    latest = tap;
    act();
  };
}

/** For a button that is meant to be tapped several times over. It ignores only another button's double tap. */
export const repeatableTap = (act: () => void): PressHandler =>
  singleTap(() => {
    latest = null;
    act();
  });
