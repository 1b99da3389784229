import { DOUBLE_TAP_MS } from '@/lib/double-tap';
import type { Notebook, SaveOutcome } from '@/lib/records/notebook';

/** Adds to the notebook, but makes one entry of a double tap, or of trying again after "Could not save". */
export function createSaver(notebook: Notebook): Notebook['add'] {
  let last: { content: string; at: number; saving: Promise<SaveOutcome> } | null = null;
  const isListed = (id: string): boolean => notebook.getState().entries.some((entry) => entry.id === id);

  return (reading, origin) => {
    const content = JSON.stringify([reading, origin]);
    const at = performance.now();
    const twin = last?.content === content ? last : null;

    async function save(): Promise<SaveOutcome> {
      if (!twin) return notebook.add(reading, origin);
      const earlier = await twin.saving;
      if (earlier.kind === 'stored' && at - twin.at < DOUBLE_TAP_MS) return earlier;
      if (earlier.kind !== 'unstored' || !isListed(earlier.entry.id)) return notebook.add(reading, origin);
      const isStored = await notebook.edit([earlier.entry.id], {});
      return isStored ? { ...earlier, kind: 'stored' } : earlier;
    }

    last = { content, at, saving: save() };
    return last.saving;
  };
}
