import { lightPalette } from '../../../config/palettes';
import type { TextStyle } from './PageWriter';

export const PRINT_COLORS = lightPalette.colors;

export const TEXT_STYLES = {
  title: { weight: 'bold', size: 10, color: PRINT_COLORS.primary },
  subject: { weight: 'bold', size: 19, color: PRINT_COLORS.text },
  heading: { weight: 'bold', size: 11.5, color: PRINT_COLORS.primary },
  tableHead: { weight: 'bold', size: 7.5, color: PRINT_COLORS.text },
  body: { weight: 'regular', size: 9, color: PRINT_COLORS.text },
  label: { weight: 'regular', size: 9, color: PRINT_COLORS.textSecondary },
  footnote: { weight: 'regular', size: 7.5, color: PRINT_COLORS.textSecondary },
} as const satisfies Record<string, TextStyle>;
