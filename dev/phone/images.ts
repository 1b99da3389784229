import type { ImageStore, Picture } from '@/lib/device/pictures';

type Bytes = Uint8Array<ArrayBuffer>;
export type Photo = { bytes: Bytes; width: number; height: number };

/** Kept pictures, as a map of path to bytes, and the URIs through which any picture is shown. */
export type Disk = {
  read: (path: string) => Promise<Bytes | undefined>;
  write: (path: string, bytes: Bytes) => Promise<void>;
  delete: (path: string) => Promise<void>;
  list: () => Promise<string[]>;
  createUri: (bytes: Bytes) => string;
  revokeUri: (uri: string) => void;
};

export type SimulatedImageStore = ImageStore & {
  /** Leaves a temporary file, as a capture or a pick does. */
  addTemporary: (photo?: Photo) => Picture;
  setFull: (isFull: boolean) => void;
  temporary: () => string[];
};

/** For where nothing can draw: only the markers that start and end a JPEG. */
export const BLANK_PHOTO: Photo = { bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9), width: 1200, height: 1600 };

function createMemoryDisk(): Disk {
  const files = new Map<string, Bytes>();
  return {
    read: async (path) => files.get(path),
    write: async (path, bytes) => void files.set(path, bytes),
    delete: async (path) => void files.delete(path),
    list: async () => [...files.keys()],
    createUri: () => `file:///simulated/${crypto.randomUUID()}.jpg`,
    revokeUri: () => {},
  };
}

export function createImageStore(disk: Disk = createMemoryDisk()): SimulatedImageStore {
  const temporary = new Map<string, Bytes>();
  const keptUris = new Map<string, string>();
  let isFull = false;

  const discard = (uri: string): void => {
    if (temporary.delete(uri)) disk.revokeUri(uri);
  };

  return {
    async write(temporaryUri) {
      const bytes = temporary.get(temporaryUri);
      if (!bytes) throw new Error(`There is no temporary picture at ${temporaryUri}`);
      if (isFull) throw new Error('The simulated disk is full');
      const path = `pictures/${crypto.randomUUID()}.jpg`;
      await disk.write(path, bytes);
      return path;
    },
    async delete(path) {
      await disk.delete(path);
      const uri = keptUris.get(path);
      if (uri) disk.revokeUri(uri);
      keptUris.delete(path);
    },
    async locate(path) {
      const bytes = await disk.read(path);
      if (!bytes) return null;
      const uri = keptUris.get(path) ?? disk.createUri(bytes);
      keptUris.set(path, uri);
      return uri;
    },
    discard: async (uri) => discard(uri),
    sweep: async () => [...temporary.keys()].forEach(discard),
    addTemporary({ bytes, width, height } = BLANK_PHOTO) {
      const uri = disk.createUri(bytes);
      temporary.set(uri, bytes);
      return { uri, width, height };
    },
    setFull(value) {
      isFull = value;
    },
    kept: disk.list,
    temporary: () => [...temporary.keys()],
  };
}
