import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Stage } from '@/components/ui/Stage';
import { useLook } from '@/context/look';

const SMALLEST = 56;
const WIDEST = 420;
const TABLE = { x: -80, y: -80, width: 160, height: 160, rx: 14 };
const BODY = { x: -25, y: -48, width: 50, height: 96, rx: 9 };
const TURN_ARROWS =
  'M33 -57A66 66 0 0 1 33 57m4 -12l-4 12l12 2M-33 57A66 66 0 0 1 -33 -57m-4 12l4 -12l-12 -2';

/** Lays a plan view flat, at some height above the table. */
const lyingAt = (height: number): string => `translate(0 ${-height}) scale(1 0.55) rotate(45)`;

/** Shows how the phone lies to be calibrated, and whether it is to be spun round. */
export function RestingPhone({ spins }: { spins: boolean }): ReactNode {
  const { colours } = useLook();
  return (
    <Stage minHeight={0}>
      {({ width, height }) =>
        height >= SMALLEST && (
          <Svg aria-hidden width={Math.min(width, WIDEST)} height={height} viewBox="-115 -64 230 136">
            <Rect {...TABLE} transform={lyingAt(-7)} fill={colours.accentGlow} />
            <G transform={lyingAt(0)}>
              <Rect {...TABLE} fill={colours.accentWash} stroke={colours.accentGlow} />
              {spins && (
                <Path
                  d={TURN_ARROWS}
                  fill="none"
                  stroke={colours.accent}
                  strokeWidth={3.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              )}
              <Rect {...BODY} fill={colours.quiet} stroke={colours.quiet} strokeWidth={3} />
            </G>
            <G transform={lyingAt(4)}>
              <Rect {...BODY} fill={colours.card} stroke={colours.ink} strokeWidth={3} />
              <Circle r={15} fill="none" stroke={colours.accent} strokeWidth={2} />
              <Circle r={7} fill={colours.accentGlow} />
            </G>
          </Svg>
        )
      }
    </Stage>
  );
}
