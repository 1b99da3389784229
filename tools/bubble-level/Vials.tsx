import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Level } from '@/components/level/useLevel';
import { Tinted } from '@/components/ui/Tinted';
import { useLook } from '@/context/look';
import { clamp } from '@/lib/clamp';
import type { Size } from '@/lib/drawing';
import { isEdge, LEVEL_WITHIN_DEG, turnOf } from '@/lib/level/tilt';

import { steeperAxis } from './advice';
import { TiltReadout } from './TiltReadout';
import type { Aim } from './useAim';
import { Vial } from './Vial';

const THICK = 160;
const THIN = 90;
const GAP = 8;

type Props = Size & { level: Level; aim: Aim };

/** On an edge, one vial turned to stay upright. Lying flat, one for each direction. */
export function Vials({ width, height, level, aim }: Props): ReactNode {
  const { tw } = useLook();
  const face = useStore(level.live, (reading) => reading?.face ?? 'bottom');
  const isMet = useStore(level.live, (reading) => reading !== null && aim.isMet(reading));
  const slopeAxis = useStore(level.live, (reading) =>
    reading && aim.targetText ? steeperAxis(reading) : 'x',
  );
  const vial = (axis: 'x' | 'y', length: number, thickness: number): ReactNode => (
    <Tinted hue={isMet ? 'green' : undefined}>
      <Vial
        width={length}
        height={thickness}
        axis={axis}
        gateDeg={axis === slopeAxis ? aim.toleranceDeg : LEVEL_WITHIN_DEG}
        miss={level.miss}
      />
    </Tinted>
  );

  if (isEdge(face)) {
    const turn = turnOf(face);
    const upright = turn % 180 === 0 ? { width, height } : { width: height, height: width };
    return (
      <View style={[tw('justify-center gap-3'), upright, { transform: [{ rotate: `${turn}deg` }] }]}>
        <TiltReadout level={level} aim={aim} roomy />
        {vial('x', upright.width, Math.min(THICK, upright.height * 0.4))}
      </View>
    );
  }

  const thickness = clamp(width / 5, THIN, THICK);
  const length = height - thickness - GAP;
  return (
    <View style={{ width, gap: GAP }}>
      {vial('x', width, thickness)}
      <View style={tw('flex-row items-center gap-2')}>
        <View style={[tw('items-center justify-center'), { width: thickness, height: length }]}>
          <View style={{ transform: [{ rotate: '-90deg' }] }}>{vial('y', length, thickness)}</View>
        </View>
        <View style={tw('flex-1')}>
          <TiltReadout level={level} aim={aim} roomy={thickness > THIN} />
        </View>
      </View>
    </View>
  );
}
