import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { Numeral } from '@/components/ui/Numeral';
import { Stage } from '@/components/ui/Stage';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';
import { clamp } from '@/lib/clamp';
import { pathPoint, steps, type Size } from '@/lib/drawing';
import { formatMark } from '@/lib/meter/display';
import { TRACE_SECONDS, TRACE_SLOTS } from '@/lib/meter/log';
import type { MeterProps } from '@/lib/meter/meter';
import { placeOn } from '@/lib/meter/scale';

const LEFT = 32;
const MARGIN = 7;
const NUMERAL_ROOM = 14;

/** The plot's size, and the places on the scale of its bottom and top. */
type Frame = Size & { low: number; high: number };

const heightOf = (place: number, { height, low, high }: Frame): number =>
  MARGIN + ((height - 2 * MARGIN) * (high - place)) / (high - low);

function Grid({ marks, width, height, low, high }: Frame & { marks: readonly number[] }): ReactNode {
  const { colours } = useLook();
  const { mark } = useNumbers();
  const frame = { width, height, low, high };
  const places = steps(low, high, 1);
  const labelled = height / places.length < NUMERAL_ROOM ? [low, high] : places;
  return (
    <>
      <Path
        d={places.map((place) => `M${LEFT} ${heightOf(place, frame)}H${width}`).join('')}
        stroke={colours.outline}
      />
      {labelled.map((place) => (
        <Numeral key={place} x={LEFT - 5} y={heightOf(place, frame)} anchor="end" tone="quiet" weight={500}>
          {formatMark(marks[place], mark)}
        </Numeral>
      ))}
    </>
  );
}

function Plot({ meter, display: { scale, convert }, width, height }: MeterProps & Size): ReactNode {
  const { colours } = useLook();
  const places = useStore(meter.live, (log) => log.trace).map((logged) => placeOn(scale, convert(logged)));
  // It spans only the marks that enclose the readings, so that small changes show.
  const last = scale.marks.length - 1;
  const spanned = places.length > 0 ? places : [0, last];
  const low = Math.min(Math.floor(Math.min(...spanned)), last - 1);
  const frame = { width, height, low, high: Math.max(Math.ceil(Math.max(...spanned)), low + 1) };

  const step = (width - LEFT) / (TRACE_SLOTS - 1);
  const start = width - step * (places.length - 1);
  const line = places
    .map((place, index) => pathPoint({ x: start + index * step, y: heightOf(place, frame) }))
    .join('L');
  return (
    <Svg aria-hidden width={width} height={height}>
      <Grid marks={scale.marks} {...frame} />
      {places.length > 0 && (
        <>
          <Path d={`M${line}V${height - MARGIN}H${start}Z`} fill={colours.accentGlow} fillOpacity={0.18} />
          <Path d={`M${line}`} fill="none" stroke={colours.accent} strokeWidth={2} strokeLinejoin="round" />
        </>
      )}
    </Svg>
  );
}

export function Trace(props: MeterProps): ReactNode {
  const { tw } = useLook();
  // A small phone's room goes to the gauge. On a tall one the gauge is as wide as it can be, so this grows.
  const height = clamp(useWindowDimensions().height / 2 - 236, 84, 220);
  return (
    <View style={[tw('gap-0.5 rounded-2xl border border-outline bg-card px-3 pb-1.5 pt-2'), { height }]}>
      <Text kind="label" maxFontSizeMultiplier={1.3}>{`Last ${TRACE_SECONDS} seconds`}</Text>
      <Stage minHeight={48}>{(size) => <Plot {...props} {...size} />}</Stage>
    </View>
  );
}
