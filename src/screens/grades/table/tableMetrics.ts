import { PixelRatio } from 'react-native';

import { sizes, WIDE_LAYOUT_MIN_WIDTH } from '../../../config/tokens';
import { getSceneWidth } from '../../../hooks/useIsWide';

/** The table has fixed dimensions, which grow with the system's text size up to this factor. */
export const MAX_FONT_SCALE = 1.4;
export const FONT_SCALE = Math.min(Math.max(PixelRatio.getFontScale(), 1), MAX_FONT_SCALE);

const scaleSize = (size: number): number => Math.round(size * FONT_SCALE);

/** A touch target and the line below it. */
export const ROW_HEIGHT = scaleSize(sizes.touchTarget) + 1;
export const HEADER_HEIGHT = scaleSize(62);

export interface ColumnWidths {
  name: number;
  average: number;
  assessment: number;
}

const WIDE_COLUMN_WIDTHS: ColumnWidths = {
  name: scaleSize(168),
  average: scaleSize(72),
  assessment: scaleSize(96),
};

const NARROW_COLUMN_WIDTHS: ColumnWidths = {
  name: scaleSize(98),
  average: scaleSize(52),
  assessment: scaleSize(75),
};

/** Widens the assessment columns, so that a whole number of them fills the space beside the names. */
export function computeColumnWidths(windowWidth: number): ColumnWidths {
  const widths = windowWidth >= WIDE_LAYOUT_MIN_WIDTH ? WIDE_COLUMN_WIDTHS : NARROW_COLUMN_WIDTHS;
  const remainingWidth = getSceneWidth(windowWidth) - widths.name - widths.average;
  const visibleCount = Math.max(1, Math.floor(remainingWidth / widths.assessment));
  return {
    name: widths.name + (remainingWidth % visibleCount),
    average: widths.average,
    assessment: Math.floor(remainingWidth / visibleCount),
  };
}
