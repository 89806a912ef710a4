import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';

import { fonts, radii, sizes } from '../../config/tokens';
import { createStyles } from '../../hooks/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const GLYPHS = {
  bold: { text: 'B', style: { fontFamily: fonts.bold } },
  italic: { text: 'I', style: { transform: [{ skewX: '-12deg' }] } },
  underline: { text: 'U', style: { textDecorationLine: 'underline' } },
  heading: { text: 'H', style: { fontFamily: fonts.semiBold } },
  bulletList: { text: '• –', style: {} },
  orderedList: { text: '1. –', style: {} },
} satisfies Record<string, { text: string; style: TextStyle }>;

/** The names of the corresponding Tiptap marks and nodes. */
export type TextFormat = keyof typeof GLYPHS;

export const TEXT_FORMATS = Object.keys(GLYPHS) as TextFormat[];

export const TOOLBAR_HEIGHT = sizes.touchTarget + 5;

interface FormatToolbarProps {
  activeFormats: readonly TextFormat[];
  onToggle: (format: TextFormat) => void;
}

export function FormatToolbar({ activeFormats, onToggle }: FormatToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label={t('richText.toolbar')} style={styles.toolbar}>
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
            <Text
              aria-hidden
              allowFontScaling={false}
              color={isActive ? 'onPrimary' : 'textSecondary'}
              style={GLYPHS[format].style}
            >
              {GLYPHS[format].text}
            </Text>
          </Touchable>
        );
      })}
    </View>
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
