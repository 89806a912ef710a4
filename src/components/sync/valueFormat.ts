import type { TFunction } from 'i18next';

import { formatDecimal, formatGrade } from '../../domain/grading/format';
import type { Absence, Grade, ReportGrade, SchoolClass, TableRecord } from '../../domain/records';
import { getPlainText } from '../../domain/richText';
import { joinDetails } from '../../i18n/format';

export interface FormatContext {
  t: TFunction<['sync', 'absences']>;
  language: string;
  /** Supplies the scale of a grade that has none of its own. Undefined while loading. */
  classes: readonly SchoolClass[] | undefined;
}

function formatPoints({ t, language }: FormatContext, points: number): string {
  return t('values.points', { points: formatDecimal(points, language) });
}

export function formatGradeValue(
  { language, classes }: FormatContext,
  grade: Grade | ReportGrade,
): string {
  const scale = grade.scale ?? classes?.find(({ id }) => id === grade.classId)?.gradeScale;
  return scale ? formatGrade(grade.value, scale, language) : formatDecimal(grade.value, language);
}

/** "2 · 27.5 points · Good reasoning" */
export function formatGradeState(context: FormatContext, grade: Grade): string {
  const points = typeof grade.points === 'number' && formatPoints(context, grade.points);
  return joinDetails(formatGradeValue(context, grade), points, grade.comment);
}

/** "Period 1 · 10 min late · Excused · Missed the bus" */
export function formatAbsenceState({ t }: FormatContext, absence: Absence): string {
  const { periods, lateMinutes, schoolEvent, excused, reason } = absence;
  const excuse = t(excused ? 'values.excused' : 'values.unexcused');
  return joinDetails(
    periods === 'day'
      ? t('absences:wholeDay')
      : t('absences:periods', { count: periods.length, periods: periods.join(', ') }),
    lateMinutes > 0 && t('absences:minutesLate', { count: lateMinutes }),
    schoolEvent ? t('values.schoolEvent') : excuse,
    reason,
  );
}

/** Formats `value` as a value of `field` in the record of `entry`. */
export function formatFieldValue(
  context: FormatContext,
  { table, record }: TableRecord,
  field: string,
  value: unknown,
): string {
  const { t } = context;
  if (field === 'deletedAt') return t(value === null ? 'values.kept' : 'values.deleted');
  if (typeof value === 'number') {
    if (field === 'points') return formatPoints(context, value);
    return table === 'grades' || table === 'reportGrades'
      ? formatGradeValue(context, { ...record, value })
      : formatDecimal(value, context.language);
  }
  const text = typeof value === 'string' ? value : '';
  return (field === 'content' ? getPlainText(text) : text) || t('values.empty');
}
