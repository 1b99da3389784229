import fc from 'fast-check';

import { DIRECTORY } from '@/lib/calculators/directory';
import { readingOf } from '@/lib/calculators/reading';
import { inSystem } from '@/lib/calculators/systems';
import { typedExample, workOut } from '@/lib/calculators/work';

import { MATERIALS } from './materials/calculators';
import { MATHS } from './maths/calculators';

const MODES = Object.fromEntries(
  [...MATERIALS, ...MATHS].flatMap((calculator) =>
    calculator.modes.map((mode) => [`${calculator.id}/${mode.id}`, { calculator, mode }]),
  ),
);

function run(name, values, system = 'metric', mark = '.') {
  const { calculator, mode } = MODES[name];
  const typed = Object.fromEntries(Object.entries(values).map(([key, value]) => [key, String(value)]));
  const work = workOut(mode, typed, { system, mark, unit: inSystem(calculator.unit, system) });
  return { ...work.outcome, reading: readingOf(calculator, mode, work) };
}

const US = 'imperial';

const KNOWN = [
  // (33.6 − 1.6 − 1.4) × 2 ÷ 12 = 5.1 L, and (352 − 20 − 15) × 2 ÷ 350 = 1.81 gallons.
  ['paint/room', { length: 4, width: 3, doors: 1, windows: 1 }, '3 tins'],
  ['paint/room', { length: 12, width: 10, doors: 1, windows: 1 }, '2 tins', US],
  ['paint/wall', { length: 6.25 }, '1 tin'],
  ['paint/wall', { length: 6.26 }, '2 tins'],
  ['paint/ceiling', { length: 6, width: 5 }, '2 tins'],
  ['tiles/grid', { length: 3, width: 3, joint: 0, waste: 0, perBox: 1 }, '100 boxes'],
  ['tiles/grid', { length: 3, width: 3, joint: 0 }, '11 boxes'],
  // Ten tiles and nine joints make 3.027 m.
  ['tiles/grid', { length: 3.027, width: 3.027, waste: 0 }, '10 boxes'],
  // A 300 mm tile gives two 150 mm pieces, but only one of 200 mm.
  ['tiles/grid', { length: 3, width: 0.15, joint: 0, waste: 0, perBox: 1 }, '5 boxes'],
  ['tiles/grid', { length: 3, width: 0.2, joint: 0, waste: 0, perBox: 1 }, '10 boxes'],
  // 33⅓ ft³, at the 0.6 and 0.45 ft³ that 80 and 60 lb bags are sold as making.
  ['concrete/slab', { length: 10, width: 10, waste: 0 }, '56 bags', US],
  ['concrete/slab', { length: 10, width: 10, waste: 0, bag: 60 }, '75 bags', US],
  // 5 × (1.571 − 0.170) ft³ ÷ 0.6 = 11.7.
  ['concrete/holes', { holes: 5, waste: 0 }, '12 bags', US],
  ['rectangle/sides', { length: 4, width: '250 cm' }, '10 m²'],
  ['rectangle/sides', { length: `12' 6"`, width: 10 }, '125 ft²', US],
  ['rectangle/sides', { length: '25 mm', width: '5 mm' }, '0.000125 m²'],
  ['circle/diameter', { diameter: 20 }, '314.16 m²'],
  ['circle/radius', { radius: 1 }, '3.14 m²'],
  ['triangle/height', { base: 6, height: 2.5 }, '7.5 m²'],
  ['triangle/sides', { a: 13, b: 14, c: 15 }, '84 m²'],
  ['box/sides', { length: 2, width: 3, height: 4 }, '24 m³'],
  ['cylinder/diameter', { diameter: 2, height: 10 }, '31.416 m³'],
  ['percentage/of', { percent: '20%', whole: 85 }, '17'],
  ['percentage/share', { part: 1, whole: 3 }, '33.33%'],
  ['percentage/change', { before: 80, after: 92 }, '+15%'],
  ['percentage/change', { before: 250, after: 200 }, '-20%'],
  ['percentage/change', { before: -50, after: -25 }, '+50%'],
  ['ratio/simplify', { a: 2.4, b: 1.8 }, '4:3'],
  ['ratio/simplify', { a: '1/3', b: '1/2' }, '2:3'],
  ['ratio/simplify', { a: 1920, b: 1080 }, '16:9'],
  ['ratio/solve', { a: 50, b: 1, c: 5000 }, '100'],
  ['pythagoras/long', { a: 3, b: 4 }, '5 ft', US],
  ['pythagoras/long', { a: 1, b: 1 }, '1.414 m'],
  ['pythagoras/long', { a: 10, b: 10 }, '14 ft 1 11/16 in', US],
  ['pythagoras/short', { a: 5, long: 13 }, '12 m'],
  ['spacing/between', { span: 2400, item: 400, count: 3 }, '300 mm'],
  ['spacing/ends', { span: 36, item: '2 1/2', count: 5 }, '5 7/8 in', US],
  ['spacing/gap', { span: 1500, item: 40, limit: 100 }, '100 mm'],
  ['spacing/gap', { span: 1500, item: 40, limit: 99 }, '88.3 mm'],
  ['mitre/corner', { angle: 135 }, '22.5°'],
  ['mitre/corner', { angle: 270 }, '45°'],
  ['mitre/frame', { sides: 6 }, '30°'],
  ['slope/gradient', { run: 4, fall: 100 }, '2.5%'],
  ['slope/ratio', { run: 20, oneIn: 48 }, '5 in', US],
  ['slope/percent', { run: 8, percent: 2 }, '160 mm'],
  // Corners at (0, 0), (400, 0), (450, 120) and (50, 120).
  ['squareness/diagonals', { length: 400, width: 130, a: Math.hypot(450, 120), b: 370 }, '50 mm'],
  ['squareness/diagonals', { length: 800, width: 600, a: 1000, b: '1 m' }, '0 mm'],
];

