import type { KeyValueStore } from '@/lib/device/storage';
import { BLANK_READING, type NotebookEntry } from '@/lib/records/entry';
import { openParts } from '@/lib/records/parts';

import { SAMPLES } from './readings';

const MS_BETWEEN_ENTRIES = 4 * 60 * 60 * 1000;
/** Its multiples spread evenly and never repeat, so every run gets the same varied values. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

const newId = (): string => crypto.randomUUID();

/** Age 0 is the newest. */
function sampleEntry(age: number, now: number): NotebookEntry {
  const { toolId, notes, read } = SAMPLES[age % SAMPLES.length];
  const share = ((age + 1) * GOLDEN_RATIO) % 1;
  return {
    ...BLANK_READING,
    ...read(share),
    id: newId(),
    toolId,
    createdAt: new Date(now - (age + share / 2) * MS_BETWEEN_ENTRIES).toISOString(),
    note: notes[Math.floor(age / SAMPLES.length) % notes.length],
    imageUri: null,
    jobId: null,
  };
}

/** Leaves alone a notebook that holds anything, readable or not. */
export async function fillNotebook(storage: KeyValueStore, count: number): Promise<void> {
  let found = 0;
  const parts = await openParts({ storage, newId }, (entries) => (found += entries.length));
  if (found > 0 || parts.faults.length > 0) return;
  const now = Date.now();
  for (let age = count - 1; age >= 0; age--) parts.put(sampleEntry(age, now));
  await parts.flush();
}
