import { defineMode, type Calculator, type Diagram, type Solution } from '@/lib/calculators/calculator';
import { countField, lengthField, OPTIONAL } from '@/lib/calculators/fields';
import type { Printer } from '@/lib/calculators/printer';
import { SHORT } from '@/lib/calculators/systems';
import { wholeUp } from '@/lib/calculators/whole';
import { cleanSum } from '@/lib/numbers/precision';
import { problem, type Problem } from '@/lib/numbers/unreadable';
import { countOf } from '@/lib/words';

const MOST_ITEMS = 200;
const SIZES = { span: lengthField('Span'), item: lengthField('Item width', OPTIONAL) };

const BETWEEN_POSTS: Diagram = {
  shape: 'M31 24h11V76H31ZM65 24h11V76H65ZM99 24h11V76H99Z',
  lines: 'M8 18V90M133 18V90M8 24H133M8 76H133',
  dashes: 'M8 86H133',
  labels: [
    ['Item', 36, 13],
    ['Gap', 88, 50, -90],
    ['Span', 70, 96],
  ],
};

type Row = { span: number; item: number; count: number; gaps: number };

function spread(
  { span, item, count, gaps }: Row,
  print: Printer,
  given: Record<keyof typeof SIZES, string>,
): Solution | Problem {
  const free = cleanSum(span, -count * item);
  if (free < 0)
    return problem(
      `${countOf(count, 'item')} would take up ${print.length(count * item).text}, which is more than the span`,
    );
  const gap = free / gaps;
  const first = gaps > count ? gap : 0;
  const answer = print.length(gap);
  const shared = item > 0 ? `(${given.span} − ${count} × ${given.item})` : given.span;
  return {
    answer,
    caption: `with ${countOf(count, 'item')}`,
    working: `${shared} ÷ ${countOf(gaps, 'gap')} = ${answer.text}`,
    stats: { 'Centre to centre': print.length(gap + item).text },
    // Each is measured from the start, so that rounding never builds up along the row.
    marks: Array.from({ length: count }, (_, index) => print.length(first + index * (gap + item)).text),
  };
}

const between = defineMode({
  id: 'between',
  label: 'Between',
  finds: 'Each gap',
  diagram: BETWEEN_POSTS,
  fields: { ...SIZES, count: countField('Items', { max: MOST_ITEMS }) },
  examples: [
    { label: 'Three pictures', inputs: { span: [2400, 96], item: [400, 16], count: 3 } },
    { label: 'Coat hooks', inputs: { span: [900, 36], item: '', count: 5 } },
  ],
  solve: (row, print, given) => spread({ ...row, gaps: row.count + 1 }, print, given),
});

const endToEnd = defineMode({
  id: 'ends',
  label: 'End to end',
  finds: 'Each gap',
  diagram: {
    shape: 'M8 24h14V76H8ZM45 24h14V76H45ZM82 24h14V76H82ZM119 24h14V76H119Z',
    lines: 'M8 82v8M133 82v8',
    dashes: 'M8 86H133',
    labels: [
      ['Item', 52, 13],
      ['Gap', 107, 50, -90],
      ['Span', 70, 96],
    ],
  },
  fields: { ...SIZES, count: countField('Items', { min: 2, max: MOST_ITEMS }) },
  examples: [{ label: 'Gate slats', inputs: { span: [900, 36], item: [70, '2 1/2'], count: 8 } }],
  solve: (row, print, given) => spread({ ...row, gaps: row.count - 1 }, print, given),
});

const byGap = defineMode({
  id: 'gap',
  label: 'Gap limit',
  finds: 'Each gap',
  diagram: BETWEEN_POSTS,
  fields: { ...SIZES, limit: lengthField('Largest gap') },
  examples: [{ label: 'Balusters', inputs: { span: [1800, 72], item: [41, '1 1/2'], limit: [99, '3 7/8'] } }],
  solve({ span, item, limit }, print, given) {
    const count = wholeUp(cleanSum(span, -limit) / (limit + item));
    if (count < 1) return problem('The span is no wider than the largest gap, so it needs no items');
    if (count > MOST_ITEMS)
      return problem(`That needs over ${MOST_ITEMS} items: split the span into shorter ones`);
    return spread({ span, item, count, gaps: count + 1 }, print, given);
  },
});

export const spacing: Calculator = { id: 'spacing', unit: SHORT, modes: [between, endToEnd, byGap] };
