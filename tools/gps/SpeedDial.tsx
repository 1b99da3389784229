import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Numeral } from '@/components/ui/Numeral';
import { useLook } from '@/context/look';
import { onDial, pathPoint, radialTicks, steps } from '@/lib/drawing';

const FULL_SCALE = 200;
const SWEEP_DEG = 120;
const LABELLED = [0, 5, 20, 50, 100, 150, FULL_SCALE];
const BAND = 10;

/** A square-root scale, so that one dial serves both walking and driving. */
const angleOf = (speed: number): number => SWEEP_DEG * (2 * Math.sqrt(Math.min(1, speed / FULL_SCALE)) - 1);

function arcTo(speed: number, radius: number): string {
  const angle = angleOf(speed);
  const [start, end] = [-SWEEP_DEG, angle].map((degrees) => pathPoint(onDial(degrees, radius)));
  return `M${start}A${radius} ${radius} 0 ${Number(angle + SWEEP_DEG > 180)} 1 ${end}`;
}

function Scale({ radius }: { radius: number }): ReactNode {
  const { colours } = useLook();
  const ticks = [...steps(0, 9, 1), ...steps(10, FULL_SCALE, 10)].map(angleOf);
  return (
    <>
      <Path d={radialTicks(ticks, radius - 16, radius - 10)} stroke={colours.quiet} strokeOpacity={0.7} />
      {LABELLED.map((speed) => (
        <Numeral key={speed} {...onDial(angleOf(speed), radius - 30)} tone="quiet">
          {speed}
        </Numeral>
      ))}
    </>
  );
}

type Props = { size: number; speed: number | null; hasScale: boolean };

export function SpeedDial({ size, speed, hasScale }: Props): ReactNode {
  const { colours } = useLook();
  const radius = (size - BAND) / 2;
  const band = { fill: 'none', strokeWidth: BAND, strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Path d={arcTo(FULL_SCALE, radius)} stroke={colours.outline} {...band} />
      {speed ? <Path d={arcTo(speed, radius)} stroke={colours.accent} {...band} /> : null}
      {hasScale && <Scale radius={radius} />}
    </Svg>
  );
}
