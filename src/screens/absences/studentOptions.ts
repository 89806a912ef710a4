import type { Option } from '../../components';
import type { Student } from '../../domain/records';
import { formatStudentName } from '../../domain/students';

export function listStudentOptions(students: readonly Student[]): Option[] {
  return students.map((student) => ({ value: student.id, label: formatStudentName(student) }));
}
