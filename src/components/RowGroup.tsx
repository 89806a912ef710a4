import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';
import type { BoxProps } from './primitives/props';

/** A card whose children are separated by dividers. */
export function RowGroup({ children, ...props }: BoxProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padded={false} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A positioned element would get a paint layer of its own in the browser.
  divider: { position: 'static' },
});
