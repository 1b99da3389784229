import fc from 'fast-check';
import { parse } from 'papaparse';

import { nameOfDay } from '@/lib/dates';
import { BLANK_READING } from '@/lib/records/entry';
import { readJobName } from '@/lib/records/jobs';
import { allUnits } from '@/lib/units';

import { entriesAsCsv } from './csv';
import { equivalentOf } from './equivalent';
import { handoffsOf } from './handoffs';
import { searchEntries } from './search';
import { shoppingList } from './shopping';
import { jobAsText } from './text';

const BATHROOM = { id: 'j', name: 'Bathroom', isCurrent: true };
const entry = (fields) => ({
  ...BLANK_READING,
  id: 'e',
  toolId: 'ruler',
  createdAt: '2027-01-07T09:30:00.000Z',
  headline: 'Reading',
  imageUri: null,
  jobId: null,
  ...fields,
});
const rowsOf = (...entries) => parse(entriesAsCsv(entries, [BATHROOM]), { header: true }).data;

describe('sharing', () => {
  test('a note with a comma, a quote and a line break parses back, and numbers use points', () => {
    const note = 'Regal, "oben"\nlinks';
    expect(rowsOf(entry({ headline: '1,5 cm', value: 1.5, value2: -0.25, note, jobId: 'j' }))).toMatchObject([
      { Note: note, Value: '1.5', 'Second value': '-0.25', Job: 'Bathroom' },
    ]);
  });

  test('no cell or line of text is ever a formula', () => {
    const awkward = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n ,;"a1') });
    fc.assert(
      fc.property(awkward, (typed) => {
        const saved = entry({ headline: typed, note: typed, text: `${typed}!` });
        const cells = Object.values(rowsOf(saved)[0]);
        const pasted = jobAsText({ ...BATHROOM, name: typed }, [saved], true).split(/[\r\n\t]/);
        expect([...cells, ...pasted].filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      }),
    );
  });
});

test('the shopping list adds up only what comes in the same pack', () => {
  const paint = (count, pack) => entry({ purchases: [{ item: 'Paint', pack, count }] });
  expect(shoppingList([paint(1, '2.5 L tin'), paint(1, '5 L tin'), paint(3, '2.5 L tin')])).toEqual([
    { label: 'Paint', value: '4 × 2.5 L tin' },
    { label: 'Paint', value: '1 × 5 L tin' },
  ]);
});

test.each([
  ['  CAFE  ', ['a']],
  ["tom's", ['a']],
  ['½” pipe', ['b']],
  ['230 supply', ['b']],
  ['bathroom ruler', ['b']],
  ['paint', ['a']],
  ['magnetic', ['b']],
  ['shelf supply', []],
  ['', ['a', 'b']],
])('searching for "%s" finds %j', (query, ids) => {
  const entries = [
    entry({ id: 'a', note: 'Tom’s café shelf', purchases: [{ item: 'Paint', pack: 'tin', count: 1 }] }),
    entry({
      id: 'b',
      text: 'Supply\n230 V, 1/2" pipe',
      jobId: 'j',
      details: [{ label: 'North', value: 'Magnetic' }],
    }),
  ];
  expect(searchEntries(entries, [BATHROOM], query).map(({ id }) => id)).toEqual(ids);
});

describe('the other unit system', () => {
  test.each([
    [2.54, 'cm', 'imperial', '1 in'],
    [100, 'ft', 'metric', '30.48 m'],
    [1, 'fc', 'metric', '10.76 lx'],
    [2.54, 'cm', 'metric', null],
    [3, '°', 'imperial', null],
  ])('%d %s in %s is %s', (value, unit, system, expected) => {
    expect(equivalentOf(entry({ value, unit }), system, '.')).toBe(expected);
  });

  test('every unit has a counterpart that converts, or none', () => {
    for (const { symbol: unit } of allUnits())
      for (const system of ['metric', 'imperial'])
        expect(equivalentOf(entry({ value: 1, unit }), system, '.') ?? '0').toMatch(/^\d/);
  });
});

test('a value goes to the converter as it would be typed on that phone', () => {
  expect(handoffsOf(entry({ value: 2.125, unit: 'cm' }), ',')).toMatchObject([
    { toolId: 'converter', params: { value: '2,125' } },
  ]);
});

test('a job needs a name of its own', () => {
  expect(readJobName('  Spare   room ', [BATHROOM])).toEqual({ name: 'Spare room', problem: null });
  expect(readJobName(' ', []).problem).toMatch('name');
  expect(readJobName('bathroom ', [BATHROOM]).problem).toMatch('already');
});

test('days are named by the calendar, not by hours passed', () => {
  const now = new Date(2027, 0, 1, 0, 5);
  const days = [now, new Date(2026, 11, 31, 23, 55), new Date(2026, 11, 30, 23, 55)];
  expect(days.map((day) => nameOfDay(day, now))).toEqual(['Today', 'Yesterday', 'Wed 30 Dec 2026']);
});
