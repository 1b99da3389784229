import fc from 'fast-check';

import { createImageStore } from '@/dev/phone/images';
import { createMemoryStore } from '@/dev/phone/storage';
import { fillNotebook } from '@/dev/samples';

import { openNotebook } from './notebook';
import { createWriteQueue } from './queue';

const ORIGIN = { toolId: 'text-reader', jobId: null };
const PART_BYTES = 512 * 1024;
/** Four entries with this text leave a part under 1 KB of room, so that a long note moves one out. */
const QUARTER_PART = '€'.repeat(43_540);
const LONG_NOTE = '€'.repeat(499);

beforeAll(() => jest.spyOn(global, 'setTimeout').mockImplementation(setImmediate));

async function open(storage, images = createImageStore()) {
  const notebook = openNotebook(
    { storage, images, newId: () => crypto.randomUUID() },
    createWriteQueue(() => {}),
  );
  await new Promise((resolve) => notebook.subscribe(({ isLoaded }) => isLoaded && resolve()));
  return notebook;
}

async function storeOf(count) {
  const storage = createMemoryStore();
  await fillNotebook(storage, count);
  return storage;
}

/** Runs the steps on a phone where one write fails or the app stops, and checks what the next launch finds. */
async function runAndRestart(steps, { failAt = Infinity, stopAt = Infinity }) {
  const [storage, images] = [createMemoryStore(), createImageStore()];
  let writes = 0;
  const fails = (write) => write === failAt || write >= stopAt;
  const faulty = (target, ...names) => ({
    ...target,
    ...Object.fromEntries(
      names.map((name) => [
        name,
        (...args) => (fails(writes++) ? Promise.reject(new Error()) : target[name](...args)),
      ]),
    ),
  });
  const notebook = await open(faulty(storage, 'setItem', 'removeItem'), faulty(images, 'write', 'delete'));

  // For each entry, the notes that it may have. Null means that it may be absent.
  const allowed = new Map();
  const record = (id, note, isConfirmed) =>
    allowed.set(id, isConfirmed ? [note] : [...(allowed.get(id) ?? [null]), note]);
  for (const [index, { kind, pick }] of steps.entries()) {
    if (writes > stopAt) break;
    const ids = notebook.getState().entries.map(({ id }) => id);
    const id = ids[pick % ids.length];
    if (kind === 'save') {
      const pictureUri = pick % 2 ? images.addTemporary().uri : undefined;
      const outcome = await notebook.add({ headline: 'Scan', text: QUARTER_PART, pictureUri }, ORIGIN);
      if (outcome.entry) record(outcome.entry.id, '', outcome.kind === 'stored');
    } else if (kind === 'clear') {
      const isConfirmed = await notebook.clear();
      ids.forEach((each) => record(each, null, isConfirmed));
    } else if (id && kind === 'edit') {
      const note = `${LONG_NOTE}${index % 10}`;
      record(id, note, await notebook.edit([id], { note }));
    } else if (id) record(id, null, await notebook.remove(id));
  }

  const { entries, faults } = (await open(storage, images)).getState();
  const notes = new Map(entries.map(({ id, note }) => [id, note]));
  expect([faults, notes.size]).toEqual([[], entries.length]);
  for (const [id, possible] of allowed) expect(possible).toContain(notes.get(id) ?? null);
  expect(await images.kept()).toEqual(
    expect.arrayContaining(entries.flatMap(({ imageUri }) => imageUri ?? [])),
  );
  return writes;
}

test('a failed write, or a stop, at any step loses and doubles nothing', async () => {
  const step = fc.record({
    kind: fc.constantFrom('save', 'edit', 'edit', 'remove', 'clear'),
    pick: fc.nat(11),
  });
  const fullPart = [0, 1, 2, 3].map((pick) => ({ kind: 'save', pick }));
  const everyKind = ['edit', 'save', 'remove', 'edit', 'clear'].map((kind, pick) => ({ kind, pick }));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 5 }), async (rest) => {
      const steps = [...fullPart, ...rest];
      const writes = await runAndRestart(steps, {});
      for (let at = 0; at < writes; at++) {
        await runAndRestart(steps, { failAt: at });
        await runAndRestart(steps, { stopAt: at });
      }
    }),
    { numRuns: 8, examples: [[everyKind]] },
  );
});

test('a note that outgrows its part moves to the next, and no part passes 512 KB', async () => {
  const storage = createMemoryStore();
  const notebook = await open(storage);
  for (const headline of 'abcd') await notebook.add({ headline, text: QUARTER_PART }, ORIGIN);
  expect(await storage.getAllKeys()).toEqual(['notebook']);
  await notebook.edit([notebook.getState().entries[0].id], { note: LONG_NOTE });
  expect(await storage.getAllKeys()).toEqual(['notebook', 'notebook.1']);
  expect(Buffer.byteLength(await storage.getItem('notebook'))).toBeLessThanOrEqual(PART_BYTES);
});

test('the newest entries show first, and a save rewrites only the last part', async () => {
  const storage = await storeOf(5000);
  const keys = (await storage.getAllKeys()).sort(new Intl.Collator('en', { numeric: true }).compare);
  const [read, written] = [jest.spyOn(storage, 'getItem'), jest.spyOn(storage, 'setItem')];
  const notebook = await open(storage);
  expect(read.mock.calls.flat()).toEqual([...keys].reverse());
  const times = notebook.getState().entries.map(({ createdAt }) => createdAt);
  expect(times).toEqual([...times].sort().reverse());

  await notebook.add({ headline: 'One more' }, ORIGIN);
  expect([keys.length > 2, written.mock.calls.map(([key]) => key)]).toEqual([true, [keys.at(-1)]]);
});

test('past either limit a save is refused with the reason, and nothing is lost', async () => {
  const notebook = await open(await storeOf(19_999));
  const save = (length) => notebook.add({ headline: 'Scan', text: 'a'.repeat(length) }, ORIGIN);
  expect(await save(50_001)).toEqual({ kind: 'refused', why: expect.stringContaining('50,000') });
  expect(await save(50_000)).toMatchObject({ kind: 'stored' });
  expect(await save(1)).toEqual({ kind: 'refused', why: expect.stringContaining('20,000') });
  expect(notebook.getState().entries).toHaveLength(20_000);
});

test.each(['getItem', 'getAllKeys'])('a failed %s is not taken for an empty notebook', async (method) => {
  const storage = await storeOf(3);
  const before = await storage.getItem('notebook');
  const notebook = await open({ ...storage, [method]: () => Promise.reject(new Error('Unreadable')) });
  expect(notebook.getState().faults).toEqual(['unread']);
  await notebook.add({ headline: 'New' }, ORIGIN);
  await notebook.clear();
  expect(await storage.getItem('notebook')).toBe(before);
});
