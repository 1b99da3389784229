import { defineMode, type Calculator, type Solution } from '@/lib/calculators/calculator';
import { lengthField } from '@/lib/calculators/fields';
import type { Printer } from '@/lib/calculators/printer';
import { LONG } from '@/lib/calculators/systems';

import { areaOf } from './area';

const DISC = { shape: 'M38 52a46 46 0 1 0 92 0a46 46 0 1 0-92 0', lines: 'M84 49v6' };

function circleOf(radius: number, written: string, print: Printer): Solution {
  return {
    ...areaOf(Math.PI * radius ** 2, `π × (${written})²`, print),
    stats: { Circumference: print.length(2 * Math.PI * radius).text },
  };
}

const byDiameter = defineMode({
  id: 'diameter',
  label: 'From diameter',
  finds: 'Area',
  diagram: { ...DISC, dashes: 'M38 52H130', labels: [['Diameter', 84, 39]] },
  fields: { diameter: lengthField('Diameter') },
  examples: [
    { label: 'Round patio', inputs: { diameter: [3, 10] } },
    { label: 'Table top', inputs: { diameter: [1.2, 4] } },
  ],
  solve: ({ diameter }, print, given) => circleOf(diameter / 2, `${given.diameter} ÷ 2`, print),
});

const byRadius = defineMode({
  id: 'radius',
  label: 'From radius',
  finds: 'Area',
  diagram: { ...DISC, dashes: 'M84 52H130', labels: [['Radius', 105, 41]] },
  fields: { radius: lengthField('Radius') },
  examples: [{ label: 'Sprinkler’s reach', inputs: { radius: [4.5, 15] } }],
  solve: ({ radius }, print, given) => circleOf(radius, given.radius, print),
});

export const circle: Calculator = { id: 'circle', unit: LONG, modes: [byDiameter, byRadius] };
