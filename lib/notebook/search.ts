import { toolById } from '@/constants/catalogue';
import type { NotebookEntry } from '@/lib/records/entry';
import type { Job } from '@/lib/records/jobs';
import { foldedWords, foldText } from '@/lib/fold';

// Folding is the slow part, and an entry is replaced whenever it changes.
const folded = new WeakMap<NotebookEntry, string>();

function wordsOf(entry: NotebookEntry): string {
  let words = folded.get(entry);
  if (words === undefined) {
    const { headline, note, text, toolId, details, purchases } = entry;
    const particulars = [...details.map(({ value }) => value), ...purchases.map(({ item }) => item)];
    words = foldText([headline, note, text, toolById(toolId).name, ...particulars].join(' '));
    folded.set(entry, words);
  }
  return words;
}

/** The entries that hold every word typed, in their reading, details, note, text, tool or job. */
export function searchEntries(
  entries: readonly NotebookEntry[],
  jobs: readonly Job[],
  query: string,
): readonly NotebookEntry[] {
  return foldedWords(query).reduce((found, term) => {
    const jobIds = jobs.filter(({ name }) => foldText(name).includes(term)).map(({ id }) => id);
    return found.filter((entry) => wordsOf(entry).includes(term) || jobIds.includes(entry.jobId ?? ''));
  }, entries);
}
