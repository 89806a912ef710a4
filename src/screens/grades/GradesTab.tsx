import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { EmptyState, Notice, ScreenBody, Skeleton, Stack } from '../../components';
import { AverageSheet } from '../../components/grades/AverageSheet';
import { NoStudents } from '../../components/NoStudents';
import type { GradeTable } from '../../domain/grading/gradeTable';
import type { Assessment, LocalDate, Student } from '../../domain/records';
import { formatStudentName, isEnrolledOn } from '../../domain/students';
import { useGradeTable } from '../../hooks/useGradeTable';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AssessmentSheet } from './assessment/AssessmentSheet';
import { EntryPanel } from './entry/EntryPanel';
import { useTableEditor } from './entry/useTableEditor';
import { GradeDetailsSheet } from './GradeDetailsSheet';
import { GradesToolbar } from './GradesToolbar';
import { GradingSettingsSheet } from './settings/GradingSettingsSheet';
import { GradeTableView } from './table/GradeTableView';

function GradesContent({ table }: { table: GradeTable }): ReactElement {
  const { t } = useTranslation(['grades', 'common']);
  const navigation = useAppNavigation();
  const editor = useTableEditor(table);
  const [openSheet, setOpenSheet] = useState<'assessment' | 'settings' | 'details' | null>(null);
  const [averageStudent, setAverageStudent] = useState<Student | null>(null);
  const { schoolClass } = table;
  const classId = schoolClass.id;
  const { selection } = editor;

  const closeSheet = (): void => setOpenSheet(null);
  const openNewAssessment = (): void => setOpenSheet('assessment');
  const openImport = (): void => navigation.navigate('ImportGrades', { classId });
  const openDetails = useLatestCallback((): void => {
    if (editor.commitDraft()) setOpenSheet('details');
  });
  const startEntry = (assessmentId: string, date: LocalDate): void => {
    const firstStudent = table.students.find((student) => isEnrolledOn(student, date));
    if (firstStudent) editor.selectCell({ assessmentId, studentId: firstStudent.id });
  };
  const openStudent = useLatestCallback(({ id }: Student): void => {
    editor.selectCell(null);
    navigation.navigate('Student', { classId, studentId: id });
  });
  const openAssessment = useLatestCallback(({ id }: Assessment): void => {
    editor.selectCell(null);
    navigation.navigate('Assessment', { classId, assessmentId: id });
  });

  return (
    <Stack grow gap={0}>
      {table.assessments.length === 0 ? (
        <ScreenBody>
          <EmptyState
            icon="school-outline"
            title={t('table.empty')}
            hint={t('table.emptyHint')}
            action={{ label: t('assessment.new'), icon: 'add', onPress: openNewAssessment }}
            secondaryAction={{ label: t('table.import'), onPress: openImport }}
          />
        </ScreenBody>
      ) : (
        <>
          {!(selection && editor.hasKeypad) && (
            <GradesToolbar
              schoolClass={schoolClass}
              onCreateAssessment={openNewAssessment}
              onImport={openImport}
              onOpenSettings={() => setOpenSheet('settings')}
              onUndo={editor.canUndo && !selection ? editor.undoLastWrite : undefined}
            />
          )}
          {editor.failedEditCount > 0 && (
            <Notice
              tone="error"
              message={t('entry.unsaved', { count: editor.failedEditCount })}
              action={{ label: t('common:retry'), onPress: editor.retryFailedEdits }}
            />
          )}
          <GradeTableView
            table={table}
            editor={editor}
            onOpenStudent={openStudent}
            onOpenAverage={setAverageStudent}
            onOpenAssessment={openAssessment}
          />
        </>
      )}
      {selection && (
        <EntryPanel
          editor={editor}
          selection={selection}
          scale={schoolClass.gradeScale}
          onOpenDetails={openDetails}
        />
      )}
      {openSheet === 'assessment' && (
        <AssessmentSheet table={table} onCreated={startEntry} onClose={closeSheet} />
      )}
      {openSheet === 'settings' && (
        <GradingSettingsSheet schoolClass={schoolClass} onClose={closeSheet} />
      )}
      {openSheet === 'details' && selection && (
        <GradeDetailsSheet
          table={table}
          student={selection.student}
          assessment={selection.assessment}
          onClose={closeSheet}
        />
      )}
      {averageStudent && (
        <AverageSheet
          title={formatStudentName(averageStudent)}
          average={table.getAverage(averageStudent)}
          onClose={() => setAverageStudent(null)}
        />
      )}
    </Stack>
  );
}

export function GradesTab({ classId }: { classId: string }): ReactElement {
  const table = useGradeTable(classId);
  if (table?.students.length) return <GradesContent table={table} />;
  return (
    <ScreenBody>{table ? <NoStudents classId={classId} /> : <Skeleton rowCount={6} />}</ScreenBody>
  );
}
