import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { radii, sizes } from '../../config/tokens';
import { createStyles, useAppTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { Box } from '../primitives/Box';
import { Touchable } from '../primitives/Touchable';
import { TOOLBAR_HEIGHT } from './editorStyles';

/** Ionicons has no icons for text formats. These are stroked paths on a 24 × 24 grid. */
const ICON_PATHS = {
  bold: 'M7 12h6.5a3.5 3.5 0 0 1 0 7H7V5h5.5a3.5 3.5 0 0 1 0 7M8 5v14',
  italic: 'M10 5h8M6 19h8M14 5l-4 14',
  underline: 'M7 4v7a5 5 0 0 0 10 0V4M6 20h12',
  heading: 'M7 5v14M17 5v14M7 12h10',
  bulletList: 'M9 6h11M9 12h11M9 18h11M4 6h.5M4 12h.5M4 18h.5',
  orderedList: 'M11 6h9M11 12h9M11 18h9M4 5l2-1v6M4 15c1-2 4-.5 2.5 1.5L4 20h3.5',
};

/** The names of the corresponding Tiptap marks and nodes. */
export type TextFormat = keyof typeof ICON_PATHS;

export const TEXT_FORMATS = Object.keys(ICON_PATHS) as TextFormat[];

interface FormatToolbarProps {
  activeFormats: readonly TextFormat[];
  onToggle: (format: TextFormat) => void;
}

export function FormatToolbar({ activeFormats, onToggle }: FormatToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Box role="toolbar" aria-label={t('richText.toolbar')} style={styles.toolbar}>
      {TEXT_FORMATS.map((format) => {
        const isActive = activeFormats.includes(format);
        return (
          <Touchable
            key={format}
            role="switch"
            aria-checked={isActive}
            aria-label={t(`richText.${format}`)}
            onPress={() => onToggle(format)}
            style={[styles.button, isActive && styles.activeButton]}
          >
            <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
              <Path
                d={ICON_PATHS[format]}
                fill="none"
                stroke={isActive ? colors.onPrimary : colors.textSecondary}
                strokeWidth={1.8}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    gap: 2,
    height: TOOLBAR_HEIGHT,
    padding: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  button: {
    width: sizes.touchTarget,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  activeButton: { backgroundColor: colors.primary },
}));
