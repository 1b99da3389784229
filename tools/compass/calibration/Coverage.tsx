import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Numeral } from '@/components/ui/Numeral';
import { useLook } from '@/context/look';
import { onDial, pathPoint, steps } from '@/lib/drawing';

import { PATCHES_NEEDED, type Sweep } from './sweep';

const RING = 88;
const SEGMENT_DEG = 360 / PATCHES_NEEDED;
const EIGHT = 'M0 -12C22 -48 58 -42 58 -12S22 24 0 -12S-58 -42 -58 -12S-22 24 0 -12Z';

const ringAt = (degrees: number): string => pathPoint(onDial(degrees, RING));

const segments = (count: number): string =>
  steps(1, count, 1)
    .map(
      (index) =>
        `M${ringAt((index - 1) * SEGMENT_DEG + 1)}A${RING} ${RING} 0 0 1 ${ringAt(index * SEGMENT_DEG - 1)}`,
    )
    .join('');

/** A ring that gains a segment for each new way that the phone has faced. */
export function Coverage({ size, sweep }: { size: number; sweep: Sweep }): ReactNode {
  const { colours } = useLook();
  const seen = Math.min(sweep.patches, PATCHES_NEEDED);
  const percent = Math.round((100 * seen) / PATCHES_NEEDED);
  const colour = sweep.outcome?.kind === 'found' ? colours.good : colours.accent;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Directions covered"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={99} fill={colours.card} stroke={colours.outline} />
        <Path d={segments(PATCHES_NEEDED)} fill="none" stroke={colours.outline} strokeWidth={10} />
        {seen > 0 && <Path d={segments(seen)} fill="none" stroke={colour} strokeWidth={10} />}
        <Path
          d={EIGHT}
          fill="none"
          stroke={colour}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 6"
        />
        <Rect
          x={-10}
          y={-30}
          width={20}
          height={36}
          rx={4}
          transform="rotate(30 0 -12)"
          fill={colours.card}
          stroke={colours.ink}
          strokeWidth={2}
        />
        <Numeral x={0} y={44} size={24} weight={700} tone="ink">{`${percent}%`}</Numeral>
      </Svg>
    </View>
  );
}