it.each(KNOWN.map(([name, values, answer, system]) => ({ name, values, answer, system })))(
  '$name of $values is $answer',
  ({ name, values, answer, system }) => expect(run(name, values, system).answer.text).toBe(answer),
);

it('knows an answer for every mode of every listed calculator', () => {
  expect(new Set(KNOWN.map(([name]) => name))).toEqual(new Set(Object.keys(MODES)));
  expect(DIRECTORY.map(({ tool, id }) => [tool, id])).toEqual([
    ...MATERIALS.map(({ id }) => ['materials', id]),
    ...MATHS.map(({ id }) => ['maths', id]),
  ]);
});

it.each([
  ['triangle/sides', { a: 1, b: 2, c: 5 }, 'no triangle'],
  ['triangle/sides', { a: 0.1, b: 0.2, c: 0.3 }, 'no triangle'],
  ['paint/wall', { length: 1, doors: 2 }, '(3.2 m²) leave nothing of the wall (2.4 m²)'],
  ['concrete/holes', { holes: 1, post: 250 }, 'will not fit'],
  ['percentage/share', { part: 1, whole: 0 }, 'divide by zero'],
  ['percentage/change', { before: 0, after: 1 }, 'divide by zero'],
  ['pythagoras/short', { a: 5, long: 5 }, 'must be longer'],
  ['spacing/between', { span: 1000, item: 400, count: 3 }, 'more than the span'],
  ['squareness/diagonals', { length: 4000, width: 3000, a: 4900, b: 4900 }, 'near 5000 mm'],
  ['rectangle/sides', { length: -4, width: 3 }, 'Check “Length”'],
  ['rectangle/sides', { length: 4 }, 'Fill in “Width”'],
])('%s of %j says why it has no answer, and saves none', (name, values, why) => {
  const { message, reading } = run(name, values);
  expect(message).toContain(why);
  expect(reading).toBe(message);
});

