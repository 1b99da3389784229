import type { Point, Size } from '@/lib/drawing';
import type { Place } from '@/lib/geo/place';
import type { NotebookEntry } from '@/lib/records/entry';

import { onScreen, project, type MapView } from './view';

/** Dots closer than this hide one another, so only one of them is drawn. */
const CELL = 8;
const REACH_OF_A_TAP = 24;
const MOST_NAMED = 20;
const NAME = { letters: 18, width: 110, height: 30 };

export type SavedPoint = Place & Point & Pick<NotebookEntry, 'id' | 'note' | 'createdAt'>;
/** A point at its place on the screen. */
export type Dot = Point & { point: SavedPoint };

export function pointsIn(entries: readonly NotebookEntry[]): SavedPoint[] {
  const points: SavedPoint[] = [];
  for (const { id, note, createdAt, lat, lon } of entries)
    if (lat !== null && lon !== null)
      points.push({ id, note: note.trim(), createdAt, lat, lon, ...project({ lat, lon }) });
  return points;
}

export function dotsOf(points: readonly SavedPoint[], view: MapView, frame: Size): Dot[] {
  const cells = new Map<number, Dot>();
  for (const point of points) {
    const { x, y } = onScreen(point, view, frame);
    if (x < -CELL || y < -CELL || x > frame.width + CELL || y > frame.height + CELL) continue;
    // Cells are fixed to the ground, so that a drag does not change which dot of a crowd is drawn.
    const cell = Math.floor((point.x * view.scale) / CELL) * 4096 + Math.floor((point.y * view.scale) / CELL);
    if (!cells.has(cell)) cells.set(cell, { x, y, point });
  }
  return [...cells.values()];
}

export function pointAt(tap: Point, dots: readonly Dot[]): SavedPoint | null {
  const missOf = ({ x, y }: Dot): number => Math.hypot(x - tap.x, y - tap.y);
  const [nearest] = dots.filter((dot) => missOf(dot) <= REACH_OF_A_TAP).sort((a, b) => missOf(a) - missOf(b));
  return nearest?.point ?? null;
}

/** The dots that have a note, and room above them to write it. */
export function namedAmong(dots: readonly Dot[]): Dot[] {
  if (dots.length > MOST_NAMED) return [];
  const named: Dot[] = [];
  for (const dot of dots) {
    const collides = ({ x, y }: Dot): boolean =>
      Math.abs(x - dot.x) < NAME.width && Math.abs(y - dot.y) < NAME.height;
    if (dot.point.note && !named.some(collides)) named.push(dot);
  }
  return named;
}

export function shortName(note: string): string {
  const letters = [...note.split('\n')[0]];
  return letters.length > NAME.letters ? `${letters.slice(0, NAME.letters - 1).join('')}…` : letters.join('');
}
