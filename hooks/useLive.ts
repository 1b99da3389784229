import { useState } from 'react';

import { createLive, type Live } from '@/lib/live';

/** Publishing to it re-renders nothing but the leaves that read it with `useStore`. */
export function useLive<Value>(first: Value): Live<Value> {
  const [live] = useState(() => createLive(first));
  return live;
}
