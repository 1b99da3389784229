import { createImageStore } from '@/dev/phone/images';
import { createMemoryStore } from '@/dev/phone/storage';

import { UNCALIBRATED } from './calibration';
import { toggleStar } from './favourites';
import { openRecords } from './index';

const stored = (data, format = 1) => JSON.stringify({ format, data });
const star = (records, id) => records.favourites.update((all) => toggleStar(all, id));
const starred = (records) => records.favourites.getState().map(({ toolId }) => toolId);

function launch(storage, { onFailure = () => {}, usesUsUnits = false } = {}) {
  return openRecords(
    { storage, images: createImageStore(), newId: () => crypto.randomUUID(), info: { usesUsUnits } },
    onFailure,
  );
}

async function keptAside(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('aside.'));
  return Promise.all(keys.map(storage.getItem));
}

it('starts imperial only where the phone uses US units', async () => {
  const systemOf = async (usesUsUnits) =>
    (await launch(createMemoryStore(), { usesUsUnits })).settings.getState().unitSystem;
  expect([await systemOf(true), await systemOf(false)]).toEqual(['imperial', 'metric']);
});

it('keeps a value whose write failed, says so, and stores it with a later write of any kind', async () => {
  const storage = createMemoryStore();
  const onFailure = jest.fn();
  const records = await launch(storage, { onFailure });
  storage.setFull(true);
  expect(await star(records, 'compass')).toBe(false);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(starred(records)).toEqual(['compass']);

  storage.setFull(false);
  await records.settings.update((settings) => ({ ...settings, theme: 'dark' }));
  expect(starred(await launch(storage))).toEqual(['compass']);
});

it('loses only the bad record of a list, and keeps that aside', async () => {
  const good = { ...UNCALIBRATED, toolId: 'ruler', scale: 1.1, updatedAt: '2027-01-01T00:00:00.000Z' };
  const bad = { ...good, toolId: 'surface-level', offsetX: null };
  const storage = createMemoryStore({ calibrations: stored([bad, good]) });
  const records = await launch(storage);
  expect(records.calibrations.getState()).toEqual([good]);
  expect(records.faults).toEqual([{ key: 'calibrations', fault: 'damaged' }]);

  await records.tidy();
  expect(await keptAside(storage)).toEqual([stored([bad])]);
  expect((await launch(storage)).faults).toEqual([]);
});

it('loses only the bad field of the settings', async () => {
  const records = await launch(createMemoryStore({ settings: stored({ theme: 'dark', strobeHz: 400 }) }));
  expect(records.settings.getState()).toMatchObject({ theme: 'dark', strobeHz: 2 });
});

it.each([
  ['damaged', '[{"toolId":"ru'],
  ['damaged', stored('not a list')],
  ['newer', stored([{ toolId: 'ruler', order: 0 }], 2)],
])('keeps %s data aside, whole, before writing its key', async (fault, text) => {
  const storage = createMemoryStore({ favourites: text });
  const records = await launch(storage);
  expect(records.faults).toEqual([{ key: 'favourites', fault }]);

  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('No room for the copy'));
  await star(records, 'compass');
  expect(await storage.getItem('favourites')).toBe(text);

  await star(records, 'map');
  expect(await keptAside(storage)).toEqual([text]);
  expect(starred(await launch(storage))).toEqual(['compass', 'map']);
});

it('never writes a key that it could not read', async () => {
  const text = stored([{ toolId: 'ruler', order: 0 }]);
  const storage = createMemoryStore({ favourites: text });
  const getItem = (key) =>
    key === 'favourites' ? Promise.reject(new Error('Row too big')) : storage.getItem(key);
  const records = await launch({ ...storage, getItem });
  expect(records.faults).toEqual([{ key: 'favourites', fault: 'unread' }]);
  expect(await star(records, 'compass')).toBe(false);
  expect(await storage.getItem('favourites')).toBe(text);
});
