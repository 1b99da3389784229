import { defineMode, type Calculator } from '@/lib/calculators/calculator';
import { lengthField } from '@/lib/calculators/fields';
import { LONG } from '@/lib/calculators/systems';
import { cleanSum } from '@/lib/numbers/precision';
import { problem } from '@/lib/numbers/unreadable';

import { areaOf } from './area';

const shape = 'M12 84H134L90 8Z';

const byHeight = defineMode({
  id: 'height',
  label: 'Base and height',
  finds: 'Area',
  diagram: {
    shape,
    lines: 'M90 76h8v8',
    dashes: 'M90 8V84',
    labels: [
      ['Height', 79, 57, -90],
      ['Base', 73, 96],
    ],
  },
  fields: { base: lengthField('Base'), height: lengthField('Height') },
  examples: [{ label: 'Gable end', inputs: { base: [6, 20], height: [2.5, 8] } }],
  solve: ({ base, height }, print, given) =>
    areaOf((base * height) / 2, `${given.base} × ${given.height} ÷ 2`, print),
});

const bySides = defineMode({
  id: 'sides',
  label: 'Three sides',
  finds: 'Area',
  diagram: {
    shape,
    labels: [
      ['Side A', 43, 38, -44],
      ['Side B', 122, 41, 60],
      ['Side C', 73, 96],
    ],
  },
  fields: { a: lengthField('Side A'), b: lengthField('Side B'), c: lengthField('Side C') },
  examples: [
    { label: 'Corner bed', inputs: { a: [3, 9], b: [4, 12], c: [5, 15] } },
    { label: 'Shade sail', inputs: { a: [3.6, 12], b: [3.6, 12], c: [3.6, 12] } },
  ],
  solve({ a, b, c }, print) {
    const half = (a + b + c) / 2;
    // Heron's formula.
    const factors = [half, ...[a, b, c].map((side) => cleanSum(half, -side))];
    if (factors.some((factor) => factor <= 0))
      return problem('These make no triangle: the two shorter sides must add up to more than the longest');
    const area = Math.sqrt(factors.reduce((product, factor) => product * factor));
    const written = factors.map((factor) => print.length(factor).text).join(' × ');
    return {
      ...areaOf(area, `Heron’s formula: √(${written})`, print),
      stats: { Perimeter: print.length(a + b + c).text },
    };
  },
});

export const triangle: Calculator = { id: 'triangle', unit: LONG, modes: [byHeight, bySides] };
