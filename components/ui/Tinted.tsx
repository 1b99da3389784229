import type { ReactNode } from 'react';

import type { Hue } from '@/constants/colours/accents';
import type { Scheme } from '@/constants/colours/palette';
import { LookContext, lookOf, useLook } from '@/context/look';

type Props = { hue?: Hue; scheme?: Scheme; children: ReactNode };

/** Gives everything inside it another accent, or the other scheme. */
export function Tinted({ hue, scheme, children }: Props): ReactNode {
  const outer = useLook();
  return <LookContext value={lookOf(scheme ?? outer.scheme, hue ?? outer.hue)}>{children}</LookContext>;
}
