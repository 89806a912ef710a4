import { groupBy } from '../groupBy';
import { memoizeWeakly } from '../memoize';
import type { Grade } from '../records';

const getGradesByStudentId = memoizeWeakly((grades: readonly Grade[]) =>
  groupBy(grades, (grade) => grade.studentId),
);

/** The index is cached by the identity of `grades`, which must not be mutated afterwards. */
export function listStudentGrades(grades: readonly Grade[], studentId: string): readonly Grade[] {
  return getGradesByStudentId(grades).get(studentId) ?? [];
}
