import { defineMode, type Calculator } from '@/lib/calculators/calculator';
import { assumption, lengthField, OPTIONAL } from '@/lib/calculators/fields';
import { LONG, SHORT } from '@/lib/calculators/systems';
import { wholeDown, wholeUp } from '@/lib/calculators/whole';
import { cleanSum } from '@/lib/numbers/precision';
import { countOf } from '@/lib/words';

import { WASTE, withWaste } from './waste';

/**
 * The tiles that one row uses up. Its cut piece shares a tile with other rows only as many times as it fits
 * into one, so dividing area by area would buy too few.
 */
function tilesAlong(span: number, tile: number, joint: number): number {
  const uncut = wholeDown((span + joint) / (tile + joint));
  const piece = cleanSum(span, -uncut * (tile + joint));
  return piece > 0 ? uncut + 1 / wholeDown(tile / piece) : uncut;
}

const grid = defineMode({
  id: 'grid',
  label: 'Floor or wall',
  finds: 'Tiles to buy',
  diagram: {
    shape: 'M22 8H134V84H22Z',
    lines: 'M54 8V84M86 8V84M118 8V84M22 40H134M22 72H134',
    labels: [
      ['Width', 10, 46, -90],
      ['Length', 78, 96],
      ['Tile', 38, 24],
    ],
  },
  fields: {
    length: lengthField('Length', { unit: LONG }),
    width: lengthField('Width', { unit: LONG }),
    tileLength: lengthField('Tile length', { unit: SHORT, usual: [300, 12] }),
    tileWidth: lengthField('Tile width', { unit: SHORT, usual: [300, 12] }),
    joint: assumption('Joint', { ...OPTIONAL, unit: SHORT, usual: [3, '1/8'] }),
    waste: WASTE,
    perBox: assumption('Tiles in a box', { whole: true, usual: 10 }),
  },
  examples: [
    {
      label: 'Kitchen floor',
      inputs: { length: [4, 13], width: [3, 10], tileLength: [600, 24], tileWidth: [300, 12] },
    },
    {
      label: 'Splashback',
      inputs: { length: [2.4, 8], width: [0.6, 1.5], tileLength: [200, 6], tileWidth: [100, 3] },
    },
  ],
  solve({ length, width, tileLength, tileWidth, joint, waste, perBox }, print, given) {
    const along = tilesAlong(length, tileLength, joint);
    const across = tilesAlong(width, tileWidth, joint);
    const needed = wholeUp(withWaste(along * across, waste));
    const count = wholeUp(needed / perBox);
    // The same tile laid either way round is one line on a shopping list.
    const sides =
      tileLength < tileWidth ? [given.tileWidth, given.tileLength] : [given.tileLength, given.tileWidth];
    return {
      answer: { text: countOf(count, 'box', 'boxes'), value: needed, unit: 'tiles' },
      caption: `of ${perBox}, for ${countOf(needed, 'tile')}`,
      working: `${print.number(along).text} along × ${print.number(across).text} across + ${given.waste} waste, rounded up = ${countOf(needed, 'tile')}`,
      stats: {
        Area: print.area(length * width).text,
        Tiles: String(needed),
        'Left over': String(count * perBox - needed),
      },
      purchase: { item: `Tiles, ${sides.join(' × ')}`, pack: `box of ${perBox}`, count },
    };
  },
});

export const tiles: Calculator = { id: 'tiles', unit: LONG, modes: [grid] };
