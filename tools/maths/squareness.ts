import { toDegrees } from '@/lib/angles';
import { defineMode, type Calculator } from '@/lib/calculators/calculator';
import { lengthField } from '@/lib/calculators/fields';
import { SHORT } from '@/lib/calculators/systems';
import { cleanSum } from '@/lib/numbers/precision';
import { problem } from '@/lib/numbers/unreadable';

/** How far, in metres, careful measurements of a diagonal and its sides may disagree. */
const tapeError = (diagonal: number): number => Math.max(0.003, diagonal * 0.005);

const diagonals = defineMode({
  id: 'diagonals',
  label: 'Diagonals',
  finds: 'Out of square',
  diagram: {
    shape: 'M30 12H136L126 82H20Z',
    dashes: 'M20 82L136 12M30 12L126 82',
    labels: [
      ['Width', 12, 46, -82],
      ['Length', 73, 94],
      ['A', 98, 23],
      ['B', 62, 23],
    ],
  },
  fields: {
    length: lengthField('Length'),
    width: lengthField('Width'),
    a: lengthField('Diagonal A'),
    b: lengthField('Diagonal B'),
  },
  examples: [
    {
      label: 'Deck frame',
      inputs: { length: [4000, 144], width: [3000, 108], a: [5012, '180 1/2'], b: [4988, '179 1/2'] },
    },
    { label: 'Cabinet', inputs: { length: [800, 32], width: [600, 24], a: [1000, 40], b: [1000, 40] } },
  ],
  solve({ length, width, a, b }, print, given) {
    const target = Math.hypot(length, width);
    const aim = print.length(target).text;
    const difference = Math.abs(cleanSum(a, -b));
    // In a parallelogram a² − b² = 4 × length × lean, and a² + b² = 2 × target² however far it leans.
    const lean = (difference * (a + b)) / (4 * length);
    if (lean >= width || Math.abs(Math.hypot(a, b) / Math.SQRT2 - target) > tapeError(target))
      return problem(`These sides need diagonals near ${aim}. Check that opposite sides are equal.`);

    const answer = print.length(lean);
    const stats = {
      'Aim for': aim,
      Difference: print.length(difference).text,
      Corner: print.quantity(toDegrees(Math.acos(lean / width)), 'deg').text,
    };
    if (difference === 0)
      return { answer, caption: 'so it is square', working: `Both diagonals are ${given.a}`, stats };
    const [longer, shorter] = a > b ? [given.a, given.b] : [given.b, given.a];
    return {
      answer,
      caption: `along the length: push to shorten ${a > b ? 'A' : 'B'}`,
      working: `((${longer})² − (${shorter})²) ÷ (4 × ${given.length}) = ${answer.text}`,
      stats,
    };
  },
});

export const squareness: Calculator = { id: 'squareness', unit: SHORT, modes: [diagonals] };
