import { isInRange } from '../dates';
import type { WeightedValue } from '../grades';
import { groupBy } from '../groupBy';
import type { Assessment, ClassRecords, DateRange, Grade, GradeScale } from '../records';
import { convertPointsToGrade, getGradingKey } from './gradingKeys';
import { wasEnteredOnScale } from './scales';

/** A grade joined with its assessment. Every figure is computed from entries. */
export interface GradeEntry extends WeightedValue {
  grade: Grade;
  assessment: Assessment;
}

/**
 * Returns the value that counts, or null for a grade from another scale. Points are graded on
 * every read, so a changed key also regrades points that another device has not uploaded yet.
 */
export function resolveGradeValue(
  grade: Grade,
  assessment: Assessment,
  scale: GradeScale,
): number | null {
  if (typeof grade.points === 'number' && assessment.maxPoints) {
    return convertPointsToGrade(
      grade.points,
      assessment.maxPoints,
      getGradingKey(assessment, scale),
    );
  }
  return wasEnteredOnScale(grade, scale) ? grade.value : null;
}

/** Returns null for a grade that does not count on `scale`. */
export function toGradeEntry(
  grade: Grade,
  assessment: Assessment,
  scale: GradeScale,
): GradeEntry | null {
  const value = resolveGradeValue(grade, assessment, scale);
  return value === null ? null : { grade, assessment, value, weight: assessment.weight };
}

/** Sorts by date, then by creation time. The order is the same on every device. */
export function sortAssessments(assessments: readonly Assessment[]): Assessment[] {
  const getSortKey = ({ date, createdAt, id }: Assessment): string => date + createdAt + id;
  return [...assessments].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** Lists the grades that count, oldest assessment first, optionally only those within `range`. */
export function listGradeEntries(
  { schoolClass, assessments, grades }: ClassRecords<'assessments' | 'grades'>,
  range?: DateRange,
): GradeEntry[] {
  const gradesByAssessment = groupBy(grades, (grade) => grade.assessmentId);
  const entries: GradeEntry[] = [];
  for (const assessment of sortAssessments(assessments)) {
    if (range && !isInRange(assessment.date, range)) continue;
    for (const grade of gradesByAssessment.get(assessment.id) ?? []) {
      const entry = toGradeEntry(grade, assessment, schoolClass.gradeScale);
      if (entry) entries.push(entry);
    }
  }
  return entries;
}

export function groupEntriesByStudent(entries: readonly GradeEntry[]): Map<string, GradeEntry[]> {
  return groupBy(entries, (entry) => entry.grade.studentId);
}

export function groupEntriesByAssessment(
  entries: readonly GradeEntry[],
): Map<string, GradeEntry[]> {
  return groupBy(entries, (entry) => entry.assessment.id);
}
