import type { Disk } from '../phone/images';

const open = (): Promise<Cache> => caches.open('documents');

/** Keeps pictures in Cache Storage, which outlasts a reload and has room for them. */
export const disk: Disk = {
  async read(path) {
    const file = await (await open()).match(`/${path}`);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  write: async (path, bytes) => (await open()).put(`/${path}`, new Response(bytes)),
  delete: async (path) => void (await (await open()).delete(`/${path}`)),
  list: async () => (await (await open()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  createUri: (bytes) => URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })),
  revokeUri: (uri) => URL.revokeObjectURL(uri),
};
