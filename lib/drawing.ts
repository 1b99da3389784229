import { toRadians } from './angles';

export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** Every `step` from `first` to `last`, both included. */
export const steps = (first: number, last: number, step: number): number[] =>
  Array.from({ length: Math.floor((last - first) / step + 1e-9) + 1 }, (_, index) => first + index * step);

/** On a dial centred on the origin, with degrees clockwise from the top and y downwards. */
export const onDial = (degrees: number, radius: number): Point => ({
  x: radius * Math.sin(toRadians(degrees)),
  y: -radius * Math.cos(toRadians(degrees)),
});

export const pathPoint = ({ x, y }: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;

/** A dial's ticks as one SVG path, which draws far faster than a line for each. */
export const radialTicks = (angles: readonly number[], inner: number, outer: number): string =>
  angles
    .map((degrees) => `M${pathPoint(onDial(degrees, inner))}L${pathPoint(onDial(degrees, outer))}`)
    .join('');
