type CacheFolder = {
  read: (path: string) => Promise<Response | undefined>;
  write: (path: string, contents: BodyInit) => Promise<void>;
  delete: (path: string) => Promise<void>;
  list: () => Promise<string[]>;
};

/** Files in Cache Storage, which outlasts a reload and has far more room than local storage. */
export function cacheFolder(name: string): CacheFolder {
  const open = (): Promise<Cache> => caches.open(name);
  return {
    read: async (path) => (await open()).match(`/${path}`),
    write: async (path, contents) => (await open()).put(`/${path}`, new Response(contents)),
    delete: async (path) => void (await (await open()).delete(`/${path}`)),
    list: async () => (await (await open()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  };
}
