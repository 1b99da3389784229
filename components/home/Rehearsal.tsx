import { startTransition, Suspense, use, useEffect, useState, type ReactNode } from 'react';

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
export function Rehearsal({ afterMs, children }: { afterMs: number; children: ReactNode }): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const wait = setTimeout(() => startTransition(() => setIsDue(true)), afterMs);
    return () => clearTimeout(wait);
  }, [afterMs]);
  return (
    isDue && (
      <Suspense fallback={<Finish onFinish={() => setIsDue(false)} />}>
        {children}
        <Suspend />
      </Suspense>
    )
  );
}
