import { isInRange } from '../dates';
import { groupBy } from '../groupBy';
import type { ClassRecords, DateRange, LocalDate, Student } from '../records';

export interface EvaluationNote {
  id: string;
  /** Null for the standing note on a student. */
  date: LocalDate | null;
  student?: Student;
  /** The title of the assessment or the topic of the lesson that the note is about. */
  topic?: string;
  text: string;
}

export const NOTE_TABLES = ['students', 'notes', 'assessments', 'grades', 'lessons'] as const;
type NoteSources = ClassRecords<(typeof NOTE_TABLES)[number]>;

/**
 * Lists the teacher's notes in `range`: standing notes first, then the newest.
 * With a `studentId`, notes on lessons and exams are left out, since they may name classmates.
 */
export function listEvaluationNotes(
  { students, notes, assessments, grades, lessons }: NoteSources,
  range: DateRange,
  studentId: string | null,
): EvaluationNote[] {
  const studentsById = new Map(students.map((student) => [student.id, student]));
  const assessmentsById = new Map(assessments.map((assessment) => [assessment.id, assessment]));
  // Both records of a double period hold the same note.
  const lessonsByNote = groupBy(
    lessons.filter((lesson) => lesson.note),
    ({ date, note }) => date + note,
  );

  const allNotes: EvaluationNote[] = [
    ...students.map((student) => ({ id: student.id, date: null, student, text: student.notes })),
    ...notes.map((note) => ({
      id: note.id,
      date: note.date,
      text: note.text,
      student: studentsById.get(note.studentId ?? ''),
      topic: assessmentsById.get(note.assessmentId ?? '')?.title,
    })),
    ...grades
      .filter((grade) => grade.comment)
      .flatMap((grade) => {
        const { id, comment: text } = grade;
        const assessment = assessmentsById.get(grade.assessmentId);
        const student = studentsById.get(grade.studentId);
        return assessment
          ? { id, text, student, date: assessment.date, topic: assessment.title }
          : [];
      }),
    ...assessments.map(({ id, date, title, note }) => ({ id, date, topic: title, text: note })),
    ...[...lessonsByNote.values()].map(([{ id, date, topic, note }]) => ({
      id,
      date,
      topic,
      text: note,
    })),
  ];

  const getSortKey = ({ date, id }: EvaluationNote): string => `${date ?? '9999'}/${id}`;
  return allNotes
    .filter(({ text, date }) => text.trim() && (date === null || isInRange(date, range)))
    .filter(({ student }) => studentId === null || student?.id === studentId)
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
}
