import type { ReactNode } from 'react';

import type { ArrowKeyGroupProps } from './arrowKeyNavigation';

/** iOS and Android move the focus by arrow keys themselves. */
export function ArrowKeyGroup({ children }: ArrowKeyGroupProps): ReactNode {
  return children;
}
