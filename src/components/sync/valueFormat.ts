import type { TFunction } from 'i18next';

import { formatDecimal, formatGrade } from '../../domain/grading/format';
import type { Absence, Grade, ReportGrade, TableRecord } from '../../domain/records';
import { getPlainText } from '../../domain/richText';
import { joinDetails } from '../../i18n/format';

export interface FormatContext {
  t: TFunction<['sync', 'absences']>;
  language: string;
}

function formatPoints({ t, language }: FormatContext, points: number): string {
  return t('values.points', { points: formatDecimal(points, language) });
}

export function formatGradeValue(
  { language }: FormatContext,
  { value, scale }: Pick<Grade | ReportGrade, 'value' | 'scale'>,
): string {
  return scale ? formatGrade(value, scale, language) : formatDecimal(value, language);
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
  { record }: TableRecord,
  field: string,
  value: unknown,
): string {
  const { t } = context;
  if (field === 'deletedAt') return t(value === null ? 'values.kept' : 'values.deleted');
  if (typeof value === 'number') {
    if (field === 'points') return formatPoints(context, value);
    return formatGradeValue(context, { value, scale: 'scale' in record ? record.scale : null });
  }
  const text = typeof value === 'string' ? value : '';
  return (field === 'content' ? getPlainText(text) : text) || t('values.empty');
}
