import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Moved } from '@/components/drag/Moved';
import type { Movable } from '@/components/drag/useMovable';
import { Numeral } from '@/components/ui/Numeral';
import { Stage } from '@/components/ui/Stage';
import { useLook } from '@/context/look';
import { onDial, radialTicks, steps } from '@/lib/drawing';

import { Arms, Wedge } from './Arms';
import type { Board, Figure } from './geometry';

/** The band that holds the ticks and numerals. */
const RIM = 42;

function Scale({ radius }: { radius: number }): ReactNode {
  const { colours } = useLook();
  const size = 2 * radius;
  const inner = radius - RIM;
  const numberEvery = radius < 160 ? 30 : 10;
  const ticks = (every: number, length: number): string =>
    radialTicks(steps(0, 359, every), radius - length, radius);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      <Circle r={inner} fill="none" stroke={colours.outline} />
      <Path d={radialTicks(steps(0, 359, 15), inner / 4, inner)} stroke={colours.outline} />
      <Path d={radialTicks(steps(0, 359, 90), 0, inner)} stroke={colours.edge} />
      <Path d={ticks(1, 8) + ticks(5, 13)} stroke={colours.quiet} strokeWidth={0.75} />
      <Path d={ticks(10, 18)} stroke={colours.ink} strokeWidth={1.25} />
      {steps(numberEvery - 180, 180, numberEvery).map((degrees) => (
        <Numeral
          key={degrees}
          {...onDial(degrees, radius - 29)}
          turn={degrees}
          weight={degrees % 30 === 0 ? 700 : 400}
          tone={degrees % 30 === 0 ? 'ink' : 'secondary'}
        >
          {Math.abs(degrees)}
        </Numeral>
      ))}
    </Svg>
  );
}

type Props = { figure: Movable<Figure>; children: (board: Board) => ReactNode };

/** A full-circle protractor. Its zero follows arm A, so arm B always points at the reading. */
export function Dial({ figure, children }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <Stage minHeight={220}>
      {({ width, height }) => {
        const radius = Math.floor(Math.min(width, height) / 2);
        const board = { width, height, reach: radius - RIM / 2 };
        return (
          <View style={tw('absolute inset-0 items-center justify-center overflow-hidden')}>
            <View
              testID="dial"
              style={[
                tw('rounded-full border border-edge bg-card'),
                { width: 2 * radius, height: 2 * radius },
              ]}
            />
            <Wedge figure={figure} board={board} radius={radius - RIM} />
            <Moved by={figure} poseOf={({ a }) => ({ turn: a })}>
              <Scale radius={radius} />
            </Moved>
            <Arms figure={figure} board={board} length={radius} />
            <View style={tw('absolute h-3 w-3 rounded-full border-2 border-accent bg-card')} />
            {children(board)}
          </View>
        );
      }}
    </Stage>
  );
}
