import { randomUUID } from 'expo-crypto';
import type { Directory, File } from 'expo-file-system';

import type { ImageStore } from '@/lib/device/pictures';
import { pocketHardware } from '@/modules/pocket-hardware';

import { load } from './libraries';
import { bestEffort } from './tasks';

const KEPT_FOLDER = 'pictures';
/** Where expo-camera, expo-image-picker and expo-image-manipulator write, inside the cache. */
const TEMPORARY_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

function keptFile(path: string): File {
  const { File, Paths } = load.files();
  return new File(Paths.document, path);
}

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

export const images: ImageStore = {
  async write(temporaryUri) {
    const { File } = load.files();
    const source = new File(temporaryUri);
    const path = `${KEPT_FOLDER}/${randomUUID()}${source.extension}`;
    const copy = keptFile(path);
    copy.parentDirectory.create({ idempotent: true });
    pocketHardware?.excludeFromBackup?.(copy.parentDirectory.uri);
    try {
      await source.copy(copy);
    } catch (error) {
      // A full disk leaves half a file.
      await bestEffort(() => deleteIfPresent(copy));
      throw error;
    }
    return path;
  },

  delete: async (path) => deleteIfPresent(keptFile(path)),

  async kept() {
    const { Directory, Paths } = load.files();
    const folder = new Directory(Paths.document, KEPT_FOLDER);
    return folder.exists ? folder.list().map(({ name }) => `${KEPT_FOLDER}/${name}`) : [];
  },

  async locate(path) {
    const file = keptFile(path);
    return file.exists ? file.uri : null;
  },

  discard: (temporaryUri) =>
    bestEffort(() => {
      const { File, Paths } = load.files();
      // A notebook picture can be handed to a tool like any other, and must outlive that.
      if (!temporaryUri.startsWith(Paths.document.uri)) deleteIfPresent(new File(temporaryUri));
    }),

  async sweep() {
    const { Directory, Paths } = load.files();
    for (const folder of TEMPORARY_FOLDERS) {
      await bestEffort(() => deleteIfPresent(new Directory(Paths.cache, folder)));
    }
  },
};
