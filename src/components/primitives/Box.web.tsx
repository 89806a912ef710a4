import type { ReactElement } from 'react';

import type { BoxProps } from './props';
import { resolveWebStyle } from './webStyle';

export function Box({ accessible, style, testID, ...props }: BoxProps): ReactElement {
  return <div {...props} {...resolveWebStyle('box', style)} data-testid={testID} />;
}
