import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Box, Card, Text } from '../../../components';
import { ReportGradeControl } from '../../../components/grades/ReportGradeControl';
import { spacing } from '../../../config/tokens';
import { FIGURES_SCOPE, type StudentFigures } from '../../../domain/evaluation';
import { formatStudentName } from '../../../domain/students';
import { createStyles } from '../../../hooks/useTheme';
import { listStudentColumns, type StudentColumn } from '../documents/figures';
import { useReportFormat } from '../useReportFormat';
import { AverageButton } from './AverageButton';
import type { ConferenceLayoutProps } from './layoutProps';

export function ConferenceTable({
  evaluation,
  header,
  showAverage,
}: ConferenceLayoutProps): ReactElement {
  const format = useReportFormat();
  const styles = useStyles();
  const columns = listStudentColumns(format, evaluation, FIGURES_SCOPE);

  const renderCell = (row: StudentFigures, column: StudentColumn): ReactElement => {
    const { student } = row;
    if (column.term) {
      return <ReportGradeControl classId={student.classId} student={student} term={column.term} />;
    }
    const average = column.getAverage?.(row);
    if (!average) return <Text variant="caption">{column.getCell(row).text}</Text>;
    return (
      <AverageButton
        format={format}
        name={formatStudentName(student)}
        label={column.label}
        average={average}
        isOverall={average === row.average}
        showAverage={showAverage}
      />
    );
  };

  return (
    <>
      {header}
      <Card
        role="table"
        aria-label={format.t('conference.title')}
        padded={false}
        style={styles.table}
      >
        <Box role="row" style={[styles.row, styles.head]}>
          <Text role="columnheader" variant="label" style={styles.name}>
            {format.t('columns.student')}
          </Text>
          {columns.map(({ label }) => (
            <Text
              key={label}
              role="columnheader"
              variant="label"
              align="center"
              style={styles.cell}
            >
              {label}
            </Text>
          ))}
        </Box>
        <ScrollView role="rowgroup">
          {evaluation.rows.map((row) => (
            <Box key={row.student.id} role="row" style={styles.row}>
              <Text role="rowheader" variant="captionStrong" align="left" style={styles.name}>
                {formatStudentName(row.student)}
              </Text>
              {columns.map((column) => (
                <Box key={column.label} role="cell" style={styles.cell}>
                  {renderCell(row, column)}
                </Box>
              ))}
            </Box>
          ))}
        </ScrollView>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  head: { paddingVertical: spacing.sm, backgroundColor: colors.tint },
  name: { flex: 2.2 },
  cell: { flex: 1, paddingHorizontal: spacing.xs, alignItems: 'center' },
}));
