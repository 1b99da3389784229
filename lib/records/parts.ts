import { EntrySchema, type NotebookEntry } from './entry';
import { encode, listOf } from './format';
import {
  keysAside,
  openSlot,
  slotHolding,
  unreadSlot,
  type Fault,
  type Slot,
  type SlotStorage,
} from './slot';

/** Android cannot read back a value over about 2 MB, so the notebook is stored in parts well under that. */
const PART_BYTES = 512 * 1024;
/** A continuation takes no new entry past this, which keeps a save cheap however long the notebook grows. */
const OPEN_CONTINUATION_BYTES = 128 * 1024;

const FRAME_MS = 16;
const PART_KEY = /^notebook(?:\.([1-9]\d*))?$/;
const keyOf = (number: number): string => (number === 0 ? 'notebook' : `notebook.${number}`);
const checker = listOf(EntrySchema);
const byteLength = (text: string): number => new TextEncoder().encode(text).length;
const sizeInList = (entry: NotebookEntry): number => byteLength(JSON.stringify(entry)) + ','.length;

type Part = {
  number: number;
  slot: Slot<NotebookEntry[]>;
  entries: Map<string, NotebookEntry>;
  /** Measured when the part first changes, which most never do. */
  bytes: number | null;
};

/** Which entry is stored under which key. Changes are in memory until `flush`. */
type NotebookParts = {
  faults: Fault[];
  /** Every entry in storage was found: none is unreadable or kept aside. */
  isWhole: boolean;
  /** Adds an entry, or replaces the one with its id. */
  put: (entry: NotebookEntry) => void;
  drop: (id: string) => void;
  flush: () => Promise<void>;
  /** Has the next flush move damaged records aside. */
  tidy: () => void;
  /** Has the next flush delete damaged and newer records. A part that was never read is still left alone. */
  giveUp: () => void;
};

const partOf = (number: number, slot: Slot<NotebookEntry[]>): Part => ({
  number,
  slot,
  entries: new Map(slot.value.map((entry) => [entry.id, entry])),
  bytes: null,
});

const bytesOf = (part: Part): number => part.bytes ?? byteLength(encode([...part.entries.values()]));

const partNumbers = (keys: readonly string[]): number[] =>
  keys
    .map((key) => PART_KEY.exec(key))
    .flatMap((match) => (match ? [Number(match[1] ?? 0)] : []))
    .sort((a, b) => b - a);

/** Reads the newest part first, and hands each one's entries to `onFound` in stored order. */
export async function openParts(
  device: SlotStorage,
  onFound: (entries: NotebookEntry[]) => void,
): Promise<NotebookParts> {
  const listed = await device.storage.getAllKeys().catch(() => null);
  const parts: Part[] = [];
  const homes = new Map<string, Part>();
  const changed = new Set<Part>();

  function drop(id: string): void {
    const part = homes.get(id);
    const entry = part?.entries.get(id);
    if (!part || !entry) return;
    part.bytes = bytesOf(part) - sizeInList(entry);
    part.entries.delete(id);
    homes.delete(id);
    changed.add(part);
  }

  function addPart(): Part {
    const number = (parts.at(-1)?.number ?? -1) + 1;
    const key = keyOf(number);
    // Without the list of keys, any key may hold entries.
    const part = partOf(
      number,
      listed ? slotHolding(device, key, null, checker) : unreadSlot(key, checker.empty),
    );
    parts.push(part);
    return part;
  }

  function put(entry: NotebookEntry): void {
    const bytesWithEntry = (part: Part): number => {
      const replaced = part.entries.get(entry.id);
      return bytesOf(part) + sizeInList(entry) - (replaced ? sizeInList(replaced) : 0);
    };
    const withRoom = (part: Part | undefined, limit: number): Part | undefined =>
      (part?.slot.fault === null || part?.slot.fault === 'damaged') && bytesWithEntry(part) <= limit
        ? part
        : undefined;
    const home = homes.get(entry.id);
    const last = parts.at(-1);
    const part =
      withRoom(home, PART_BYTES) ??
      withRoom(last, last?.number === 0 ? PART_BYTES : OPEN_CONTINUATION_BYTES) ??
      addPart();
    if (part !== home) drop(entry.id);
    part.bytes = bytesWithEntry(part);
    part.entries.set(entry.id, entry);
    homes.set(entry.id, part);
    changed.add(part);
  }

  // An entry only ever moves to a later part, so writing later parts first loses nothing at any stop.
  async function flush(): Promise<void> {
    while (changed.size > 0) {
      const part = [...changed].reduce((a, b) => (a.number > b.number ? a : b));
      changed.delete(part);
      try {
        await part.slot.write(part.entries.size > 0 ? [...part.entries.values()] : null);
      } catch (error) {
        changed.add(part);
        throw error;
      }
    }
  }

  function tidy(): void {
    for (const part of parts) if (part.slot.fault === 'damaged') changed.add(part);
  }

  function giveUp(): void {
    for (const part of parts.filter(({ slot }) => slot.fault === 'damaged' || slot.fault === 'newer')) {
      part.slot.giveUp();
      changed.add(part);
    }
  }

  for (const number of partNumbers(listed ?? [])) {
    // The screen gets a frame between parts, so a long notebook never freezes the launch.
    if (parts.length > 0) await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
    const part = partOf(number, await openSlot(device, keyOf(number), checker));
    for (const id of [...part.entries.keys()]) {
      if (homes.has(id)) {
        // A stop in the middle of a move left this older copy behind.
        part.entries.delete(id);
        changed.add(part);
      } else homes.set(id, part);
    }
    parts.unshift(part);
    onFound([...part.entries.values()]);
  }

  const faults: Fault[] = listed ? parts.flatMap((part) => part.slot.fault ?? []) : ['unread'];
  const isWhole = faults.length === 0 && keysAside(listed ?? [], keyOf(0)).length === 0;
  return { faults, isWhole, put, drop, flush, tidy, giveUp };
}
