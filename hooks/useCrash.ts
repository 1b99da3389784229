import { useState } from 'react';

/** Hands an error from a callback to the nearest boundary. Left uncaught, it would close the whole app. */
export function useCrash(): (error: unknown) => void {
  const [crash, setCrash] = useState<{ error: unknown } | null>(null);
  if (crash) throw crash.error;
  return (error) => setCrash({ error });
}
