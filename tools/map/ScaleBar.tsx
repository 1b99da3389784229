import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Numeral } from '@/components/ui/Numeral';
import { useLook } from '@/context/look';
import { useSetting } from '@/context/records';
import { useNumbers } from '@/hooks/useNumbers';
import type { Size } from '@/lib/drawing';

import { scaleBarOf } from './graticule';
import type { MapView } from './view';

const INSET = 18;

export function ScaleBar({ view, frame }: { view: MapView; frame: Size }): ReactNode {
  const { colours } = useLook();
  const { mark } = useNumbers();
  const [system] = useSetting('unitSystem');
  const { length, label } = scaleBarOf(view, system, mark);
  const foot = frame.height - INSET;
  return (
    <>
      <Rect
        x={INSET - 8}
        y={foot - 24}
        width={length + 16}
        height={31}
        rx={10}
        fill={colours.card}
        fillOpacity={0.9}
      />
      <Path
        testID="scale-bar"
        d={`M${INSET} ${foot - 5}v5h${length}v-5`}
        fill="none"
        stroke={colours.ink}
        strokeWidth={1.5}
      />
      <Numeral x={INSET + length / 2} y={foot - 13} size={12} tone="ink">
        {label}
      </Numeral>
    </>
  );
}
