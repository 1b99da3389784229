import type { Disk } from '../phone/images';
import { cacheFolder } from './cache';

const documents = cacheFolder('documents');

export const disk: Disk = {
  ...documents,
  async read(path) {
    const file = await documents.read(path);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  createUri: (bytes) => URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })),
  revokeUri: (uri) => URL.revokeObjectURL(uri),
};
