import { useId, type ReactNode } from 'react';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { HUES } from '@/constants/colours/accents';
import { TORCH_COLOURS } from '@/constants/colours/torch';
import { useLook } from '@/context/look';
import { clamp } from '@/lib/clamp';
import { steps, type Size } from '@/lib/drawing';

// The torch is drawn downwards from the middle of its lens.
const LENS = 40;
const TORCH_HEIGHT = 100;
const BEZEL = 'M-46 0h92v17q-46 12-92 0z';
const BODY = 'M-43 14h86v14c0 16-16 22-16 38v40h-54v-40c0-16-16-22-16-38z';
const BAND = 'M-43 24q43 11 86 0';
const GRIP = steps(70, 98, 7)
  .map((y) => `M-27 ${y}q27 7 54 0`)
  .join('');
/** Cones laid over one another, by how far each spreads for its length, give the beam a soft edge. */
const SPREADS = [0.75, 0.58, 0.42, 0.27];

/** A torch that points up into the night. `strength` runs from 0, which is off, to 1. */
export function Beam({ width, height, strength }: Size & { strength: number }): ReactNode {
  const { deep, solid, bright, pale } = HUES[useLook().hue];
  const { night, dusk, filament, metalShade, metal, metalShine } = TORCH_COLOURS;
  const id = useId();
  const paint = (name: string): string => `url(#${id}${name})`;
  const scale = clamp(height / 330, 0.5, 1.3);
  const reach = height / scale - TORCH_HEIGHT;
  const sky = { x: -width / scale / 2, y: -reach, width: width / scale, height: height / scale };
  const cone = (spread: number): string =>
    `M${-LENS} 0L${-LENS - spread * reach} ${-reach}H${LENS + spread * reach}L${LENS} 0z`;
  const isLit = strength > 0;

  return (
    <Svg aria-hidden width={width} height={height} viewBox={`${sky.x} ${sky.y} ${sky.width} ${sky.height}`}>
      <Defs>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={isLit ? deep : night} />
          <Stop offset={1} stopColor={isLit ? night : dusk} />
        </LinearGradient>
        <LinearGradient id={`${id}beam`} x1={0} y1={1} x2={0} y2={0}>
          <Stop offset={0} stopColor={filament} stopOpacity={0.75} />
          <Stop offset={0.14} stopColor={bright} stopOpacity={0.55} />
          <Stop offset={0.42} stopColor={solid} stopOpacity={0.42} />
          <Stop offset={1} stopColor={solid} stopOpacity={0.12} />
        </LinearGradient>
        <RadialGradient id={`${id}bloom`}>
          <Stop offset={0} stopColor={pale} stopOpacity={0.8} />
          <Stop offset={0.45} stopColor={bright} stopOpacity={0.22} />
          <Stop offset={1} stopColor={bright} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}metal`} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={metal} />
          <Stop offset={0.3} stopColor={metalShine} />
          <Stop offset={0.6} stopColor={metal} />
          <Stop offset={1} stopColor={dusk} />
        </LinearGradient>
      </Defs>
      <Rect {...sky} fill={paint('sky')} />
      {isLit && (
        <G opacity={0.35 + 0.65 * strength}>
          {SPREADS.map((spread) => (
            <Path key={spread} d={cone(spread)} fill={paint('beam')} />
          ))}
          <Ellipse rx={130} ry={64} fill={paint('bloom')} />
        </G>
      )}
      <Path d={BODY} fill={paint('metal')} />
      <Path d={GRIP} fill="none" stroke={metalShade} strokeOpacity={0.6} strokeWidth={2} />
      <Path d={BAND} fill="none" stroke={bright} strokeWidth={3} />
      <Path d={BEZEL} fill={paint('metal')} stroke={metalShade} strokeOpacity={0.5} />
      <Ellipse rx={LENS + 6} ry={8} fill={isLit ? pale : metalShine} />
      <Ellipse rx={LENS} ry={5.5} fill={isLit ? filament : metalShade} />
    </Svg>
  );
}
