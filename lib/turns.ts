import { createStore } from 'zustand/vanilla';

import type { Stop } from './device/stream';
import type { Watchable } from './watchable';

/** Its state is the id whose turn it is. */
type Turns = Watchable<string | undefined> & { claim: (id: string) => Stop };

/** For something that only one screen may have. The newest claim has it, and hands it back when it stops. */
export function createTurns(): Turns {
  const { setState, ...watchable } = createStore<string | undefined>(() => undefined);
  const claims = new Set<string>();
  return {
    ...watchable,
    claim(id) {
      claims.add(id);
      setState(id);
      return () => {
        claims.delete(id);
        setState([...claims].at(-1));
      };
    },
  };
}
