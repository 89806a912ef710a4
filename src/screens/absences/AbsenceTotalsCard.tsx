import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../components';
import { spacing } from '../../config/tokens';
import type { AbsenceTotals } from '../../domain/absences';
import { getCellText } from '../../domain/reports/document';
import { createStyles } from '../../hooks/useTheme';
import { buildAbsenceTotalsTable } from './totalsTable';

/** The relative widths of the label, excused, unexcused and total columns. */
const COLUMN_STYLES = [{ flex: 35 }, { flex: 19 }, { flex: 26 }, { flex: 20 }];

export function AbsenceTotalsCard({ totals }: { totals: AbsenceTotals }): ReactElement {
  const { t } = useTranslation('absences');
  const styles = useStyles();
  const { title, columns, rows, footnote } = buildAbsenceTotalsTable(t, totals);
  return (
    <Card>
      <View role="table" aria-label={title}>
        <View role="row" style={styles.head}>
          {columns.map(({ label, isNumeric }, index) => (
            <Text
              key={label}
              role="columnheader"
              variant="label"
              color="textSecondary"
              align={isNumeric ? 'right' : 'left'}
              style={COLUMN_STYLES[index]}
            >
              {label}
            </Text>
          ))}
        </View>
        {rows.map((cells) => (
          <View key={getCellText(cells[0])} role="row" style={styles.row}>
            {cells.map((cell, index) => (
              <Text
                key={index}
                role={index === 0 ? 'rowheader' : 'cell'}
                variant={index === cells.length - 1 ? 'captionStrong' : 'caption'}
                align={index === 0 ? 'left' : 'right'}
                style={COLUMN_STYLES[index]}
              >
                {getCellText(cell)}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <Text variant="label" color="textSecondary">
        {footnote}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  head: { flexDirection: 'row', paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
