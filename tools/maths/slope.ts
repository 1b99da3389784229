import { toDegrees } from '@/lib/angles';
import { defineMode, type Calculator, type Diagram, type Solution } from '@/lib/calculators/calculator';
import { lengthField, positiveField } from '@/lib/calculators/fields';
import type { Printer } from '@/lib/calculators/printer';
import { inSystem, LONG, SHORT, toBase } from '@/lib/calculators/systems';

const RUN = lengthField('Level run', { unit: LONG });

const diagram: Diagram = {
  shape: 'M22 30V76H136Z',
  lines: 'M22 67h9v9',
  labels: [
    ['Fall', 10, 53, -90],
    ['Level run', 76, 88],
    ['Slope', 82, 41, 22],
  ],
};

const statsOf = (run: number, fall: number, print: Printer): Record<string, string> => ({
  Angle: print.quantity(toDegrees(Math.atan2(fall, run)), 'deg').text,
  [inSystem(['Per metre', 'Per foot'], print.system)]: print.length(
    toBase(fall / run, inSystem(LONG, print.system)),
    SHORT,
  ).text,
  'On slope': print.length(Math.hypot(run, fall)).text,
});

function fallOf(run: number, fall: number, sum: string, print: Printer): Solution {
  const answer = print.length(fall, SHORT);
  return { answer, working: `${sum} = ${answer.text}`, stats: statsOf(run, fall, print) };
}

const gradient = defineMode({
  id: 'gradient',
  label: 'Find slope',
  finds: 'Slope',
  diagram,
  fields: { run: RUN, fall: lengthField('Fall or rise', { unit: SHORT, sign: 'zero-or-more' }) },
  examples: [
    { label: 'Patio', inputs: { run: [3, 10], fall: [50, 2] } },
    { label: 'Ramp', inputs: { run: [1.8, 6], fall: [150, 6] } },
  ],
  solve({ run, fall }, print, given) {
    const answer = print.number((fall / run) * 100, 2, '%');
    return {
      answer,
      caption: fall === 0 ? 'or level' : `or 1 in ${print.number(run / fall, 1).text}`,
      working: `${given.fall} ÷ ${given.run} × 100 = ${answer.text}`,
      stats: statsOf(run, fall, print),
    };
  },
});

const byRatio = defineMode({
  id: 'ratio',
  label: 'Fall at 1 in…',
  finds: 'Fall',
  diagram,
  fields: { run: RUN, oneIn: positiveField('Slope of 1 in') },
  examples: [
    { label: ['Drain at 1 in 40', 'Drain at 1/4 in a foot'], inputs: { run: [6, 20], oneIn: [40, 48] } },
    { label: 'Gutter', inputs: { run: [7, 30], oneIn: [350, 480] } },
  ],
  solve: ({ run, oneIn }, print, given) => fallOf(run, run / oneIn, `${given.run} ÷ ${given.oneIn}`, print),
});

const byPercent = defineMode({
  id: 'percent',
  label: 'Fall at %',
  finds: 'Fall',
  diagram,
  fields: { run: RUN, percent: positiveField('Slope', { percent: true }) },
  examples: [{ label: 'Driveway at 2%', inputs: { run: [8, 25], percent: 2 } }],
  solve: ({ run, percent }, print, given) =>
    fallOf(run, (run * percent) / 100, `${given.run} × ${given.percent}`, print),
});

export const slope: Calculator = { id: 'slope', unit: LONG, modes: [gradient, byRatio, byPercent] };
