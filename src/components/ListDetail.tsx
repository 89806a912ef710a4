import type { ReactElement, ReactNode } from 'react';

import { useIsWide } from '../hooks/useIsWide';
import {
  ScreenPlacementContext,
  useScreenPlacement,
  type ScreenPlacement,
} from '../hooks/useScreenContext';
import { createStyles } from '../hooks/useTheme';
import { Box } from './primitives/Box';

interface ListDetailProps {
  list: ReactNode;
  detail: ReactNode;
  /** The pane that is shown when there is room for only one. */
  primary: 'list' | 'detail';
  /** The window width from which both panes are shown. */
  minWidth?: number;
}

const WITHOUT_BACK_BUTTON: ScreenPlacement = { hasTabBar: false };

/** Two `Screen`s side by side in the wide layout. */
export function ListDetail({ list, detail, primary, minWidth }: ListDetailProps): ReactElement {
  const styles = useStyles();
  const isSplit = useIsWide(minWidth);
  const placement = useScreenPlacement();
  return (
    <ScreenPlacementContext value={isSplit ? WITHOUT_BACK_BUTTON : placement}>
      <Box style={styles.panes}>
        {(isSplit || primary === 'list') && (
          <Box style={isSplit ? styles.sidePane : styles.mainPane}>{list}</Box>
        )}
        {(isSplit || primary === 'detail') && <Box style={styles.mainPane}>{detail}</Box>}
      </Box>
    </ScreenPlacementContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  sidePane: {
    width: '28%',
    minWidth: 280,
    maxWidth: 380,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
}));
