import { File, Paths } from 'expo-file-system';

let made = 0;

/** A file in the in-memory disk that expo-file-system ships for Jest. */
export function cachedPicture(folder: string) {
  const file = new File(Paths.cache, folder, `${++made}.jpg`);
  file.parentDirectory.create({ idempotent: true });
  file.write('pixels');
  return file;
}
