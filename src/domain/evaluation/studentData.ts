import type { LocalDate, Student, TableRecord } from '../records';
import { normalizeSearchText } from '../search';
import type { EvaluationNote } from './notes';

/** Selects the records that are about the student, including soft-deleted ones. */
export function selectStudentRecords(
  classRecords: readonly TableRecord[],
  studentId: string,
): TableRecord[] {
  return classRecords.filter((item) => isAboutStudent(item, studentId));
}

function isAboutStudent({ table, record }: TableRecord, studentId: string): boolean {
  if (table === 'students') return record.id === studentId;
  if (table === 'seatingPlans') return record.seats.some((seat) => seat.studentId === studentId);
  return 'studentId' in record && record.studentId === studentId;
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[\s.,;:!?()/"'„“”’]+/)
    .filter(Boolean);
}

/** Lists the dates of the notes that name the student without being assigned to them. */
export function listMentionDates(notes: readonly EvaluationNote[], student: Student): LocalDate[] {
  const names = [...splitWords(student.firstName), ...splitWords(student.lastName).slice(-1)];
  const nameForms = new Set(names.flatMap((name) => [name, `${name}s`]));
  const dates = notes
    .filter((note) => note.student?.id !== student.id)
    .filter((note) => splitWords(note.text).some((word) => nameForms.has(word)))
    .flatMap((note) => note.date ?? []);
  return [...new Set(dates)].sort();
}
