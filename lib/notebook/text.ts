import { toolById } from '@/constants/catalogue';
import { formatMoment } from '@/lib/dates';
import { textBeyondHeadline, type NotebookEntry } from '@/lib/records/entry';
import { jobById, type Job } from '@/lib/records/jobs';

import { shoppingList } from './shopping';

// Every line starts with words or a mark of ours, so that none is a formula if pasted into a spreadsheet.
const labelled = (label: string, text: string): string =>
  `${label}: ${text.replace(/\t/g, ' ').replace(/\r\n?|\n/g, '\n> ')}`;

function paragraphOf(entry: NotebookEntry, job: Job | undefined, uses24HourClock: boolean): string {
  const text = textBeyondHeadline(entry);
  return [
    labelled(toolById(entry.toolId).name, entry.headline),
    formatMoment(new Date(entry.createdAt), uses24HourClock),
    job && labelled('Job', job.name),
    entry.note && labelled('Note', entry.note),
    ...shoppingList([entry]).map(({ label, value }) => labelled('To buy', `${label}, ${value}`)),
    ...entry.details.map(({ label, value }) => labelled(label, value)),
    text && labelled('Text', text),
  ]
    .filter(Boolean)
    .join('\n');
}

export const entriesAsText = (
  entries: readonly NotebookEntry[],
  jobs: readonly Job[],
  uses24HourClock: boolean,
): string =>
  entries.map((entry) => paragraphOf(entry, jobById(jobs, entry.jobId), uses24HourClock)).join('\n\n');

export function jobAsText(job: Job, entries: readonly NotebookEntry[], uses24HourClock: boolean): string {
  const toBuy = shoppingList(entries).map(({ label, value }) => labelled(`• ${label}`, value));
  return [
    labelled('Job', job.name),
    toBuy.length > 0 && ['Shopping list', ...toBuy].join('\n'),
    entriesAsText(entries, [], uses24HourClock),
  ]
    .filter(Boolean)
    .join('\n\n');
}
