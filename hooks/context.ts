import { createContext, use } from 'react';

/** A context, and a hook that reads it without a null check at every use. */
export function requiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);
  function useValue(): T {
    const value = use(Context);
    if (value === null) throw new Error(`${name} is not provided.`);
    return value;
  }
  return [Context, useValue] as const;
}
