import type { ReactElement } from 'react';

import { GradePickerSheet } from '../../../components/grades/GradePickerSheet';
import { buildOralMarkChanges, findOralMark } from '../../../domain/grading/oralMarks';
import type { LocalDate, Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useFormat } from '../../../hooks/useFormat';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { useClassRecords } from '../../../hooks/useRecords';
import { useSave } from '../../../hooks/useSave';
import { useTranslation } from '../../../i18n/useTranslation';

interface OralMarkSheetProps {
  student: Student;
  date: LocalDate;
  onClose: () => void;
}

/** Gives `student` the oral mark of `date` with one tap. No assessment needs to exist. */
export function OralMarkSheet({ student, date, onClose }: OralMarkSheetProps): ReactElement | null {
  const { t } = useTranslation('grades');
  const { formatDate } = useFormat();
  const { formatGrade } = useGradeFormat();
  const save = useSave();
  const records = useClassRecords(student.classId, ['assessments', 'grades']);
  if (!records) return null;

  const scale = records.schoolClass.gradeScale;
  const name = formatStudentName(student);
  const key = { studentId: student.id, date, title: t('oral.assessmentTitle') };

  const saveMark = (value: number | null): Promise<boolean> => {
    const input = value === null ? null : { value };
    const grade = value === null ? t('status.empty') : formatGrade(value, scale);
    return save((context) => buildOralMarkChanges(records, key, input, context), {
      undoMessage: t('oral.saved', { name, grade }),
    });
  };

  return (
    <GradePickerSheet
      draftKey={['oralMark', student.id, date]}
      title={name}
      subtitle={`${t('oral.subtitle')} · ${formatDate(date, 'weekdayDayMonth')}`}
      scale={scale}
      value={findOralMark(records, key)?.value}
      onSave={saveMark}
      onClose={onClose}
    />
  );
}
