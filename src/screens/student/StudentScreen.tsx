import { useState, type ReactElement } from 'react';

import {
  Button,
  Card,
  Deferred,
  EmptyState,
  IconButton,
  Screen,
  Section,
  Skeleton,
} from '../../components';
import { TrendChart } from '../../components/grades/TrendChart';
import { useTranslation } from '../../i18n/useTranslation';
import type { GradeParamList } from '../../navigation/routes/gradeRoutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AbsenceTotalsCard } from '../absences/AbsenceTotalsCard';
import { StudentSheet } from '../classes/StudentSheet';
import { StudentDataExportButton } from '../evaluation/StudentDataExportButton';
import { GradesSection } from './GradesSection';
import { NotesSection } from './NotesSection';
import { ReportGradesSection } from './ReportGradesSection';
import { StudentHero } from './StudentHero';
import { useStudentProgress, type StudentProgress } from './useStudentProgress';

interface ProfileSectionsProps {
  progress: StudentProgress;
  onEditStudent: () => void;
}

function ProfileSections({ progress, onEditStudent }: ProfileSectionsProps): ReactElement {
  const { t } = useTranslation(['students', 'grades']);
  const navigation = useAppNavigation();
  const { student, table, entries, notes, absenceTotals } = progress;
  const { id: studentId, classId } = student;

  return (
    <>
      <Section title={t('grades:trend.title')}>
        <Card>
          <TrendChart entries={entries} scale={table.schoolClass.gradeScale} />
        </Card>
      </Section>
      <NotesSection student={student} notes={notes} onEditStudent={onEditStudent} />
      <Deferred>
        <GradesSection student={student} table={table} />
        <ReportGradesSection progress={progress} />
        <Section title={t('absences')}>
          <AbsenceTotalsCard totals={absenceTotals} />
        </Section>
        <Button
          variant="secondary"
          icon="people-outline"
          label={t('parentsMeeting')}
          onPress={() => navigation.navigate('ParentsMeeting', { classId, studentId })}
        />
        <StudentDataExportButton classId={classId} studentId={studentId} />
      </Deferred>
    </>
  );
}

function StudentProfile({ progress }: { progress: StudentProgress }): ReactElement {
  const { t } = useTranslation('students');
  const navigation = useAppNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { student } = progress;
  const openEditSheet = (): void => setIsEditing(true);

  return (
    <Screen
      title={t('title')}
      action={<IconButton icon="create-outline" label={t('edit')} onPress={openEditSheet} />}
      testID="student-screen"
    >
      <StudentHero progress={progress} />
      <ProfileSections progress={progress} onEditStudent={openEditSheet} />
      {isEditing && (
        <StudentSheet
          classId={student.classId}
          student={student}
          onClose={() => setIsEditing(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}

export function StudentScreen({ classId, studentId }: GradeParamList['Student']): ReactElement {
  const { t } = useTranslation('students');
  const progress = useStudentProgress(classId, studentId);
  if (progress) return <StudentProfile key={studentId} progress={progress} />;
  return (
    <Screen title={t('title')}>
      {progress === null ? (
        <EmptyState icon="trash-outline" title={t('missing')} hint={t('missingHint')} />
      ) : (
        <Skeleton rowCount={6} />
      )}
    </Screen>
  );
}
