import type { ReactElement } from 'react';

import { Notice, PagedRows, Row, Section } from '../../components';
import type {
  AttentionReason,
  Evaluation,
  EvaluationScope,
  StudentFigures,
} from '../../domain/evaluation';
import { formatStudentName } from '../../domain/students';
import { formatMissedTime, formatUnexcusedTime } from '../../i18n/absenceFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ReportFormat } from './documents/reportFormat';
import { useReportFormat } from './useReportFormat';

interface AttentionSectionProps {
  evaluation: Evaluation;
  scope: EvaluationScope;
}

const REASON_TOPICS: Record<AttentionReason['kind'], EvaluationScope[number]> = {
  failingAverage: 'grades',
  fallingTrend: 'grades',
  fewGrades: 'grades',
  missedLessons: 'absences',
  missedDays: 'absences',
  unexcusedAbsences: 'absences',
};

function formatReason(
  { t, tAbsences, formatAverage }: ReportFormat,
  reason: AttentionReason,
): string {
  switch (reason.kind) {
    case 'failingAverage':
      return t('attention.failingAverage', { average: formatAverage(reason.average) });
    case 'fallingTrend':
      return t('attention.fallingTrend', {
        earlier: formatAverage(reason.earlierAverage),
        recent: formatAverage(reason.recentAverage),
      });
    case 'fewGrades':
      return t('attention.fewGrades', reason);
    case 'missedLessons':
      // Without a timetable, or with absences entered ahead, there is no total to compare with.
      return reason.missedCount <= reason.lessonCount
        ? t('attention.missedLessons', reason)
        : t('attention.missed', { amount: formatMissedTime(tAbsences, reason.missedCount, 0) });
    case 'missedDays':
      return t('attention.missed', { amount: formatMissedTime(tAbsences, 0, reason.dayCount) });
    case 'unexcusedAbsences':
      return t('attention.unexcused', { amount: formatUnexcusedTime(tAbsences, reason.totals) });
  }
}

export function AttentionSection({
  evaluation,
  scope,
}: AttentionSectionProps): ReactElement | null {
  const format = useReportFormat();
  const navigation = useAppNavigation();
  if (scope.every((topic) => topic === 'notes')) return null;

  const isInScope = ({ kind }: AttentionReason): boolean => scope.includes(REASON_TOPICS[kind]);
  const rows = evaluation.rows
    .map((row) => ({ ...row, attentionReasons: row.attentionReasons.filter(isInScope) }))
    .filter((row) => row.attentionReasons.length > 0)
    .sort((left, right) => right.attentionReasons.length - left.attentionReasons.length);

  const renderRow = ({ student, attentionReasons }: StudentFigures): ReactElement => (
    <Row
      key={student.id}
      avatarName={formatStudentName(student)}
      title={formatStudentName(student)}
      subtitle={attentionReasons.map((reason) => formatReason(format, reason)).join('\n')}
      onPress={() =>
        navigation.navigate('Student', { classId: student.classId, studentId: student.id })
      }
    />
  );

  return (
    <Section title={format.t('attention.title')} testID="evaluation-attention">
      {rows.length > 0 ? (
        <PagedRows items={rows} renderItem={renderRow} />
      ) : (
        <Notice tone="success" message={format.t('attention.none')} />
      )}
    </Section>
  );
}
