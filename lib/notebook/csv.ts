import { unparse } from 'papaparse';

import { toolById } from '@/constants/catalogue';
import type { Detail, NotebookEntry } from '@/lib/records/entry';
import { jobById, type Job } from '@/lib/records/jobs';

import { shoppingList } from './shopping';

// The library's own pattern misses text that runs over several lines.
const STARTS_LIKE_A_FORMULA = /^\s*[=+\-@]/;

const inOneCell = (details: readonly Detail[]): string =>
  details.map(({ label, value }) => `${label}: ${value}`).join('; ');

/** Numbers use a point on every phone. Text that a spreadsheet would run gets a leading apostrophe. */
export const entriesAsCsv = (entries: readonly NotebookEntry[], jobs: readonly Job[]): string =>
  unparse(
    entries.map((entry) => ({
      Time: entry.createdAt,
      Tool: toolById(entry.toolId).name,
      Job: jobById(jobs, entry.jobId)?.name,
      Reading: entry.headline,
      Value: entry.value,
      'Second value': entry.value2,
      Unit: entry.unit,
      Latitude: entry.lat,
      Longitude: entry.lon,
      Note: entry.note,
      Text: entry.text,
      Details: inOneCell(entry.details),
      'To buy': inOneCell(shoppingList([entry])),
    })),
    // Quoted, text stays in one cell even where a spreadsheet also splits at semicolons or tabs.
    { escapeFormulae: STARTS_LIKE_A_FORMULA, quotes: (value: unknown) => /[;\t]/.test(String(value)) },
  );
