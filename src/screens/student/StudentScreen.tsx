import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  EmptyState,
  Hero,
  IconButton,
  Screen,
  Section,
  Skeleton,
  Stack,
  Text,
} from '../../components';
import { formatClassName } from '../../domain/classes';
import { formatStudentName } from '../../domain/students';
import type { GradeParamList } from '../../navigation/routes/gradeRoutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AbsenceTotalsCard } from '../absences/AbsenceTotalsCard';
import { StudentSheet } from '../classes/StudentSheet';
import { GradesSection } from './GradesSection';
import { NotesSection } from './NotesSection';
import { ReportGradesSection } from './ReportGradesSection';
import { TrendSection } from './TrendSection';
import { useProgressFigures } from './useProgressFigures';
import { useStudentProgress, type StudentProgress } from './useStudentProgress';

function StudentProfile({ progress }: { progress: StudentProgress }): ReactElement {
  const { t } = useTranslation('students');
  const navigation = useAppNavigation();
  const figures = useProgressFigures(progress);
  const [isEditing, setIsEditing] = useState(false);
  const { student, table, notes, absenceTotals } = progress;
  const { id: studentId, classId } = student;
  const name = formatStudentName(student);
  const openEditSheet = (): void => setIsEditing(true);

  return (
    <Screen
      title={t('title')}
      action={<IconButton icon="create-outline" label={t('edit')} onPress={openEditSheet} />}
      testID="student-screen"
    >
      <Hero stripFigures={figures}>
        <Stack direction="row">
          <Avatar name={name} size={52} />
          <Stack grow gap={0}>
            <Text headingLevel={2} variant="subheading" color="onHero">
              {name}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {formatClassName(table.schoolClass)} · {table.schoolClass.schoolYear}
            </Text>
          </Stack>
        </Stack>
      </Hero>
      <TrendSection progress={progress} />
      <NotesSection student={student} notes={notes} onEditStudent={openEditSheet} />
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
      {isEditing && (
        <StudentSheet
          classId={classId}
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