it('gives an area in millimetres in square metres too', () => {
  const notation = { system: 'metric', mark: '.', unit: 'mm' } as const;
  const { outcome } = workOut(MODES['rectangle/sides'].mode, { length: '2400', width: '1200' }, notation);
  expect(outcome).toMatchObject({ answer: { text: '2880000 mm²' }, caption: 'or 2.88 m²' });
});

it('makes the paint needed and left over add up to the tins', () => {
  const { stats } = run('paint/room', { length: 5.5, width: 4.2, height: 2.6, doors: 2, windows: 2 });
  expect(stats).toMatchObject({ Needed: '7.41 L', 'Left over': '0.09 L' });
});

it('marks each item from the start of the span', () => {
  expect(run('spacing/between', { span: 2400, item: 400, count: 3 }).marks).toEqual([
    '300 mm',
    '1000 mm',
    '1700 mm',
  ]);
  expect(run('spacing/ends', { span: 10, count: 4 }, US).marks).toEqual([
    '0 in',
    '3 5/16 in',
    '6 11/16 in',
    '10 in',
  ]);
});

it.each([
  ['paint/ceiling', { length: 6, width: 5, tin: '2500 ml' }, 'Paint', '2.5 L tin', 2],
  ['tiles/grid', { length: 3, width: 3, tileWidth: 600 }, 'Tiles, 600 mm × 300 mm', 'box of 10', 6],
  ['concrete/slab', { length: 1, width: 1 }, 'Concrete mix', '25 kg bag', 10],
])('%s saves what to buy', (name, values, item, pack, count) => {
  expect(run(name, values).reading.purchases).toEqual([{ item, pack, count }]);
});

it.each(Object.keys(MODES))('%s solves its examples everywhere, and saves every input', (name) => {
  const { examples, fields } = MODES[name].mode;
  expect(examples).not.toHaveLength(0);
  for (const example of examples)
    for (const system of ['metric', US]) {
      const [dot, comma] = ['.', ','].map((mark) =>
        run(name, typedExample(example, { system, mark }), system, mark),
      );
      expect(comma.answer.value).toBe(dot.answer.value);
      const kept = dot.reading.details.map(({ label }) => label).filter((label) => !dot.stats?.[label]);
      expect(kept).toEqual(
        expect.arrayContaining(Object.values(fields).map(({ label }) => inSystem(label, system))),
      );
    }
});

const upTo = (max) => fc.integer({ min: 1, max });

it('never adds a tile to an exact fit', () => {
  fc.assert(
    fc.property(upTo(80), upTo(80), upTo(1200), fc.nat(10), (along, across, tile, joint) => {
      const [length, width] = [along, across].map((count) => (count * (tile + joint) - joint) / 1000);
      const { answer } = run('tiles/grid', {
        length,
        width,
        tileLength: tile,
        tileWidth: tile,
        joint,
        waste: 0,
      });
      expect(answer.value).toBe(along * across);
    }),
    { numRuns: 1000 },
  );
});

it('simplifies decimals as exact arithmetic does', () => {
  const factor = (a, b) => (b ? factor(b, a % b) : a);
  fc.assert(
    fc.property(upTo(1e6), upTo(1e6), fc.nat(5), (a, b, places) => {
      const { answer } = run('ratio/simplify', { a: a / 10 ** places, b: b / 10 ** places });
      expect(answer.text).toBe(`${a / factor(a, b)}:${b / factor(a, b)}`);
    }),
    { numRuns: 1000 },
  );
});

it.each(Object.keys(MODES))('%s prints no NaN or Infinity, whatever is typed', (name) => {
  const amount = fc.oneof(upTo(12), upTo(400), fc.constantFrom(0, 1e-9, 1e12, 1e-300, 1e300, 0.1));
  const keys = Object.keys(MODES[name].mode.fields);
  fc.assert(
    fc.property(fc.record(Object.fromEntries(keys.map((key) => [key, amount]))), (values) => {
      expect(JSON.stringify([run(name, values), run(name, values, US)])).not.toMatch(
        /NaN|Infinity|undefined/,
      );
    }),
  );
});
