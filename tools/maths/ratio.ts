import { defineMode, type Calculator } from '@/lib/calculators/calculator';
import { positiveField } from '@/lib/calculators/fields';
import { LONG } from '@/lib/calculators/systems';
import { problem } from '@/lib/numbers/unreadable';

import { lowestTerms } from './lowest-terms';

const TERMS = { a: positiveField('First (A)'), b: positiveField('Second (B)') };

const simplify = defineMode({
  id: 'simplify',
  label: 'Simplify',
  finds: 'Simplest ratio',
  diagram: {
    shape: 'M30 20H134V46H30ZM30 58H108V84H30Z',
    lines: 'M56 20V46M82 20V46M108 20V46M56 58V84M82 58V84',
    labels: [
      ['A', 18, 33],
      ['B', 18, 71],
    ],
  },
  fields: TERMS,
  examples: [
    { label: 'Shed floor', inputs: { a: [2.4, 8], b: [1.8, 6] } },
    { label: 'HD screen', inputs: { a: 1920, b: 1080 } },
  ],
  solve({ a, b }, print, given) {
    const terms = lowestTerms(a, b);
    if (!terms) return problem('These have too many digits to simplify exactly');
    const text = terms.join(':');
    return {
      answer: { ...print.number(a / b, 6), text },
      working: `${given.a}:${given.b}, each ÷ ${print.number(a / terms[0], 6).text} = ${text}`,
      stats: {
        'As 1 to': `1:${print.number(b / a, 3).text}`,
        'A’s share': print.number((a / (a + b)) * 100, 1, '%').text,
      },
    };
  },
});

const solve = defineMode({
  id: 'solve',
  label: 'Solve A:B = C:?',
  finds: 'Missing number',
  diagram: {
    shape: 'M14 20H86V46H14ZM14 58H58V84H14Z',
    lines: 'M40 20V46',
    dashes: 'M58 58H134V84H58',
    labels: [
      ['A', 27, 33],
      ['B', 63, 33],
      ['C', 36, 71],
      ['?', 96, 71],
    ],
  },
  fields: { ...TERMS, c: positiveField('New first (C)') },
  examples: [
    { label: '1:4 mortar, 25 of cement', inputs: { a: 1, b: 4, c: 25 } },
    { label: '50:1 fuel, 5000 of petrol', inputs: { a: 50, b: 1, c: 5000 } },
  ],
  solve({ a, b, c }, print, given) {
    const answer = print.number((b * c) / a, 4);
    return {
      answer,
      caption: `as ${given.a}:${given.b} = ${given.c}:${answer.text}`,
      working: `${given.c} × ${given.b} ÷ ${given.a} = ${answer.text}`,
    };
  },
});

export const ratio: Calculator = { id: 'ratio', unit: LONG, modes: [simplify, solve] };
