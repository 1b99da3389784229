import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { Device } from '@/lib/device';
import type { Watchable } from '@/lib/watchable';

import { BLANK_READING, EntrySchema, type NotebookEntry, type Reading } from './entry';
import { openParts } from './parts';
import type { WriteQueue } from './queue';
import type { Fault } from './slot';

const ENTRY_LIMIT = 20_000;
const TEXT_LIMIT = 50_000;

export const COULD_NOT_SAVE = 'Could not save';
const NOTEBOOK_FULL = 'The notebook is full at 20,000 entries. Delete some to save more.';
const TEXT_TOO_LONG = 'That is over 50,000 characters, too long for one entry. You can still copy it.';

type NotebookState = {
  /** Until it is, `entries` holds only the newest. */
  isLoaded: boolean;
  /** Newest first. */
  entries: readonly NotebookEntry[];
  /** If there are any, entries may be missing from the list. */
  faults: readonly Fault[];
};

/** An `unstored` entry is in the list, and goes to storage with the next write that succeeds. */
export type SaveOutcome =
  { kind: 'stored' | 'unstored'; entry: NotebookEntry } | { kind: 'refused'; why: string };

export type Notebook = Watchable<NotebookState> & {
  add: (reading: Reading, origin: Pick<NotebookEntry, 'toolId' | 'jobId'>) => Promise<SaveOutcome>;
  edit: (ids: readonly string[], change: Partial<Pick<NotebookEntry, 'note' | 'jobId'>>) => Promise<boolean>;
  remove: (id: string) => Promise<boolean>;
  /** Deletes every entry and picture, except those of a part that the phone would not open. */
  clear: () => Promise<boolean>;
  /** Moves damaged records aside for good. */
  tidy: () => Promise<boolean>;
};

const newestFirst = (a: NotebookEntry, b: NotebookEntry): number =>
  Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);

export function openNotebook(
  device: Pick<Device, 'storage' | 'images' | 'newId'>,
  queue: WriteQueue,
): Notebook {
  const { setState, ...watchable } = createStore<NotebookState>(() => ({
    isLoaded: false,
    entries: [],
    faults: [],
  }));
  const entries = (): readonly NotebookEntry[] => watchable.getState().entries;
  const imagesToDelete = new Set<string>();
  /** Pictures of no known entry. A stop can leave one, but it may also belong to an unreadable entry. */
  let strays: string[] = [];

  const show = (found: NotebookEntry[]): void =>
    setState({ entries: entries().concat(found.reverse()).sort(newestFirst) });
  const opening = openParts(device, show).then(async (parts) => {
    // No save can start before this ends, so no picture is on its way to a new entry.
    const owned = new Set(entries().map(({ imageUri }) => imageUri));
    strays = (await device.images.kept().catch(() => [])).filter((path) => !owned.has(path));
    // Android deletes a database that it fails to open, so an empty notebook proves nothing.
    if (parts.isWhole && entries().length > 0) await deleteImages(strays);
    setState({ isLoaded: true, faults: parts.faults });
    return parts;
  });

  // One that will not go is tried again with the next write.
  async function deleteImages(paths: string[]): Promise<void> {
    await Promise.allSettled(
      paths.map((path) => device.images.delete(path).then(() => imagesToDelete.delete(path))),
    );
  }

  // An image goes only once its entry's removal is stored.
  async function write(): Promise<void> {
    const images = [...imagesToDelete];
    await (await opening).flush();
    await deleteImages(images);
  }

  const add: Notebook['add'] = async ({ pictureUri, ...reading }, origin) => {
    const made = { id: device.newId(), createdAt: new Date().toISOString(), imageUri: null };
    const given = Object.entries(reading).filter(([, value]) => value !== undefined);
    // Nothing is written that the next launch would reject.
    const checked = v.safeParse(EntrySchema, {
      ...BLANK_READING,
      ...Object.fromEntries(given),
      ...origin,
      ...made,
    });
    const parts = await opening;
    if (!checked.success) return { kind: 'refused', why: COULD_NOT_SAVE };
    if (entries().length >= ENTRY_LIMIT) return { kind: 'refused', why: NOTEBOOK_FULL };
    if ((reading.text?.length ?? 0) > TEXT_LIMIT) return { kind: 'refused', why: TEXT_TOO_LONG };

    const entry = checked.output;
    try {
      if (pictureUri) entry.imageUri = await device.images.write(pictureUri);
    } catch {
      return { kind: 'refused', why: COULD_NOT_SAVE };
    }
    parts.put(entry);
    setState({ entries: [entry].concat(entries()) });
    return { kind: (await queue.submit(write)) ? 'stored' : 'unstored', entry };
  };

  const edit: Notebook['edit'] = async (ids, change) => {
    const parts = await opening;
    const chosen = new Set(ids);
    const edited = entries().map((entry) => (chosen.has(entry.id) ? { ...entry, ...change } : entry));
    for (const entry of edited) if (chosen.has(entry.id)) parts.put(entry);
    setState({ entries: edited });
    return queue.submit(write);
  };

  async function removeWhere(goes: (entry: NotebookEntry) => boolean): Promise<boolean> {
    const parts = await opening;
    for (const entry of entries().filter(goes)) {
      parts.drop(entry.id);
      if (entry.imageUri) imagesToDelete.add(entry.imageUri);
    }
    setState({ entries: entries().filter((entry) => !goes(entry)) });
    return queue.submit(write);
  }

  async function clear(): Promise<boolean> {
    const parts = await opening;
    const faults = parts.faults.filter((fault) => fault === 'unread');
    parts.giveUp();
    if (faults.length === 0) for (const path of strays) imagesToDelete.add(path);
    setState({ faults });
    return removeWhere(() => true);
  }

  return {
    ...watchable,
    add,
    edit,
    remove: (id) => removeWhere((entry) => entry.id === id),
    clear,
    tidy: async () => {
      (await opening).tidy();
      return queue.submit(write);
    },
  };
}
