import { useEffect, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import { useLatest } from '@/hooks/useLatest';
import type { Size } from '@/lib/drawing';
import { confine, UNZOOMED, type Framing } from '@/lib/pictures/framing';

const GLIDE = { duration: 160 };

type Change = (framing: Framing) => Framing;

type FramingControl = {
  shown: SharedValue<Framing>;
  scale: number;
  /** Moves at once, to stay under a finger. */
  follow: (change: Change) => void;
  glide: (change: Change) => void;
};

export function useFraming(fitted: Size, window: Size): FramingControl {
  // Kept apart from what is shown, so that quick taps add up while the picture is still gliding.
  const [target] = useState(() => createStore(() => UNZOOMED));
  const shown = useSharedValue({ ...UNZOOMED });

  function aim(change: Change): Framing {
    target.setState(confine(change(target.getState()), fitted, window));
    return { ...target.getState() };
  }

  const follow = useLatest((change: Change) => shown.set(aim(change)));
  // A window that changes size could otherwise leave the picture out of sight.
  useEffect(() => follow((framing) => framing), [follow, window.width, window.height]);

  return {
    shown,
    scale: useStore(target, ({ scale }) => scale),
    follow,
    glide: (change) => shown.set(withTiming(aim(change), GLIDE)),
  };
}
