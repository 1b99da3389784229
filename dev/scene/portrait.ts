import { box, circle, drawTiles, fill, print, stroke, type Pen } from './pen';

const SKIN = '#D9A07A';
const SHADED_SKIN = '#C48760';
const HAIR = '#3B2A22';

/** For the front camera. The badge shows which way round the picture is. */
export function drawPortrait(pen: Pen): void {
  drawTiles(pen, '#D8E6E1', '#EEF5F2');
  fill(pen, '#27566B', 'M110 1600C110 1220 300 1110 600 1110S1090 1220 1090 1600Z');
  fill(pen, SHADED_SKIN, box(500, 900, 200, 300, 96));
  fill(pen, SHADED_SKIN, circle(366, 730, 48) + circle(834, 730, 48));
  fill(pen, SKIN, box(370, 400, 460, 620, 228));
  fill(
    pen,
    HAIR,
    'M362 690C290 420 440 320 610 320S910 430 838 690C810 600 780 560 730 510C620 580 420 540 362 690Z',
  );
  fill(pen, HAIR, circle(510, 715, 20) + circle(690, 715, 20));
  stroke(pen, HAIR, 14, 'M464 660q46 -26 92 -4M644 656q46 -22 92 4');
  stroke(pen, SHADED_SKIN, 14, 'M604 740l-26 84h44');
  stroke(pen, '#8C3F36', 16, 'M520 886q80 66 160 0');
  fill(pen, '#FFFFFF', box(690, 1230, 220, 96, 16));
  print(pen, '#111827', 'bold 50px', 'HELLO', 800, 1296);
}
