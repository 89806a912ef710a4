import { useDeferredValue } from 'react';

/** False in the first render, and true in a background render that follows it. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}
