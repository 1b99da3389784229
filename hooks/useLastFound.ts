import { useState } from 'react';

/** Keeps a deleted thing on its page while that page slides away. */
export function useLastFound<Value>(value: Value | undefined): Value | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}
