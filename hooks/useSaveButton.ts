import { useImperativeHandle, type RefObject } from 'react';

import { createRequiredContext } from '@/context/required';
import type { Reading } from '@/lib/records/entry';

/** Gives the reading that is on screen, or else null or a sentence that says why there is none. */
export type ReadingSource = () => Reading | string | null;

const [ReadingSourceContext, useReadingSource] =
  createRequiredContext<RefObject<ReadingSource | null>>('tool');

export { ReadingSourceContext };

/** Tells the header's Save button what to save. One mounted component of a tool calls it at a time. */
export function useSaveButton(source: ReadingSource): void {
  useImperativeHandle(useReadingSource(), () => source, [source]);
}
