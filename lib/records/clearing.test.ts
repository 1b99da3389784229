import { createImageStore } from '@/dev/phone/images';
import { createMemoryStore } from '@/dev/phone/storage';

import { openRecords } from './index';

const DAMAGED = '{"format":1,"data":[{"note":"Safe code 1234';
const NEWER = '{"format":2,"data":["Safe code 1234"]}';

async function launch(storage, images) {
  const records = await openRecords(
    { storage, images, newId: () => crypto.randomUUID(), info: {} },
    () => {},
  );
  await new Promise((resolve) => records.notebook.subscribe(({ isLoaded }) => isLoaded && resolve()));
  return records;
}

async function imagesWithStray() {
  const images = createImageStore();
  await images.write(images.addTemporary().uri);
  return images;
}

test('a photo left behind by a stop goes at the next launch, and the others stay', async () => {
  const [storage, images] = [createMemoryStore(), createImageStore()];
  const { notebook } = await launch(storage, { ...images, delete: () => Promise.reject(new Error()) });
  const snap = () =>
    notebook.add(
      { headline: 'Valve', pictureUri: images.addTemporary().uri },
      { toolId: 'map', jobId: null },
    );
  const [kept, removed] = [(await snap()).entry, (await snap()).entry];
  await notebook.remove(removed.id);
  expect(await images.kept()).toHaveLength(2);

  await launch(storage, images);
  expect(await images.kept()).toEqual([kept.imageUri]);
});

test.each([
  { notebook: DAMAGED, jobs: DAMAGED },
  { 'notebook.1': NEWER },
  { 'aside.notebook.2.a': DAMAGED, 'aside.jobs.b': DAMAGED },
])('unusable records keep their photos until the notebook is cleared: %j', async (contents) => {
  const storage = createMemoryStore({ ...contents, 'aside.settings.c': '{' });
  const images = await imagesWithStray();
  const records = await launch(storage, images);
  expect(await images.kept()).toHaveLength(1);

  expect(await records.clearNotebook()).toBe(true);
  expect(await images.kept()).toEqual([]);
  expect((await storage.getAllKeys()).sort()).toEqual(['aside.settings.c', 'jobs']);
  expect(JSON.parse(await storage.getItem('jobs')).data).toEqual([]);
  expect(records.notebook.getState().faults).toEqual([]);
});

test('a part that the phone would not open keeps its photos, even through clearing', async () => {
  const storage = createMemoryStore({ notebook: NEWER });
  const getItem = (key) => (key === 'notebook' ? Promise.reject(new Error()) : storage.getItem(key));
  const images = await imagesWithStray();
  await (await launch({ ...storage, getItem }, images)).clearNotebook();
  expect(await images.kept()).toHaveLength(1);
});
