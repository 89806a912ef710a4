import type { Assessment, ClassRecords } from '../records';
import { buildUpdate, type RecordChange, type RecordPatch } from '../records/changes';
import { listGradeEntries } from './entries';

/**
 * Applies `patch` to `assessment`. If it stops taking points, the grades that its key gave are
 * stored, since they are no longer computed on read.
 */
export function buildAssessmentUpdate(
  records: ClassRecords<'grades'>,
  assessment: Assessment,
  patch: RecordPatch<'assessments'>,
): RecordChange[] {
  const update = buildUpdate('assessments', assessment, patch);
  if (patch.maxPoints !== null) return [update];

  const scale = records.schoolClass.gradeScale;
  const gradeUpdates = listGradeEntries({ ...records, assessments: [assessment] })
    .filter(({ grade, value }) => grade.value !== value)
    .map(({ grade, value }) => buildUpdate('grades', grade, { value, scale }));
  return [update, ...gradeUpdates];
}
