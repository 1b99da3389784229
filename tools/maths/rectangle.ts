import { defineMode, type Calculator } from '@/lib/calculators/calculator';
import { lengthField } from '@/lib/calculators/fields';
import { LONG } from '@/lib/calculators/systems';

import { areaOf } from './area';

const sides = defineMode({
  id: 'sides',
  label: 'Sides',
  finds: 'Area',
  diagram: {
    shape: 'M22 14H134V82H22Z',
    lines: 'M22 72H32V82',
    dashes: 'M22 14L134 82',
    labels: [
      ['Width', 10, 48, -90],
      ['Length', 78, 94],
    ],
  },
  fields: { length: lengthField('Length'), width: lengthField('Width') },
  examples: [
    { label: 'Bedroom floor', inputs: { length: [4.2, `13' 6"`], width: [3.5, 11] } },
    { label: 'Plywood sheet', inputs: { length: [2.44, 8], width: [1.22, 4] } },
  ],
  solve: ({ length, width }, print, given) => ({
    ...areaOf(length * width, `${given.length} × ${given.width}`, print),
    stats: {
      Perimeter: print.length(2 * (length + width)).text,
      Diagonal: print.length(Math.hypot(length, width)).text,
    },
  }),
});

export const rectangle: Calculator = { id: 'rectangle', unit: LONG, modes: [sides] };
