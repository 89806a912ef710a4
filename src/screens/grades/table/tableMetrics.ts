import { PixelRatio } from 'react-native';

import { sizes } from '../../../config/tokens';

/** The table has fixed dimensions, which grow with the system's text size up to this factor. */
export const MAX_FONT_SCALE = 1.4;
export const FONT_SCALE = Math.min(Math.max(PixelRatio.getFontScale(), 1), MAX_FONT_SCALE);

const scaleSize = (size: number): number => Math.round(size * FONT_SCALE);

export const ROW_HEIGHT = scaleSize(sizes.touchTarget);
export const HEADER_HEIGHT = scaleSize(62);

export interface ColumnWidths {
  name: number;
  average: number;
  assessment: number;
}

export const NARROW_COLUMN_WIDTHS: ColumnWidths = {
  name: scaleSize(108),
  average: scaleSize(56),
  assessment: scaleSize(75),
};

export const WIDE_COLUMN_WIDTHS: ColumnWidths = {
  name: scaleSize(168),
  average: scaleSize(72),
  assessment: scaleSize(96),
};
