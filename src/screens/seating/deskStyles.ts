import { radii } from '../../config/tokens';
import { DESK_HEIGHT } from '../../domain/seating/geometry';
import { createStyles } from '../../hooks/useTheme';

export const TOKEN_WIDTH = 80;

export const useDeskStyles = createStyles(({ colors }) => ({
  desk: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    outlineOffset: -3,
  },
  occupied: { backgroundColor: colors.card },
  empty: { borderStyle: 'dashed' },
  removed: { borderColor: 'transparent' },
  selected: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.tint },
  dragged: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  /** The frame of a student who is not on a desk. */
  token: { width: TOKEN_WIDTH, height: DESK_HEIGHT },
}));
