import { useEffect, useState } from 'react';

import { useDevice } from '@/context/device';

/** The URI of a notebook picture: undefined while it is looked for, and null if there is no such file. */
export function useKeptPicture(path: string | null): string | null | undefined {
  const { images } = useDevice();
  const [found, setFound] = useState<{ path: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (path === null) return undefined;
    let isWanted = true;
    void images
      .locate(path)
      .catch(() => null)
      .then((uri) => isWanted && setFound({ path, uri }));
    return () => {
      isWanted = false;
    };
  }, [images, path]);

  if (path === null) return null;
  return found?.path === path ? found.uri : undefined;
}
