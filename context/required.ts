import { createContext, use, type Context } from 'react';

/** A context with no sensible default, and the hook that reads it. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  'use no memo';
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    'use no memo';
    const value = use(context);
    if (value === null) throw new Error(`No ${name} context is provided here`);
    return value;
  }
  return [context, useValue];
}
