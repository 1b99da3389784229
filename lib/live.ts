import { createStore } from 'zustand/vanilla';

import type { Watchable } from './watchable';

/** Digits that change faster than this cannot be read. */
const REDRAW_MS = 85;

/** A fast-changing reading. `getState` gives what is on screen, which follows `publish` within a tenth of a second. */
export type Live<Value> = Watchable<Value> & { publish: (value: Value) => void };

export function createLive<Value>(first: Value): Live<Value> {
  const { setState, ...watchable } = createStore<Value>(() => first);
  let latest = first;
  let isResting = false;

  function show(): void {
    isResting = !Object.is(latest, watchable.getState());
    if (!isResting) return;
    setTimeout(show, REDRAW_MS);
    setState(() => latest, true);
  }

  return {
    ...watchable,
    publish: (value) => {
      latest = value;
      if (!isResting) show();
    },
  };
}
