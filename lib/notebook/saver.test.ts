import { createImageStore } from '@/dev/phone/images';
import { createMemoryStore } from '@/dev/phone/storage';
import { openNotebook } from '@/lib/records/notebook';
import { createWriteQueue } from '@/lib/records/queue';

import { createSaver } from './saver';

let storage, notebook, save;
const headlines = () => notebook.getState().entries.map(({ headline }) => headline);

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStore();
  const device = { storage, images: createImageStore(), newId: () => crypto.randomUUID() };
  notebook = openNotebook(device, createWriteQueue(jest.fn()));
  const saver = createSaver(notebook);
  save = (headline) => saver({ headline }, { toolId: 'materials', jobId: null });
});
afterEach(() => jest.useRealTimers());

test('a double tap saves once, but another reading or a later tap saves again', async () => {
  await Promise.all([save('3 tins'), save('3 tins'), save('9 boxes')]);
  expect(headlines()).toEqual(['9 boxes', '3 tins']);
  jest.advanceTimersByTime(1000);
  await save('9 boxes');
  expect(headlines()).toEqual(['9 boxes', '9 boxes', '3 tins']);
});

test('trying again after a failed save stores one entry', async () => {
  const kinds = [];
  for (const isFull of [true, true, false]) {
    storage.setFull(isFull);
    kinds.push((await save('3 tins')).kind);
    jest.advanceTimersByTime(60_000);
  }
  expect(kinds).toEqual(['unstored', 'unstored', 'stored']);
  expect(JSON.parse(await storage.getItem('notebook')).data).toHaveLength(1);
});
