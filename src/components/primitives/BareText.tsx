import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { BareTextProps } from './props';

/** Text without the kit's typography. */
export function BareText(props: BareTextProps): ReactElement {
  return <Text android_hyphenationFrequency="normal" {...props} />;
}
