import { defineMode, type Calculator, type Solution } from '@/lib/calculators/calculator';
import { assumption, countField, lengthField, OPTIONAL } from '@/lib/calculators/fields';
import type { Printer } from '@/lib/calculators/printer';
import { AREA, fromBase, inSystem, LIQUID, LONG, toBase } from '@/lib/calculators/systems';
import { wholeUp } from '@/lib/calculators/whole';
import { cleanSum } from '@/lib/numbers/precision';
import { problem, type Problem } from '@/lib/numbers/unreadable';
import { roundTo } from '@/lib/rounding';
import { countOf } from '@/lib/words';

const length = lengthField('Length', { unit: LONG });
const width = lengthField('Width', { unit: LONG });
const height = lengthField('Height', { unit: LONG, usual: [2.4, 8] });

const PAINT = {
  coats: countField('Coats', { usual: 2 }),
  coverage: assumption(['Cover per litre', 'Cover per gallon'], { unit: AREA, usual: [12, 350] }),
  tin: assumption('Tin size', { unit: LIQUID, usual: [2.5, 1] }),
};

const OPENINGS = {
  doors: countField('Doors', OPTIONAL),
  windows: countField('Windows', OPTIONAL),
  doorArea: assumption('Each door', { unit: AREA, usual: [1.6, 20] }),
  windowArea: assumption('Each window', { unit: AREA, usual: [1.4, 15] }),
};

type Values = Record<keyof typeof PAINT, number> & Partial<Record<keyof typeof OPENINGS, number>>;

function tinsFor(
  surface: number,
  values: Values,
  print: Printer,
  given: Record<keyof typeof PAINT, string>,
): Solution | Problem {
  const { coats, coverage, tin, doors = 0, windows = 0, doorArea = 0, windowArea = 0 } = values;
  const openings = doors * doorArea + windows * windowArea;
  const [whole, less] = [print.area(surface).text, print.area(openings).text];
  const area = cleanSum(surface, -openings);
  if (area <= 0)
    return problem(`The doors and windows (${less}) leave nothing of the wall (${whole}) to paint`);

  const liquid = inSystem(LIQUID, print.system);
  const volume = toBase((area * coats) / coverage, liquid);
  const count = wholeUp(volume / tin);
  const needed = print.quantity(volume, LIQUID);
  const painted = openings > 0 ? `(${whole} − ${less})` : whole;
  return {
    answer: { ...needed, text: countOf(count, 'tin') },
    caption: `of ${given.tin}`,
    working: `${painted} × ${countOf(coats, 'coat')} ÷ ${given.coverage}/${needed.unit} = ${needed.text}`,
    stats: {
      Area: print.area(area).text,
      Needed: needed.text,
      'Left over': print.number(roundTo(fromBase(count * tin - volume, liquid), 2), 2, needed.unit).text,
    },
    purchase: { item: 'Paint', pack: `${given.tin} tin`, count },
  };
}

const room = defineMode({
  id: 'room',
  label: 'Room',
  finds: 'Paint to buy',
  diagram: {
    shape: 'M20 26L76 6L132 26V74L76 54L20 74Z',
    lines: 'M76 6V54M38 67V37L54 31V62M92 26L116 35V53L92 44ZM104 31V48',
    dashes: 'M20 74L76 94L132 74',
    labels: [
      ['Height', 9, 50, -90],
      ['Length', 42, 93, 20],
      ['Width', 110, 93, -20],
    ],
  },
  fields: { length, width, height, ...PAINT, ...OPENINGS },
  examples: [
    { label: 'Bedroom', inputs: { length: [4, 12], width: [3, 10], height: [2.4, 8], doors: 1, windows: 1 } },
    {
      label: 'Living room',
      inputs: { length: [5.5, 18], width: [4.2, 14], height: [2.6, 9], doors: 2, windows: 2 },
    },
  ],
  solve: (values, print, given) =>
    tinsFor(2 * (values.length + values.width) * values.height, values, print, given),
});

const wall = defineMode({
  id: 'wall',
  label: 'One wall',
  finds: 'Paint to buy',
  diagram: {
    shape: 'M22 12H134V84H58V34H36V84H22ZM80 32V60H118V32Z',
    lines: 'M99 32V60M80 46H118M52 60h1',
    labels: [
      ['Height', 10, 48, -90],
      ['Length', 78, 96],
    ],
  },
  fields: { length, height, ...OPENINGS, ...PAINT },
  examples: [
    { label: 'Feature wall', inputs: { length: [3.6, 12], height: [2.4, 8], doors: '', windows: '' } },
    { label: 'Garage side', inputs: { length: [6, 20], height: [2.5, 9], doors: 1, windows: 1 } },
  ],
  solve: (values, print, given) => tinsFor(values.length * values.height, values, print, given),
});

const ceiling = defineMode({
  id: 'ceiling',
  label: 'Ceiling',
  finds: 'Paint to buy',
  diagram: {
    shape: 'M14 42L72 20L130 42L72 64Z',
    lines: 'M72 42V76M62 86a10 10 0 0 1 20 0Z',
    dashes: 'M14 42V90M130 42V90',
    labels: [
      ['Length', 38, 21, -21],
      ['Width', 106, 21, 21],
    ],
  },
  fields: { length, width, ...PAINT },
  examples: [{ label: 'Bedroom', inputs: { length: [4, 12], width: [3, 10] } }],
  solve: (values, print, given) => tinsFor(values.length * values.width, values, print, given),
});

export const paint: Calculator = { id: 'paint', unit: LONG, modes: [room, wall, ceiling] };
