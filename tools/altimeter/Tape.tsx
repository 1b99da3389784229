import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Numeral } from '@/components/ui/Numeral';
import { useLook } from '@/context/look';
import { steps } from '@/lib/drawing';

export const TAPE_WIDTH = 76;
const TICK_GAP = 10;
const TICKS_PER_LABEL = 5;

/** `step` is what one tick is worth. */
type Props = { height: number; value: number | null; step: number };

/** A scale that slides past a fixed pointer, as in a cockpit. */
export function Tape({ height, value, step }: Props): ReactNode {
  const { colours } = useLook();
  const middle = (value ?? 0) / step;
  const reach = height / 2 / TICK_GAP - 1.5;
  const ticks = steps(Math.ceil(middle - reach), Math.floor(middle + reach), 1).map((tick) => ({
    tick,
    y: height / 2 - (tick - middle) * TICK_GAP,
    isLabelled: tick % TICKS_PER_LABEL === 0,
  }));
  return (
    <Svg aria-hidden width={TAPE_WIDTH} height={height}>
      <Path
        d={ticks.map(({ y, isLabelled }) => `M0 ${y}h${isLabelled ? 18 : 9}`).join('')}
        stroke={colours.white}
        strokeOpacity={0.6}
      />
      {value !== null && (
        <>
          {ticks
            .filter(({ isLabelled }) => isLabelled)
            .map(({ tick, y }) => (
              <Numeral key={tick} x={26} y={y} size={12} anchor="start" tone="white">
                {tick * step}
              </Numeral>
            ))}
          <Path d={`M0 ${height / 2 - 9}l21 9l-21 9z`} fill={colours.white} />
        </>
      )}
    </Svg>
  );
}
