import { useMemo, useState, type ReactElement } from 'react';

import { Skeleton } from '../../../components';
import type { LessonBlock } from '../../../domain/calendar';
import type { LessonAttendance } from '../../../domain/lessonAttendance';
import type { Student } from '../../../domain/records';
import { useOralMarks } from '../../../hooks/useOralMarks';
import { useTranslation } from '../../../i18n/useTranslation';
import { OralMarkSheet } from '../../grades/oral/OralMarkSheet';
import { OverdueOralMarks } from '../../grades/oral/OverdueOralMarks';
import type { StudentStatus } from './StudentControls';
import { StudentLayout } from './StudentLayout';
import { toMark, useStateLabel } from './useStateLabel';

interface OralMarkingProps {
  block: LessonBlock;
  attendance: LessonAttendance;
}

/** A tap on a student opens the marks of the scale, and a second tap saves one. */
export function OralMarking({ block, attendance }: OralMarkingProps): ReactElement {
  const { roster, states, missingStudents } = attendance;
  const { t } = useTranslation('lessons');
  const getStateLabel = useStateLabel();
  const presentStudents = useMemo(
    () => roster.filter((student) => !missingStudents.includes(student)),
    [roster, missingStudents],
  );
  const oralMarks = useOralMarks(block.classId, block.date, presentStudents);
  const [openStudent, setOpenStudent] = useState<Student | null>(null);
  if (!oralMarks) return <Skeleton rowCount={8} />;

  const getStatus = (student: Student): StudentStatus => {
    const markText = oralMarks.markTexts.get(student.id);
    if (markText) return { label: markText, tone: 'success' };
    if (missingStudents.includes(student)) {
      return { ...getStateLabel(toMark(states.get(student.id))), tone: 'neutral' };
    }
    const isOverdue = oralMarks.overdueStudentIds.has(student.id);
    return isOverdue
      ? { label: t('oral.due'), tone: 'warning' }
      : { label: t('oral.none'), icon: 'add' };
  };

  return (
    <>
      <OverdueOralMarks oralMarks={oralMarks} students={roster} onSelect={setOpenStudent} />
      <StudentLayout
        classId={block.classId}
        title={t('oral.hint')}
        students={roster}
        getStatus={getStatus}
        onPress={setOpenStudent}
      />
      {openStudent && (
        <OralMarkSheet
          student={openStudent}
          date={block.date}
          onClose={() => setOpenStudent(null)}
        />
      )}
    </>
  );
}
