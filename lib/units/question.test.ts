import fc from 'fast-check';

import { readAmount } from '@/lib/numbers/amount';
import { formatNumber } from '@/lib/numbers/format';

import { allUnits } from '.';
import { readQuestion } from './question';

function ask(text) {
  const question = readQuestion(text, '.');
  if (question?.kind !== 'answers') return question?.message ?? null;
  return question.answers
    .map(({ from, to, result }) => `${from.id}: ${formatNumber(result, '.', 6)} ${to.id}`)
    .join('; ');
}

test.each([
  ['5 ft 3 in to cm', 'ft: 160.02 cm'],
  ['5’3” in cm', 'ft: 160.02 cm'],
  ['5 ft 3 in cm', 'ft: 160.02 cm'],
  ['3 in in cm', 'in: 7.62 cm'],
  ['254 cm in in', 'cm: 100 in'],
  ['100 f in c', 'degF: 37.7778 degC'],
  ['−4 degrees Celsius to Fahrenheit', 'degC: 24.8 degF'],
  ['212 degrees to c', 'degF: 100 degC'],
  ['180 degrees to radians', 'deg: 3.14159 rad'],
  ['2 square metres to ft2', 'm2: 21.5278 ft2'],
  ['2 SQ METERS TO SQ. FT.', 'm2: 21.5278 ft2'],
  ['27 cu ft to yd^3', 'ft3: 1 yd3'],
  ['how many feet in a mile', 'mi: 5280 ft'],
  ['How many in are there in 2 ft?', 'ft: 24 in'],
  ['convert 1,15 m into cm', 'm: 115 cm'],
  ['2km=m', 'km: 2000 m'],
  ['inches to mm', 'in: 25.4 mm'],
  ['half a mile in yards', 'mi: 880 yd'],
  ['1 day is how many hours', 'd: 24 h'],
  ['66 in to feet and inches', 'in: 5.5 ft'],
  ['3/4 US cup to ml', 'cup-us: 177.441 mL'],
  ['36 km/hr to meters per sec', 'km/h: 10 m/s'],
  ['60 miles an hour to ft/s', 'mph: 88 ft/s'],
  ['5 l/100km to km/l', 'L/100km: 20 km/L'],
  ['10 Mb to MB', 'Mbit: 1.25 MB'],
  ['1 MB to kb', 'MB: 8000 kbit'],
  ['5 mb to kb', 'MB: 5000 kB'],
  ['100 mbps to mb/s', 'Mbit/s: 12.5 MB/s'],
  ['1013 mb to hpa', 'mbar: 1013 hPa'],
  ['1 MW to mW', 'MW: 1000000000 mW'],
  ['1 ft-lb to nm', 'lbfft: 1.35582 Nm'],
  ['1 ft-lb to J', 'ftlbf: 1.35582 J'],
  ['1 NM to m', 'nmi: 1852 m'],
  ['1 KN to n', 'kN: 1000 N'],
  ['1 kwh to mj', 'kWh: 3.6 MJ'],
  ['147 lb in stones and pounds', 'lb: 10.5 st'],
  ['1 tonne to kg', 't: 1000 kg'],
  ['1 short ton to lbs', 'ton-us: 2000 lb'],
  ['1 U.S. gallon to cups', 'gal-us: 16 cup-us'],
  ['two and a half feet in inches please', 'ft: 30 in'],
  ['how tall is six foot two in cm', 'ft: 187.96 cm'],
  ['minus 40 c to f', 'degC: -40 degF'],
  ['a quarter of an inch in mm', 'in: 6.35 mm'],
  ['1.5 million mm to km', 'mm: 1.5 km'],
  ['5k in metres', 'km: 5000 m'],
  ['300k to c', 'K: 26.85 degC'],
  ['12000 btu to kw', 'BTU/h: 3.51685 kW'],
  ['1 kwh to btu', 'kWh: 3412.14 BTU'],
  ['100 kg to N', 'kgf: 980.665 N'],
  ['100 lb to kg', 'lb: 45.3592 kg'],
  ['100 Pounds to KG', 'lb: 45.3592 kg'],
  ['1 Cal to J', 'kcal: 4184 J'],
])('%j', (text, answer) => expect(ask(text)).toBe(answer));

