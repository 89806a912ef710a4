import { formatClassName } from '../../domain/classes';
import type { SchoolClass, Student } from '../../domain/records';
import { formatStudentName } from '../../domain/students';
import type { Option } from './options';

export function listStudentOptions(students: readonly Student[]): Option[] {
  return students.map((student) => ({ value: student.id, label: formatStudentName(student) }));
}

export function listClassOptions(classes: readonly SchoolClass[]): Option[] {
  return classes.map((schoolClass) => ({
    value: schoolClass.id,
    label: formatClassName(schoolClass),
  }));
}
