import { defineMode, type Calculator, type Solution } from '@/lib/calculators/calculator';
import { countField, positiveField } from '@/lib/calculators/fields';
import type { Printer } from '@/lib/calculators/printer';
import { SHORT } from '@/lib/calculators/systems';
import { mitreSetting } from '@/lib/mitre';
import { problem } from '@/lib/numbers/unreadable';

const USUAL_SAW_LIMIT_DEG = 50;

function cutFor(corner: number, print: Printer): Solution {
  const setting = mitreSetting(corner);
  const answer = print.quantity(setting, 'deg');
  const inside = print.quantity(corner, 'deg').text;
  return {
    answer,
    caption: setting > USUAL_SAW_LIMIT_DEG ? 'on both pieces; most saws will need a jig' : 'on both pieces',
    working: `90° − ${inside} ÷ 2 = ${answer.text}, where 0° is a square cut`,
    stats: { 'Inside angle': inside, 'Cut to the edge': print.quantity(corner / 2, 'deg').text },
  };
}

const corner = defineMode({
  id: 'corner',
  label: 'One corner',
  finds: 'Set the saw to',
  diagram: {
    shape: 'M8 22L25 12L58 68H134V88H47Z',
    lines: 'M48 51A20 20 0 0 1 78 68',
    dashes: 'M58 68L47 88',
    labels: [
      ['Corner angle', 97, 38],
      ['Cut', 33, 94],
    ],
  },
  fields: { angle: positiveField('Corner angle', { unit: 'deg' }) },
  examples: [
    { label: 'Square corner', inputs: { angle: 90 } },
    { label: 'Bay window', inputs: { angle: 135 } },
  ],
  // An outside corner takes the same cut as the inside one behind it.
  solve: ({ angle }, print) =>
    angle < 360 ? cutFor(Math.min(angle, 360 - angle), print) : problem('A corner is less than 360°'),
});

const frame = defineMode({
  id: 'frame',
  label: 'Even frame',
  finds: 'Set the saw to',
  diagram: {
    shape: 'M30 48L55 5H105L130 48L105 91H55ZM45 48L62 78H98L115 48L98 18H62Z',
    lines: 'M30 48H45M55 5L62 18M105 5L98 18M130 48H115M105 91L98 78M55 91L62 78',
    labels: [
      ['Side', 80, 68],
      ['Cut', 16, 48],
    ],
  },
  fields: { sides: countField('Sides', { min: 3, max: 360 }) },
  examples: [
    { label: 'Hexagon shelf', inputs: { sides: 6 } },
    { label: 'Octagon', inputs: { sides: 8 } },
  ],
  solve: ({ sides }, print) => cutFor(180 - 360 / sides, print),
});

export const mitre: Calculator = { id: 'mitre', unit: SHORT, modes: [corner, frame] };
