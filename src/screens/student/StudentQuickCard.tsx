import type { ReactElement } from 'react';

import { Button, FigureStrip, Sheet, Skeleton } from '../../components';
import { TrendChart } from '../../components/grades/TrendChart';
import type { Student } from '../../domain/records';
import { formatStudentName } from '../../domain/students';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { NotesSection } from './NotesSection';
import { useProgressFigures } from './useProgressFigures';
import { useStudentProgress, type StudentProgress } from './useStudentProgress';

interface StudentQuickCardProps {
  student: Student;
  onClose: () => void;
}

function ProgressSummary({ progress }: { progress: StudentProgress }): ReactElement {
  const { student, table, entries, notes } = progress;
  return (
    <>
      <FigureStrip figures={useProgressFigures(progress)} />
      {entries.length > 0 && <TrendChart entries={entries} scale={table.schoolClass.gradeScale} />}
      <NotesSection student={student} notes={notes} />
    </>
  );
}

export function StudentQuickCard({ student, onClose }: StudentQuickCardProps): ReactElement {
  const { t } = useTranslation('seating');
  const navigation = useAppNavigation();
  const { formatMethod } = useGradeFormat();
  const { id: studentId, classId } = student;
  const progress = useStudentProgress(classId, studentId);

  const openProfile = (): void => {
    onClose();
    navigation.navigate('Student', { classId, studentId });
  };

  return (
    <Sheet
      title={formatStudentName(student)}
      subtitle={progress ? formatMethod(progress.table.schoolClass) : undefined}
      onClose={onClose}
      footer={<Button label={t('quickCard.openProfile')} onPress={openProfile} />}
    >
      {progress ? <ProgressSummary progress={progress} /> : <Skeleton rowCount={3} />}
    </Sheet>
  );
}
