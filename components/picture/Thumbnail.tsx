import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { useLook } from '@/context/look';

import { useKeptPicture } from './useKeptPicture';

/** A notebook picture at the size of an icon chip. `children` stand in where there is none. */
export function Thumbnail({ path, children }: { path: string | null; children: ReactNode }): ReactNode {
  const { tw } = useLook();
  const uri = useKeptPicture(path);
  if (!uri) return children;
  return (
    <Image testID="thumbnail" aria-hidden source={{ uri }} style={tw('h-11 w-11 rounded-[14px] bg-field')} />
  );
}
