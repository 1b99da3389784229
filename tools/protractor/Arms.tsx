import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Handle } from '@/components/drag/Handle';
import { Knob, type Spoken } from '@/components/drag/Knob';
import { Moved } from '@/components/drag/Moved';
import type { Movable } from '@/components/drag/useMovable';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';

import {
  ARM_NAMES,
  dragArm,
  handleOf,
  nudgeArm,
  vertexOf,
  wedgeOf,
  type Board,
  type Figure,
} from './geometry';

type Props = { figure: Movable<Figure>; board: Board };

/** The angle, shaded: a half disc that turns into sight from behind a straight edge. */
export function Wedge({ figure, board, radius }: Props & { radius: number }): ReactNode {
  const { tw } = useLook();
  const whole = { width: 2 * radius, height: 2 * radius };
  const half = { width: radius, height: 2 * radius };
  return (
    <Moved
      by={figure}
      poseOf={(now) => ({ ...vertexOf(now, board), turn: wedgeOf(now).start })}
      style={whole}
    >
      <View style={[tw('self-end overflow-hidden'), half]}>
        <Moved by={figure} poseOf={(now) => ({ turn: wedgeOf(now).sweep })} style={[tw('right-0'), whole]}>
          <View
            style={[
              tw('bg-accentGlow/30'),
              half,
              { borderTopLeftRadius: radius, borderBottomLeftRadius: radius },
            ]}
          />
        </Moved>
      </View>
    </Moved>
  );
}

/** Each has an edge in the card's colour, so that it shows against any picture. */
export function Arms({ figure, board, length }: Props & { length: number }): ReactNode {
  const { tw } = useLook();
  return ARM_NAMES.map((arm) => (
    <Moved
      key={arm}
      by={figure}
      poseOf={(now) => ({ ...vertexOf(now, board), turn: now[arm] })}
      style={{ height: 2 * length }}
    >
      <View style={[tw('bg-card/60 px-px'), { height: length }]}>
        <View style={tw('w-0.5 flex-1 bg-accent')} />
      </View>
    </Moved>
  ));
}

export function ArmHandles({ figure, board }: Props): ReactNode {
  const { fixed } = useNumbers();
  const spokenOf = (at: Figure): Spoken => {
    const { sweep } = wedgeOf(at);
    return { now: sweep, max: 180, text: `${fixed(sweep, 1)}°` };
  };
  return ARM_NAMES.map((arm) => (
    <Handle
      key={arm}
      by={figure}
      poseOf={(now) => handleOf(now, arm, board)}
      dragged={(from, shift) => dragArm(from, arm, shift, board)}
    >
      <Knob
        by={figure}
        nudged={nudgeArm(arm)}
        letter={arm.toUpperCase()}
        label={`Arm ${arm.toUpperCase()}`}
        testID={`arm-${arm}`}
        spokenOf={spokenOf}
      />
    </Handle>
  ));
}
