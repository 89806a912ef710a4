import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that they do not delay the screen's first paint. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
