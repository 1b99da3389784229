import { box, circle, drawTiles, fill, print, stroke, type Pen } from './pen';

const SHADOW = 'rgba(30,41,59,0.16)';
const INK = '#111827';

function drawPipe(pen: Pen, path: string): void {
  stroke(pen, '#8A4B26', 46, path);
  stroke(pen, '#C47A45', 34, path);
  stroke(pen, '#E9B184', 9, path);
}

function drawValve(pen: Pen, x: number, y: number, lever: string): void {
  fill(pen, '#A9852F', box(x - 38, y - 56, 76, 112, 8));
  fill(pen, '#DDBB5C', box(x - 44, y - 30, 88, 60, 12));
  stroke(pen, lever, 30, `M${x} ${y}h-130`);
  fill(pen, '#E2E8F0', circle(x, y, 10));
}

function drawControls(pen: Pen): void {
  fill(pen, '#94A3B8', circle(450, 400, 84));
  fill(pen, '#FFFFFF', circle(450, 400, 73));
  stroke(pen, '#22A05A', 10, 'M396 400a54 54 0 0 1 54 -54');
  stroke(pen, '#DC4444', 10, 'M488 362a54 54 0 0 1 16 38');
  stroke(pen, '#475569', 6, 'M458 410L420 364');
  for (const x of [660, 790]) {
    fill(pen, '#B6C2D1', circle(x, 400, 46));
    stroke(pen, '#FFFFFF', 8, `M${x} 400l20 -26`);
  }
}

function drawLabel(pen: Pen): void {
  fill(pen, '#FFFFFF', box(300, 590, 600, 420, 16));
  stroke(pen, '#CBD5E1', 3, box(300, 590, 600, 420, 16));
  print(pen, INK, 'bold 54px', 'COMBI BOILER 30', 600, 680);
  [
    'Serial number 4827 1936',
    'Supply 230 V 50 Hz',
    'Maximum pressure 3 bar',
    'Service every 12 months',
  ].forEach((line, index) => print(pen, INK, '38px', line, 600, 752 + index * 56));
  print(pen, INK, '20px', 'Isolate the supply before removing this cover', 600, 974);
}

/** For the rear camera: a label to read, small print to magnify and a 135° bend to measure. */
export function drawBoiler(pen: Pen): void {
  drawTiles(pen, '#C5D5DA', '#DCE7EA');
  drawPipe(pen, 'M400 1080V1640');
  drawPipe(pen, 'M600 1080V1640');
  drawPipe(pen, 'M800 1080V1240L1240 1680');
  drawValve(pen, 400, 1260, '#D23B3B');
  drawValve(pen, 600, 1420, '#2F6FD6');
  fill(pen, SHADOW, box(224, 150, 784, 990, 48));
  fill(pen, '#EEF2F6', box(208, 126, 784, 990, 48));
  stroke(pen, '#D5DDE6', 8, 'M320 200H880M320 232H880');
  drawControls(pen);
  drawLabel(pen);
}
