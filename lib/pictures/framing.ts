import { clamp } from '@/lib/clamp';
import type { Point, Size } from '@/lib/drawing';

export const MAX_SCALE = 8;

/** How far a picture is enlarged, and how far its middle then lies from its window's. */
export type Framing = Point & { scale: number };

export const UNZOOMED: Framing = { scale: 1, x: 0, y: 0 };

export type Fit = 'cover' | 'contain';

export function fitInto(picture: Size, window: Size, fit: Fit): Size {
  const ratios = [window.width / picture.width, window.height / picture.height];
  const ratio = fit === 'cover' ? Math.max(...ratios) : Math.min(...ratios);
  return { width: picture.width * ratio, height: picture.height * ratio };
}

/** Whatever is under `focus`, measured from the window's middle, stays there. */
export function zoomAbout(framing: Framing, factor: number, focus: Point = UNZOOMED): Framing {
  const scale = clamp(framing.scale * factor, 1, MAX_SCALE);
  const growth = scale / framing.scale;
  return { scale, x: focus.x + (framing.x - focus.x) * growth, y: focus.y + (framing.y - focus.y) * growth };
}

/** Stops each edge of the picture at the window's, and centres a side too short to reach them. */
export function confine({ scale, x, y }: Framing, fitted: Size, window: Size): Framing {
  const within = (shift: number, side: keyof Size): number => {
    const slack = (fitted[side] * scale - window[side]) / 2;
    return slack > 0 ? clamp(shift, -slack, slack) : 0;
  };
  return { scale, x: within(x, 'width'), y: within(y, 'height') };
}
