import { defineMode, type Calculator, type Solution } from '@/lib/calculators/calculator';
import { assumption, countField, lengthField, OPTIONAL } from '@/lib/calculators/fields';
import type { Printer } from '@/lib/calculators/printer';
import { LONG, SHORT, toBase } from '@/lib/calculators/systems';
import { wholeUp } from '@/lib/calculators/whole';
import { problem } from '@/lib/numbers/unreadable';
import { countOf } from '@/lib/words';

import { WASTE, withWaste } from './waste';

const MIX = { waste: WASTE, bag: assumption('Bag size', { unit: ['kg', 'lb'], usual: [25, 80] }) };

type Mix<Value> = Record<keyof typeof MIX, Value>;

/** Makers of bagged concrete quote 0.6 ft³ from 80 lb, which is 11.7 L from 25 kg. */
const yieldOf = (kilograms: number): number => (kilograms / toBase(80, 'lb')) * toBase(0.6, 'ft3');

function bagsFor(
  space: number,
  sum: string,
  { waste, bag }: Mix<number>,
  print: Printer,
  given: Mix<string>,
): Solution {
  const volume = withWaste(space, waste);
  const count = wholeUp(volume / yieldOf(bag));
  const ordered = print.quantity(volume, ['m3', 'yd3'], 3);
  return {
    answer: { ...ordered, text: countOf(count, 'bag') },
    caption: `of ${given.bag}, for ${ordered.text}`,
    working: `${sum} + ${given.waste} waste = ${print.volume(volume).text}`,
    stats: {
      Volume: ordered.text,
      'Per bag': print.quantity(yieldOf(bag), ['L', 'ft3'], 1).text,
      Weight: print.quantity(count * bag, ['kg', 'lb'], 0).text,
    },
    purchase: { item: 'Concrete mix', pack: `${given.bag} bag`, count },
  };
}

const slab = defineMode({
  id: 'slab',
  label: 'Slab',
  finds: 'Concrete to buy',
  diagram: {
    shape: 'M20 42L72 18L134 40V56L82 80L20 58Z',
    lines: 'M20 42L82 64L134 40M82 64V80',
    labels: [
      ['Thickness', 8, 48, -90],
      ['Length', 48, 81, 20],
      ['Width', 113, 79, -25],
    ],
  },
  fields: {
    length: lengthField('Length', { unit: LONG }),
    width: lengthField('Width', { unit: LONG }),
    thickness: lengthField('Thickness', { unit: SHORT, usual: [100, 4] }),
    ...MIX,
  },
  examples: [
    { label: 'Shed base', inputs: { length: [2.4, 8], width: [1.8, 6], thickness: [100, 4] } },
    { label: 'Garden path', inputs: { length: [6, 20], width: [0.9, 3], thickness: [75, 3] } },
  ],
  solve: ({ length, width, thickness, ...mix }, print, given) =>
    bagsFor(
      length * width * thickness,
      `${given.length} × ${given.width} × ${given.thickness}`,
      mix,
      print,
      given,
    ),
});

const postHoles = defineMode({
  id: 'holes',
  label: 'Post holes',
  finds: 'Concrete to buy',
  diagram: {
    shape: 'M48 32H68V84H48ZM88 32H108V84H88Z',
    lines: 'M68 32V4H88V32M68 84H88M18 32H48M108 32H136M118 32l-5 6M126 32l-5 6M134 32l-5 6M24 32l-5 6',
    labels: [
      ['Depth', 37, 60, -90],
      ['Diameter', 78, 96],
      ['Post', 105, 14],
    ],
  },
  fields: {
    holes: countField('Holes'),
    diameter: lengthField('Hole diameter', { unit: SHORT, usual: [300, 12] }),
    depth: lengthField('Hole depth', { unit: SHORT, usual: [600, 24] }),
    post: lengthField('Square post', { ...OPTIONAL, unit: SHORT, usual: [100, '3 1/2'] }),
    ...MIX,
  },
  examples: [
    {
      label: 'Garden fence',
      inputs: { holes: 6, diameter: [300, 12], depth: [600, 24], post: [100, '3 1/2'] },
    },
    {
      label: 'Gate posts',
      inputs: { holes: 2, diameter: [450, 18], depth: [750, 30], post: [150, '5 1/2'] },
    },
  ],
  solve({ holes, diameter, depth, post, ...mix }, print, given) {
    const corners = post * Math.SQRT2;
    if (corners >= diameter)
      return problem(
        `The post is ${print.length(corners, SHORT).text} from corner to corner, so it will not fit the hole`,
      );
    const hole = (Math.PI * diameter ** 2 * depth) / 4;
    const buried = post ** 2 * depth;
    const each =
      post > 0
        ? `(${print.volume(hole).text} hole − ${print.volume(buried).text} post)`
        : print.volume(hole).text;
    return bagsFor(holes * (hole - buried), `${holes} × ${each}`, mix, print, given);
  },
});

export const concrete: Calculator = { id: 'concrete', unit: LONG, modes: [slab, postHoles] };
