// Paper's Babel plugin has no mapping for MD3LightTheme and MD3DarkTheme, so importing either would
// bundle all of Paper.
import { DefaultTheme, configureFonts } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palettes';
import { fonts } from './tokens';

export type AppTheme = typeof DefaultTheme & Palette;

function buildTheme(palette: Palette): AppTheme {
  const { colors, tones } = palette;
  return {
    ...DefaultTheme,
    ...palette,
    dark: palette === darkPalette,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      primaryContainer: tones.primary.fill,
      onPrimaryContainer: tones.primary.text,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: tones.primary.fill,
      onSecondaryContainer: tones.primary.text,
      tertiary: tones.success.solid,
      onTertiary: tones.success.onSolid,
      tertiaryContainer: tones.success.fill,
      onTertiaryContainer: tones.success.text,
      error: tones.error.solid,
      onError: tones.error.onSolid,
      errorContainer: tones.error.fill,
      onErrorContainer: tones.error.text,
      background: colors.page,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: tones.neutral.fill,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: tones.neutral.fill,
      onSurfaceDisabled: colors.placeholder,
      outline: colors.controlBorder,
      outlineVariant: colors.border,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export const lightTheme = buildTheme(lightPalette);
export const darkTheme = buildTheme(darkPalette);
