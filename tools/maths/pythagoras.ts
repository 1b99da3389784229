import { toDegrees } from '@/lib/angles';
import { defineMode, type Calculator, type Diagram } from '@/lib/calculators/calculator';
import { lengthField } from '@/lib/calculators/fields';
import type { Printer } from '@/lib/calculators/printer';
import { LONG } from '@/lib/calculators/systems';
import { cleanSum } from '@/lib/numbers/precision';
import { problem } from '@/lib/numbers/unreadable';

const diagram: Diagram = {
  shape: 'M24 10V84H134Z',
  lines: 'M24 74H34V84',
  labels: [
    ['Side A', 76, 96],
    ['Side B', 12, 48, -90],
    ['Long side', 85, 37, 34],
  ],
};

function anglesOf(a: number, b: number, print: Printer): Record<string, string> {
  const facingA = toDegrees(Math.atan2(a, b));
  return {
    'Angle facing A': print.quantity(facingA, 'deg').text,
    'Angle facing B': print.quantity(90 - facingA, 'deg').text,
  };
}

const longSide = defineMode({
  id: 'long',
  label: 'Find long side',
  finds: 'Long side',
  diagram,
  fields: { a: lengthField('Side A'), b: lengthField('Side B') },
  examples: [
    { label: '3-4-5 corner', inputs: { a: 4, b: 3 } },
    { label: 'Rafter', inputs: { a: [3.6, 12], b: [2.1, 7] } },
  ],
  solve({ a, b }, print, given) {
    const answer = print.length(Math.hypot(a, b));
    return {
      answer,
      working: `√((${given.a})² + (${given.b})²) = ${answer.text}`,
      stats: anglesOf(a, b, print),
    };
  },
});

const shortSide = defineMode({
  id: 'short',
  label: 'Find short side',
  finds: 'Side B',
  diagram,
  fields: { a: lengthField('Side A'), long: lengthField('Long side') },
  examples: [{ label: 'Ladder’s reach', inputs: { a: [1.25, 4], long: [5, 16] } }],
  solve({ a, long }, print, given) {
    const excess = cleanSum(long, -a);
    if (excess <= 0) return problem('The long side faces the right angle, so it must be longer than side A');
    const b = Math.sqrt(excess * (long + a));
    const answer = print.length(b);
    return {
      answer,
      working: `√((${given.long})² − (${given.a})²) = ${answer.text}`,
      stats: anglesOf(a, b, print),
    };
  },
});

export const pythagoras: Calculator = { id: 'pythagoras', unit: LONG, modes: [longSide, shortSide] };
