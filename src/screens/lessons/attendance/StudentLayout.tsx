import type { ReactElement } from 'react';

import { Card, Section } from '../../../components';
import type { Student } from '../../../domain/records';
import { StudentRow, type StudentStatus } from './StudentControls';

interface StudentLayoutProps {
  classId: string;
  title: string;
  students: readonly Student[];
  getStatus: (student: Student) => StudentStatus;
  onPress: (student: Student) => void;
  onOpenOptions?: (student: Student) => void;
}

export function StudentLayout({
  classId,
  title,
  students,
  getStatus,
  ...handlers
}: StudentLayoutProps): ReactElement {
  return (
    <Section testID="lesson-students" title={title}>
      <Card padded={false}>
        {students.map((student) => (
          <StudentRow key={student.id} student={student} {...getStatus(student)} {...handlers} />
        ))}
      </Card>
    </Section>
  );
}
