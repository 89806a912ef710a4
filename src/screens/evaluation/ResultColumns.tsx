import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Deferred, Stack } from '../../components';

/**
 * Puts each child in a column of its own if there is room, and stacks them otherwise.
 * They mount after the first paint, so that the figures above them appear sooner.
 */
export function ResultColumns({ children }: { children: ReactNode }): ReactElement {
  return (
    <Deferred>
      <Stack direction="row" gap="lg" align="flex-start" wrap>
        {Children.map(
          children,
          (child) =>
            child && (
              <Stack gap="lg" style={styles.column}>
                {child}
              </Stack>
            ),
        )}
      </Stack>
    </Deferred>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 360 },
});
