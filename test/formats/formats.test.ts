// Each fixture is what a release stored, key by key. None is ever edited or removed.
import { createImageStore } from '@/dev/phone/images';
import { createMemoryStore } from '@/dev/phone/storage';
import { openRecords } from '@/lib/records';

import format1 from './format-1.json';

test('format 1 opens whole', async () => {
  const stored = Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]);
  const storage = createMemoryStore(Object.fromEntries(stored));
  const records = await openRecords({ storage, images: createImageStore(), info: {} }, () => {});
  await new Promise((resolve) => records.notebook.subscribe(({ isLoaded }) => isLoaded && resolve()));

  const { notebook, 'notebook.1': continuation, ...others } = format1;
  expect(records.faults).toEqual([]);
  for (const [key, { data }] of Object.entries(others)) expect(records[key].getState()).toMatchObject(data);
  expect(records.notebook.getState()).toMatchObject({
    faults: [],
    entries: [...notebook.data, ...continuation.data]
      .reverse()
      .map((entry) => ({ pictureAngle: null, ...entry })),
  });
});
