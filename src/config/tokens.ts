export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { small: 8, control: 12, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  denseRow: 48,
  input: 52,
  tabBar: 54,
  header: 56,
  row: 62,
  sideRail: 112,
} as const;

/** Maximum widths of a screen's content. */
export const contentWidths = { narrow: 480, readable: 800, full: '100%' } as const;

export const WIDE_LAYOUT_MIN_WIDTH = 768;
/** The window width from which a screen has room for several columns. */
export const MULTI_COLUMN_MIN_WIDTH = 1100;

/** Limits of the system's text size factor. Headings and text in a fixed frame grow less. */
export const maxFontScales = { body: 2, heading: 1.6, fixedFrame: 1.3 } as const;

/** Each weight is a font family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semiBold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

export type Spacing = keyof typeof spacing;
export type TextVariant = keyof typeof typography;
export type ContentWidth = keyof typeof contentWidths;