test.each([
  ['1 cup to ml', 'cup-us: 236.588 mL; cup-uk: 284.131 mL; cup-metric: 250 mL'],
  ['7000 gr to lb', 'gr: 1 lb; g: 15.4324 lb'],
  ['2 tbs to ml', 'tbsp-us: 29.5735 mL; tbsp-metric: 30 mL'],
  ['4 oz to ml', 'floz-us: 118.294 mL; floz-uk: 113.652 mL'],
  ['1 pint to fl oz', 'pt-us: 16 floz-us; pt-uk: 20 floz-uk'],
  ['1 ton to kg', 'ton-us: 907.185 kg; ton-uk: 1016.05 kg; t: 1000 kg'],
  ['1 mi/L to mpg', 'mi/L: 3.78541 mpg-us; mi/L: 4.54609 mpg-uk'],
  ['1 mw to w', 'MW: 1000000 W; mW: 0.001 W'],
  ['1 horsepower to W', 'hp: 745.7 W; PS: 735.499 W'],
  ['100 calories to kJ', 'cal: 0.4184 kJ; kcal: 418.4 kJ'],
])('%j gets every reading', (text, answers) => expect(ask(text)).toBe(answers));

test.each([
  ['5 kg to cm', '“kg” measures mass, not length'],
  ['-5 m to ft', 'Enter a positive number'],
  ['-5 kg to lb', 'Enter a positive number'],
  ['two hundred m to ft', '“hundred”'],
  ['-300 c to f', 'That is below absolute zero'],
  ['0 mpg to L/100 km', 'Enter a positive number'],
  ['1/0 m to ft', '0 below the line'],
  ['5 blobs to cm', '“blobs” is not a unit'],
  ['5 mJ to J', '“mJ” is not a unit'],
])('%j is refused: %s', (text, cause) => expect(ask(text)).toContain(cause));

test.each([
  '',
  'compass',
  '360 level',
  'text to speech',
  'ruler in cm',
  '5',
  '5 ft',
  '5 ft to',
  '5 to cm',
  '2 in 1',
  '5 ft 3 in t',
  `${'1'.repeat(200)} m to ft`,
])('%j asks for no conversion', (text) => expect(ask(text)).toBeNull());

test.each([
  ['1 1/2 in to mm', '1 1/2'],
  ['-4C to F', '-4'],
  ['5 ft 3 in to cm', '5 ft 3 in'],
  ['1 gal 2 pints to L', '1 gal 2 pints'],
  ['1.250 kg to lb', '1.250'],
])('%j fills the converter with %j', (question, text) => {
  for (const answer of readQuestion(question, ',').answers) {
    expect(answer.text).toBe(text);
    expect(readAmount(text, { unit: answer.from.id }, ',').value).toBe(answer.value);
  }
});

test('every unit is known, and alone, by its symbol and by its name in any case', () => {
  const missed = allUnits().flatMap(({ id, symbol, name }) =>
    [
      `2 ${symbol} to ${name}`,
      `2 ${name.toUpperCase()} in ${symbol}`,
      `2${symbol} to ${name.toLowerCase()}`,
    ].filter((text) => ask(text) !== `${id}: 2 ${id}`),
  );
  // A "gr" may be a gram as well.
  expect(missed.filter((text) => !/gr\b/.test(text))).toEqual([]);
});

test('any text gives finite answers, a message or nothing', () => {
  const pieces = fc.constantFrom(
    '0',
    '1',
    '1e308',
    '-',
    '+',
    '/',
    ' ',
    ' in ',
    ' to ',
    'how many ',
    'm',
    'ft',
    'cup',
    'mpg',
    'c',
    '°',
    '"',
  );
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces })), (text) => {
      const question = readQuestion(text, ',');
      return question?.kind !== 'answers' || question.answers.every(({ result }) => Number.isFinite(result));
    }),
    { numRuns: 3000 },
  );
});
