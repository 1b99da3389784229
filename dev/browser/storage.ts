import { storage as asyncStorage } from '@/device/storage';
import type { KeyValueStore } from '@/lib/device/storage';

import { cacheFolder } from './cache';

/** A browser gives AsyncStorage only 5 MB, which a phone's largest notebook would overflow. */
const MOST_ENTRIES_IN_ASYNC_STORAGE = 12_000;
const FILLED_KEY = 'notebook-filled';

const records = cacheFolder('records');

const roomyStorage: KeyValueStore = {
  getItem: async (key) => (await records.read(key))?.text() ?? null,
  setItem: records.write,
  removeItem: records.delete,
  getAllKeys: records.list,
};

export const storageFor = (notebookEntries = 0): KeyValueStore =>
  notebookEntries > MOST_ENTRIES_IN_ASYNC_STORAGE ? roomyStorage : asyncStorage;

/** Only once, so that a restart neither reads the notebook twice nor refills one that has been cleared. */
export async function fillNotebookOnce(count: number): Promise<void> {
  if (sessionStorage.getItem(FILLED_KEY)) return;
  await (await import('../samples')).fillNotebook(storageFor(count), count);
  sessionStorage.setItem(FILLED_KEY, 'true');
}
