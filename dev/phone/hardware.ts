import { HARDWARE_NAMES, type Hardware, type Permission } from '@/constants/hardware';
import type { Stop } from '@/lib/device/stream';

import type { Fallible, Holdable, PhoneState, PhoneStore } from './state';

export const ALL_HARDWARE = Object.keys(HARDWARE_NAMES) as Hardware[];

const GUARDED_BY: Partial<Record<Fallible, Permission>> = {
  camera: 'camera',
  'front-camera': 'camera',
  microphone: 'microphone',
  location: 'location',
};

export const isFitted = (missing: Hardware[], part: Fallible): boolean =>
  !missing.some((name) => name === part || (name === 'camera' && part === 'front-camera'));

/** Why a part would not work now, or null if it would. */
export function faultOf(state: PhoneState, part: Fallible): Error | null {
  const permission = GUARDED_BY[part];
  if (!isFitted(state.missing, part)) return new Error(`The simulated phone has no ${part}`);
  if (state.faulty.includes(part)) return new Error(`The simulated ${part} failed`);
  if (permission && state.permissions[permission] !== 'granted') {
    return new Error(`The ${permission} permission has not been granted`);
  }
  return null;
}

export function assertWorking(store: PhoneStore, part: Fallible): void {
  const fault = faultOf(store.getState(), part);
  if (fault) throw fault;
}

/** Reports a part's first fault, now or later, but like real hardware never before this has returned. */
export function watchForFault(store: PhoneStore, part: Fallible, onFault: (fault: Error) => void): Stop {
  let isWatching = true;
  const check = (): void => {
    const fault = isWatching && faultOf(store.getState(), part);
    if (!fault) return;
    stop();
    onFault(fault);
  };
  const unsubscribe = store.subscribe(check);
  const stop = (): void => {
    isWatching = false;
    unsubscribe();
  };
  void Promise.resolve().then(check);
  return stop;
}

/** Counts something as in use until it is released. */
export function hold(store: PhoneStore, name: Holdable): Stop {
  let isHeld = true;
  store.setState(({ held }) => ({ held: [...held, name] }));
  return () => {
    if (!isHeld) return;
    isHeld = false;
    store.setState(({ held }) => ({ held: held.filter((_, index) => index !== held.indexOf(name)) }));
  };
}
