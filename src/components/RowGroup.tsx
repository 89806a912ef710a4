import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';
import { layerStyles } from './layerStyles';

/** A card whose children are separated by dividers. */
export function RowGroup({ children, ...props }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padded={false} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={layerStyles.unlayered} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
