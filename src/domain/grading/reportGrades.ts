import type { ClassRecords, ReportGrade } from '../records';
import { buildDelete, buildUpsert, type RecordChange } from '../records/changes';
import { deriveRecordId, type EditContext } from '../records/ids';
import { assertOnScale } from './gradeChanges';
import { wasEnteredOnScale } from './scales';

export type ReportGradeKey = Pick<ReportGrade, 'studentId' | 'term'>;

export function findReportGrade(
  { schoolClass, reportGrades }: ClassRecords<'reportGrades'>,
  { studentId, term }: ReportGradeKey,
): ReportGrade | undefined {
  return reportGrades.find(
    (reportGrade) =>
      reportGrade.studentId === studentId &&
      reportGrade.term === term &&
      wasEnteredOnScale(reportGrade, schoolClass.gradeScale),
  );
}

/** Sets the report grade of one student and half-year, or clears it if `value` is null. */
export function buildReportGradeChanges(
  records: ClassRecords<'reportGrades'>,
  { studentId, term }: ReportGradeKey,
  value: number | null,
  context: EditContext,
): RecordChange[] {
  const { id: classId, gradeScale: scale } = records.schoolClass;
  const reportGrade = findReportGrade(records, { studentId, term });
  if (value === null) {
    return reportGrade ? [buildDelete('reportGrades', reportGrade, context.now)] : [];
  }

  assertOnScale(value, scale);
  if (reportGrade?.value === value) return [];
  const id =
    reportGrade?.id ?? deriveRecordId(context.deriveId, 'reportGrades', { studentId, term });
  return [buildUpsert('reportGrades', id, { classId, studentId, term, value }, { value, scale })];
}
