import { startTransition, Suspense, use, useCallback, useEffect, useState, type ReactNode } from 'react';

import { useWhileActive } from '@/hooks/useWhileActive';

import { UnseenHandle } from './UnseenHandle';

/** The screen has been drawn by then, and no thumb has reached it. */
const LULL_MS = 100;
const NEVER = new Promise<null>(() => {});

const Suspend = (): ReactNode => use(NEVER);

function Finish({ onFinish }: { onFinish: () => void }): ReactNode {
  useEffect(onFinish, [onFinish]);
  return null;
}

/**
 * Renders its children once, at low priority, and suspends so that nothing is mounted and no effect runs.
 * That loads their code and compiles their styles, which is a third of the time that a first visit takes.
 */
export function Rehearsal({ children }: { children: ReactNode }): ReactNode {
  const [stage, setStage] = useState<'waiting' | 'due' | 'over'>('waiting');
  const wait = useCallback(() => {
    const timeout = setTimeout(() => startTransition(() => setStage('due')), LULL_MS);
    return () => clearTimeout(timeout);
  }, []);
  useWhileActive(stage === 'waiting' ? wait : null);
  if (stage === 'waiting') return null;
  return (
    <>
      {stage === 'due' && (
        <Suspense fallback={<Finish onFinish={() => setStage('over')} />}>
          {children}
          <Suspend />
        </Suspense>
      )}
      <UnseenHandle />
    </>
  );
}
