import type { ReactNode } from 'react';

import { useHasPainted } from '../hooks/useHasPainted';

/** Mounts `children` in a background render, so that they do not delay the screen's first paint. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useHasPainted() ? children : null;
}
