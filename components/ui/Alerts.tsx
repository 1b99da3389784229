import { useEffect, useId, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { RingBanner } from '@/components/timers/RingBanner';
import { useLook } from '@/context/look';
import { useTimerWatcher } from '@/context/timers';
import { useToaster } from '@/context/toast';
import { createTurns } from '@/lib/turns';

import { Tinted } from './Tinted';
import { ToastCard, type ToastPlace } from './ToastCard';

const hosts = createTurns();

/** The toast and any ringing timer. Every page and sheet has one; the newest is on top, so it alone shows them. */
export function Alerts({ toastAt }: { toastAt: ToastPlace }): ReactNode {
  const id = useId();
  const { scheme } = useLook();
  const toast = useStore(useToaster());
  const ringingIds = useStore(useTimerWatcher(), (watch) => watch.ringingIds);
  const isRinging = ringingIds.length > 0;
  const isShown = useStore(hosts, (newest) => (toast !== null || isRinging) && newest === id);
  useEffect(() => hosts.claim(id), [id]);
  if (!isShown) return null;
  return (
    <Tinted scheme={scheme === 'light' ? 'dark' : 'light'}>
      {toast && <ToastCard toast={toast} at={toastAt} />}
      {isRinging && <RingBanner ids={ringingIds} />}
    </Tinted>
  );
}
