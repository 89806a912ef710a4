import type { ClassRecords, Grade, LocalDate, Student } from '../records';
import { buildUpsert, type RecordChange } from '../records/changes';
import { deriveRecordId, type EditContext } from '../records/ids';
import type { GradeEntry } from './entries';
import { buildGradeChanges, findGrade, type GradeInput } from './gradeChanges';

type GradeRecords = ClassRecords<'assessments' | 'grades'>;

export interface OralMarkKey {
  studentId: string;
  date: LocalDate;
}

const OVERDUE_STUDENT_COUNT = 3;

export function findOralMark(
  { assessments, grades }: GradeRecords,
  { studentId, date }: OralMarkKey,
): Grade | undefined {
  const assessment = assessments.find(({ lessonDate }) => lessonDate === date);
  return assessment && findGrade(grades, { assessmentId: assessment.id, studentId });
}

/**
 * Sets or clears a student's oral mark of one day. The first mark also creates the day's
 * assessment, named `title`. Its id is derived, so that all devices mean the same assessment.
 */
export function buildOralMarkChanges(
  records: GradeRecords,
  { studentId, date, title }: OralMarkKey & { title: string },
  input: GradeInput | null,
  context: EditContext,
): RecordChange[] {
  const { schoolClass, assessments } = records;
  const naturalKey = { classId: schoolClass.id, lessonDate: date };
  const assessment = assessments.find(({ lessonDate }) => lessonDate === date);
  const assessmentId =
    assessment?.id ?? deriveRecordId(context.deriveId, 'assessments', naturalKey);
  const grade = findOralMark(records, { studentId, date });
  const changes = buildGradeChanges(
    { schoolClass, assessmentId, studentId, grade },
    input,
    context,
  );
  if (assessment || input === null) return changes;

  const defaults = { ...naturalKey, title, type: 'oral', date, weight: 1, note: '' } as const;
  return [buildUpsert('assessments', assessmentId, defaults, {}), ...changes];
}

/** The date of each student's latest oral mark up to `date`. `entries` are ordered by date. */
export function getLastOralMarkDates(
  entries: readonly GradeEntry[],
  date: LocalDate,
): Map<string, LocalDate> {
  return new Map(
    entries
      .filter(({ assessment }) => assessment.type === 'oral' && assessment.date <= date)
      .map(({ grade, assessment }) => [grade.studentId, assessment.date]),
  );
}

/**
 * The students who have gone longest without an oral mark, starting with those who have none.
 * Empty until the class has its first oral mark.
 */
export function listOverdueStudents(
  students: readonly Student[],
  lastMarkDates: ReadonlyMap<string, LocalDate>,
  date: LocalDate,
): Student[] {
  if (lastMarkDates.size === 0) return [];
  const getLastDate = ({ id }: Student): string => lastMarkDates.get(id) ?? '';
  return students
    .filter((student) => getLastDate(student) < date)
    .sort((left, right) => getLastDate(left).localeCompare(getLastDate(right)))
    .slice(0, OVERDUE_STUDENT_COUNT);
}
