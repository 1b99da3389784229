import type { ReactNode } from 'react';

import { Handle } from '@/components/drag/Handle';
import { useMovable } from '@/components/drag/useMovable';

const unmoved = (): object => ({});

/** For a rehearsal, in which a real instrument would wait for its size and never load what moves it. */
export function SampleHandle(): ReactNode {
  return <Handle by={useMovable({})} poseOf={unmoved} dragged={unmoved} />;
}
