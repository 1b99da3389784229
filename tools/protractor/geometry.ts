import { toDegrees, wrap180, wrap360 } from '@/lib/angles';
import { clamp } from '@/lib/clamp';
import { onDial, type Point, type Size } from '@/lib/drawing';
import { fitInto } from '@/lib/pictures/framing';
import type { PictureAngle } from '@/lib/records/entry';

const HANDLE = 44;
const NUDGE_DEG = 0.1;

export const ARM_NAMES = ['a', 'b'] as const;

type ArmName = (typeof ARM_NAMES)[number];

/** The arms are in degrees clockwise from the top. The vertex, `x` and `y`, runs from −1 to 1 across its room. */
export type Figure = Record<ArmName, number> & Point;

export const FIRST_FIGURE: Figure = { a: 90, b: 30, x: 0, y: 0 };

/** `reach` is how far from the vertex a handle may sit. */
export type Board = Size & { reach: number };

/** The smaller angle between the arms, and the arm that it runs clockwise from. */
export function wedgeOf({ a, b }: Figure): { start: number; sweep: number } {
  const turn = wrap180(b - a);
  return { start: turn < 0 ? b : a, sweep: Math.abs(turn) };
}

/** The vertex stays this far within the board, which leaves room for a handle on every side of it. */
const roomOn = ({ width, height }: Size): Point => ({
  x: width / 2 - 1.5 * HANDLE,
  y: height / 2 - 1.5 * HANDLE,
});

/** From the middle of the board. */
export function vertexOf({ x, y }: Figure, board: Size): Point {
  const room = roomOn(board);
  return { x: x * room.x, y: y * room.y };
}

/** The picture covers the board, so some of it lies beyond the board's edges. */
export function angleOn(picture: Size, figure: Figure, board: Size): PictureAngle {
  const { width, height } = fitInto(picture, board, 'cover');
  const { x, y } = vertexOf(figure, board);
  return { x: 0.5 + x / width, y: 0.5 + y / height, arms: [figure.a, figure.b] };
}

/** A handle slides in along its arm to stay on the board. B sits inside A, so neither hides the other. */
function gripOf(figure: Figure, arm: ArmName, board: Board): Point {
  const vertex = vertexOf(figure, board);
  const way = onDial(figure[arm], 1);
  const toEdge = (axis: keyof Point, side: number): number =>
    ((side - HANDLE) / 2 - Math.sign(way[axis]) * vertex[axis]) / Math.abs(way[axis]);
  const furthest = Math.min(board.reach, toEdge('x', board.width), toEdge('y', board.height));
  return onDial(figure[arm], arm === 'a' ? furthest : Math.max(HANDLE, furthest - HANDLE));
}

export function handleOf(figure: Figure, arm: ArmName, board: Board): Point {
  const [vertex, grip] = [vertexOf(figure, board), gripOf(figure, arm, board)];
  return { x: vertex.x + grip.x, y: vertex.y + grip.y };
}

export function dragArm(from: Figure, arm: ArmName, shift: Point, board: Board): Partial<Figure> {
  const grip = gripOf(from, arm, board);
  return { [arm]: wrap360(toDegrees(Math.atan2(grip.x + shift.x, -(grip.y + shift.y)))) };
}

export function dragVertex({ x, y }: Figure, shift: Point, board: Board): Point {
  const room = roomOn(board);
  return { x: clamp(x + shift.x / room.x, -1, 1), y: clamp(y + shift.y / room.y, -1, 1) };
}

/** Opens or closes the angle by moving one arm. */
export const nudgeArm =
  (arm: ArmName) =>
  (figure: Figure, steps: number): Figure => {
    const { start, sweep } = wedgeOf(figure);
    const opening = clamp(steps * NUDGE_DEG, -sweep, 180 - sweep);
    return { ...figure, [arm]: wrap360(figure[arm] + (figure[arm] === start ? -opening : opening)) };
  };

export const nudgeVertex =
  (axis: keyof Point) =>
  (figure: Figure, steps: number): Figure => ({
    ...figure,
    [axis]: clamp(figure[axis] + steps / 100, -1, 1),
  });
