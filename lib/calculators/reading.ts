import { detailsFrom, type Reading } from '@/lib/records/entry';

import type { Calculator, Mode } from './calculator';
import { listingOf } from './directory';
import type { Work } from './work';

/** What the notebook keeps of a calculation, or why there is nothing to keep. */
export function readingOf({ id }: Calculator, { finds }: Mode, { inputs, outcome }: Work): Reading | string {
  if (outcome.kind) return outcome.message;
  const { answer, caption, working, stats, marks, purchase } = outcome;
  const { name } = listingOf(id);
  return {
    headline: purchase ? `${name}: ${answer.text} ${caption}` : answer.text,
    value: answer.value,
    unit: answer.unit,
    details: detailsFrom({
      Calculator: purchase ? name : `${name}: ${finds.toLowerCase()}`,
      ...Object.fromEntries(inputs.map(({ label, given }) => [label, given])),
      Working: working,
      Result: !purchase && caption && `${answer.text} ${caption}`,
      ...stats,
      Marks: marks?.join('; '),
    }),
    purchases: purchase ? [purchase] : [],
  };
}
