import { useEffect } from 'react';

import { useNumbers } from '@/hooks/useNumbers';
import { readQuestion } from '@/lib/units/question';

/** Home has been drawn by then, and no thumb has reached it. */
const LULL_MS = 400;

/** Builds the unit tables ahead of the first key, in search or in any number field. */
export function useWarmUp(): void {
  const { mark } = useNumbers();
  useEffect(() => {
    const lull = setTimeout(() => readQuestion('1 m to ft', mark), LULL_MS);
    return () => clearTimeout(lull);
  }, [mark]);
}
