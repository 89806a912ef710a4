import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment, Stack, Text } from '../../../components';
import { CardList } from '../../../components/CardList';
import { ReportGradeControl } from '../../../components/grades/ReportGradeControl';
import { spacing } from '../../../config/tokens';
import {
  countMissedDays,
  countMissedLessons,
  countUnexcused,
  type AbsenceTotals,
} from '../../../domain/absences';
import type { StudentFigures } from '../../../domain/evaluation';
import { listTypeAverages } from '../../../domain/grading/averages';
import { formatStudentName } from '../../../domain/students';
import { formatMissedTime, formatUnexcusedTime } from '../../../i18n/absenceFormat';
import { joinDetails } from '../../../i18n/format';
import type { ReportFormat } from '../documents/reportFormat';
import { useReportFormat } from '../useReportFormat';
import { AverageButton } from './AverageButton';
import type { ConferenceLayoutProps } from './layoutProps';

function formatTypeAverages(format: ReportFormat, { entries }: StudentFigures): string {
  const parts = listTypeAverages(entries)
    .filter(({ average }) => average.value !== null)
    .map(
      ({ type, average }) =>
        `${format.tGrades(`types.${type}`)}\u00A0${format.formatAverage(average.value)}`,
    );
  return parts.join(' · ') || format.t('gradeCount', { count: 0 });
}

function formatAbsences({ t, tAbsences }: ReportFormat, totals: AbsenceTotals): string {
  const lessonCount = countMissedLessons(totals);
  const dayCount = countMissedDays(totals);
  const parts = [
    lessonCount + dayCount > 0 &&
      t('attention.missed', { amount: formatMissedTime(tAbsences, lessonCount, dayCount) }),
    countUnexcused(totals) > 0 &&
      t('attention.unexcused', { amount: formatUnexcusedTime(tAbsences, totals) }),
    totals.lateCount > 0 &&
      t('conference.lateness', { count: totals.lateCount, minutes: totals.lateMinutes }),
  ];
  return joinDetails(...parts) || t('conference.noAbsences');
}

/** The conference sheet for narrow windows: each row wraps instead of scrolling sideways. */
export function ConferenceList({
  evaluation,
  header,
  showAverage,
}: ConferenceLayoutProps): ReactElement {
  const format = useReportFormat();

  const renderRow = (row: StudentFigures, index: number): ReactElement => {
    const { student } = row;
    const name = formatStudentName(student);
    return (
      <CardSegment
        isFirst={index === 0}
        isLast={index === evaluation.rows.length - 1}
        style={styles.row}
      >
        <Stack direction="row" gap="sm" justify="flex-end" wrap>
          <Text variant="bodyStrong" align="left" style={styles.name}>
            {name}
          </Text>
          <Stack direction="row" gap="sm">
            <AverageButton
              format={format}
              name={name}
              label={format.t('columns.average')}
              average={row.average}
              isOverall
              showAverage={showAverage}
            />
            {evaluation.terms.map((term) => (
              <ReportGradeControl
                key={term}
                classId={student.classId}
                student={student}
                term={term}
              />
            ))}
          </Stack>
        </Stack>
        <Text variant="caption">{formatTypeAverages(format, row)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatAbsences(format, row.absences)}
        </Text>
      </CardSegment>
    );
  };

  const columnLabels = [
    format.t('columns.average'),
    ...evaluation.terms.map((term) => format.t(`reportGrade${term}`)),
  ];
  return (
    <CardList
      data={evaluation.rows}
      keyExtractor={(row) => row.student.id}
      initialNumToRender={6}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={
        <Stack>
          {header}
          <Text variant="label" color="textSecondary" align="right">
            {columnLabels.join(' · ')}
          </Text>
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  name: { flexGrow: 1, flexBasis: 100 },
});
