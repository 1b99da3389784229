import { createStore } from 'zustand/vanilla';

import type { Stop } from './device/stream';
import type { Watchable } from './watchable';

const SHOWN_MS = 3000;
const SHOWN_LONGER_MS = 6000;

export type Toast = { message: string; isFailure: boolean; action?: { label: string; run: () => void } };

export type Toaster = Watchable<{ toast: Toast | null; hosts: string[] }> & {
  say: (message: string, action?: Toast['action']) => void;
  warn: (message: string) => void;
  dismiss: () => void;
  /** Every page and sheet can show toasts. The newest is on top of the others, so it alone does. */
  addHost: (id: string) => Stop;
};

export function createToaster(): Toaster {
  const { setState, ...watchable } = createStore<ReturnType<Toaster['getState']>>(() => ({
    toast: null,
    hosts: [],
  }));
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function show(toast: Toast | null): void {
    clearTimeout(timeout);
    setState({ toast });
    if (toast)
      timeout = setTimeout(() => show(null), toast.action || toast.isFailure ? SHOWN_LONGER_MS : SHOWN_MS);
  }

  return {
    ...watchable,
    say: (message, action) => show({ message, action, isFailure: false }),
    warn: (message) => show({ message, isFailure: true }),
    dismiss: () => show(null),
    addHost: (id) => {
      setState(({ hosts }) => ({ hosts: [...hosts, id] }));
      return () => setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
    },
  };
}
