import { useRef, useState } from 'react';

import { useMovable, type Movable } from '@/components/drag/useMovable';
import { useDevice } from '@/context/device';
import { useHaptics } from '@/hooks/useHaptics';
import { useSamples } from '@/hooks/useSamples';
import { toDegrees } from '@/lib/angles';
import type { MotionSample } from '@/lib/device/sensors';
import { watchForSteady } from '@/lib/level/steady';
import { leanOf } from '@/lib/level/tilt';
import { smooth } from '@/lib/smoothing';
import { angleBetween, type Vector } from '@/lib/vector';

import { FIRST_FIGURE, type Figure } from './geometry';

const UPRIGHT_WITHIN_DEG = 10;

export type Phase = 'unset' | 'settling' | 'shaken' | 'measuring' | 'held';

type Tilt = {
  figure: Movable<Figure>;
  phase: Phase;
  /** The first surface may be a wall. */
  beganUpright: boolean;
  setFirst: () => void;
  setHeld: (isHeld: boolean) => void;
  clear: () => void;
};

type Run = { watch: ReturnType<typeof watchForSteady>; first: Vector | null; up: MotionSample | null };

const openedBy = (degrees: number): Figure => ({ ...FIRST_FIGURE, b: FIRST_FIGURE.a - degrees });

/** How far the phone has tipped since it lay still on the first surface. */
export function useTilt(): Tilt {
  const { accelerometer } = useDevice();
  const vibrate = useHaptics();
  const figure = useMovable(openedBy(0));
  const [phase, setPhase] = useState<Phase>('unset');
  const [beganUpright, setBeganUpright] = useState(false);
  const run = useRef<Run | null>(null);

  useSamples(phase === 'settling' || phase === 'measuring' ? accelerometer : null, (sample) => {
    if (!run.current || phase === 'held') return;
    const { watch, first } = run.current;
    if (first) {
      const up = smooth(run.current.up, sample);
      run.current.up = up;
      figure.move(() => openedBy(toDegrees(angleBetween(first, up))));
      return;
    }
    const steadiness = watch(sample);
    if (steadiness.kind === 'moving') setPhase('shaken');
    if (steadiness.kind === 'steady') {
      run.current.first = steadiness.up;
      setBeganUpright(leanOf(steadiness.up) < UPRIGHT_WITHIN_DEG);
      setPhase('measuring');
      vibrate('light');
    }
  });

  return {
    figure,
    phase,
    beganUpright,
    setFirst: () => {
      run.current = { watch: watchForSteady(), first: null, up: null };
      setPhase('settling');
    },
    setHeld: (isHeld) => {
      // Drops a newer reading that has not been shown yet.
      figure.move(figure.live.getState);
      setPhase(isHeld ? 'held' : 'measuring');
    },
    clear: () => {
      run.current = null;
      figure.move(() => openedBy(0));
      setPhase('unset');
    },
  };
}
