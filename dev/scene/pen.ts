export type Pen = CanvasRenderingContext2D;

/** Scenes are drawn in these units, whatever the size of the canvas. */
export const WIDTH = 1200;
export const HEIGHT = 1600;

export function fill(pen: Pen, colour: string, path: string): void {
  pen.fillStyle = colour;
  pen.fill(new Path2D(path));
}

export function stroke(pen: Pen, colour: string, width: number, path: string): void {
  Object.assign(pen, { strokeStyle: colour, lineWidth: width, lineCap: 'round', lineJoin: 'round' });
  pen.stroke(new Path2D(path));
}

export function print(pen: Pen, colour: string, font: string, text: string, x: number, y: number): void {
  Object.assign(pen, { fillStyle: colour, font: `${font} Arial, sans-serif`, textAlign: 'center' });
  pen.fillText(text, x, y);
}

export const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

export function box(x: number, y: number, width: number, height: number, r = 0): string {
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${across}${corner(r, r)}v${down}${corner(-r, r)}h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}`;
}

export function drawTiles(pen: Pen, tile: string, grout: string): void {
  fill(pen, tile, box(0, 0, WIDTH, HEIGHT));
  for (let at = 100; at < HEIGHT; at += 200) stroke(pen, grout, 6, `M${at} 0V${HEIGHT}M0 ${at}H${WIDTH}`);
}
