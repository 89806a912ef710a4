import type { ReactElement } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';

import { Box, Card, Text } from '../../components';
import { maxFontScales, spacing } from '../../config/tokens';
import type { AbsenceTotals } from '../../domain/absences';
import { getCellText } from '../../domain/reports/document';
import { createStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { buildAbsenceTotalsTable } from './totalsTable';

/** The relative widths of the label, excused, unexcused and total columns. */
const COLUMN_STYLES: ViewStyle[] = [{ flex: 35 }, { flex: 19 }, { flex: 26 }, { flex: 20 }];
/** Enlarged text leaves no room for four columns, so the label gets a line of its own. */
const LARGE_TEXT_COLUMN_STYLES: ViewStyle[] = [
  { width: '100%' },
  { width: '29%' },
  { width: '40%' },
  { width: '30%' },
];

export function AbsenceTotalsCard({ totals }: { totals: AbsenceTotals }): ReactElement {
  const { t } = useTranslation('absences');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnStyles = fontScale > 1 ? LARGE_TEXT_COLUMN_STYLES : COLUMN_STYLES;
  const { title, columns, rows, footnote } = buildAbsenceTotalsTable(t, totals);
  return (
    <Card>
      <Box role="table" aria-label={title}>
        <Box role="row" style={styles.head}>
          {columns.map(({ label, isNumeric }, index) => (
            <Text
              key={label}
              role="columnheader"
              variant="label"
              color="textSecondary"
              align={isNumeric ? 'right' : 'left'}
              maxFontSizeMultiplier={maxFontScales.heading}
              style={columnStyles[index]}
            >
              {label}
            </Text>
          ))}
        </Box>
        {rows.map((cells) => (
          <Box key={getCellText(cells[0])} role="row" style={styles.row}>
            {cells.map((cell, index) => (
              <Text
                key={index}
                role={index === 0 ? 'rowheader' : 'cell'}
                variant={index === cells.length - 1 ? 'captionStrong' : 'caption'}
                align={index === 0 ? 'left' : 'right'}
                style={columnStyles[index]}
              >
                {getCellText(cell)}
              </Text>
            ))}
          </Box>
        ))}
      </Box>
      <Text variant="label" color="textSecondary">
        {footnote}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  head: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
