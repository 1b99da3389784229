import { createStore } from 'zustand/vanilla';

import type { Watchable } from './watchable';

const SHOWN_MS = 3000;
const SHOWN_LONGER_MS = 6000;

export type Toast = { message: string; isFailure: boolean; action?: { label: string; run: () => void } };

export type Toaster = Watchable<Toast | null> & {
  say: (message: string, action?: Toast['action']) => void;
  warn: (message: string) => void;
  dismiss: () => void;
};

/** `announce` speaks each message once, however many pages go on to show it. */
export function createToaster(announce: (message: string) => void): Toaster {
  const { setState, ...watchable } = createStore<Toast | null>(() => null);
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function show(toast: Toast | null): void {
    clearTimeout(timeout);
    setState(toast, true);
    if (!toast) return;
    announce(toast.message);
    timeout = setTimeout(() => show(null), toast.action || toast.isFailure ? SHOWN_LONGER_MS : SHOWN_MS);
  }

  return {
    ...watchable,
    say: (message, action) => show({ message, action, isFailure: false }),
    warn: (message) => show({ message, isFailure: true }),
    dismiss: () => show(null),
  };
}
