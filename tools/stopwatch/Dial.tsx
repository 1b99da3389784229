import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useLook } from '@/context/look';
import { radialTicks, steps } from '@/lib/drawing';

const RIM = 8;

function Scale({ size }: { size: number }): ReactNode {
  const { colours } = useLook();
  const radius = size / 2;
  const ticks = (degrees: number, length: number): string =>
    radialTicks(steps(degrees, 360, degrees), radius - RIM - length, radius - RIM);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      <Circle r={radius - 1} fill={colours.card} stroke={colours.outline} />
      <Path d={ticks(6, 7)} stroke={colours.edge} strokeWidth={1.5} />
      <Path d={ticks(30, 11)} stroke={colours.secondary} strokeWidth={2.5} />
    </Svg>
  );
}

type Props = { size: number; seconds: number; children: ReactNode };

/** A minute's scale round `children`, with a marker that steps each second. */
export function Dial({ size, seconds, children }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <View>
      <Scale size={size} />
      <View
        style={[tw('absolute inset-0 items-center'), { transform: [{ rotate: `${(seconds % 60) * 6}deg` }] }]}
      >
        <View style={tw('mt-1 h-5 w-2 rounded-full bg-accent')} />
      </View>
      <View style={tw('absolute inset-0 items-center justify-center')}>{children}</View>
    </View>
  );
}
