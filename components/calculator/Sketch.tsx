import { memo, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { Numeral } from '@/components/ui/Numeral';
import { FIXED_COLOURS } from '@/constants/colours/palette';
import { DIAGRAM_SIZE, type Diagram } from '@/lib/calculators/calculator';

/** A diagram in white on the result's gradient, like a blueprint. */
export const Sketch = memo(function Sketch({
  diagram,
  scale,
}: {
  diagram: Diagram;
  scale: number;
}): ReactNode {
  const { shape, lines, dashes, labels } = diagram;
  const { width, height } = DIAGRAM_SIZE;
  return (
    <Svg aria-hidden width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      <G fill="none" stroke={FIXED_COLOURS.white} strokeLinecap="round" strokeLinejoin="round">
        <Path d={shape} fill={FIXED_COLOURS.black} fillOpacity={0.18} strokeWidth={1.75} />
        {lines !== undefined && <Path d={lines} strokeOpacity={0.75} />}
        {dashes !== undefined && <Path d={dashes} strokeDasharray="3 4" />}
      </G>
      {labels.map(([text, x, y, turn]) => (
        <Numeral key={text} x={x} y={y} turn={turn} tone="white">
          {text}
        </Numeral>
      ))}
    </Svg>
  );
});
