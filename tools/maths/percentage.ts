import { defineMode, type Calculator } from '@/lib/calculators/calculator';
import { signedField } from '@/lib/calculators/fields';
import { LONG } from '@/lib/calculators/systems';
import { cleanSum } from '@/lib/numbers/precision';
import { problem } from '@/lib/numbers/unreadable';

const DECIMALS = 4;
const BAR = { shape: 'M10 34H58V64H10Z', lines: 'M58 34H134V64H58M10 71v5H134v-5' };

const partOf = defineMode({
  id: 'of',
  label: '% of',
  finds: 'Part',
  diagram: {
    ...BAR,
    labels: [
      ['Percentage', 41, 23],
      ['?', 34, 49],
      ['Whole', 72, 87],
    ],
  },
  fields: { percent: signedField('Percentage', { percent: true }), whole: signedField('Whole') },
  examples: [
    { label: '20% of 85', inputs: { percent: 20, whole: 85 } },
    { label: '15% of 240', inputs: { percent: 15, whole: 240 } },
  ],
  solve({ percent, whole }, print, given) {
    const part = (whole * percent) / 100;
    const answer = print.number(part, DECIMALS);
    return {
      answer,
      working: `${given.whole} × ${given.percent} = ${answer.text}`,
      stats: {
        'Added on': print.number(cleanSum(whole, part), DECIMALS).text,
        'Taken off': print.number(cleanSum(whole, -part), DECIMALS).text,
      },
    };
  },
});

const share = defineMode({
  id: 'share',
  label: 'Is what %',
  finds: 'Percentage',
  diagram: {
    ...BAR,
    labels: [
      ['Part', 34, 23],
      ['? %', 34, 49],
      ['Whole', 72, 87],
    ],
  },
  fields: { part: signedField('Part'), whole: signedField('Whole') },
  examples: [{ label: '18 out of 120', inputs: { part: 18, whole: 120 } }],
  solve({ part, whole }, print, given) {
    if (whole === 0) return problem('The whole cannot be 0, as that would divide by zero');
    const answer = print.number((part / whole) * 100, 2, '%');
    return { answer, working: `${given.part} ÷ ${given.whole} × 100 = ${answer.text}` };
  },
});

const change = defineMode({
  id: 'change',
  label: '% change',
  finds: 'Change',
  diagram: {
    shape: 'M30 44H70V84H30ZM88 12H128V84H88Z',
    dashes: 'M70 44H128',
    labels: [
      ['Before', 50, 96],
      ['After', 108, 96],
      ['? %', 108, 28],
    ],
  },
  fields: { before: signedField('Before'), after: signedField('After') },
  examples: [
    { label: '80 up to 92', inputs: { before: 80, after: 92 } },
    { label: '250 down to 199', inputs: { before: 250, after: 199 } },
  ],
  solve({ before, after }, print, given) {
    if (before === 0) return problem('A change from 0 has no percentage, as that would divide by zero');
    const difference = cleanSum(after, -before);
    const percent = print.number((difference / Math.abs(before)) * 100, 2, '%');
    const answer = difference > 0 ? { ...percent, text: `+${percent.text}` } : percent;
    const taken = before < 0 ? `(${given.before})` : given.before;
    return {
      answer,
      caption: ['decrease', 'change', 'increase'][Math.sign(difference) + 1],
      working: `(${given.after} − ${taken}) ÷ ${given.before.replace(/^-/, '')} × 100 = ${answer.text}`,
      stats: { Difference: print.number(difference, DECIMALS).text },
    };
  },
});

export const percentage: Calculator = { id: 'percentage', unit: LONG, modes: [partOf, share, change] };
