import { useEffect } from 'react';

import { useDevice } from '@/context/device';
import { readQuestion } from '@/lib/units/question';

/** Home has been drawn by then, and no thumb has reached it. */
const LULL_MS = 400;

/** Builds the unit tables ahead of the first key, in search or in any number field. */
export function useWarmUp(): void {
  const { info } = useDevice();
  useEffect(() => {
    const lull = setTimeout(() => readQuestion('1 m to ft', info.decimalMark), LULL_MS);
    return () => clearTimeout(lull);
  }, [info]);
}
