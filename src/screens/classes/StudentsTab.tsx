import { useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  IconButton,
  Row,
  RowGroup,
  ScreenBody,
  Section,
  Skeleton,
} from '../../components';
import { sizes } from '../../config/tokens';
import type { Student } from '../../domain/records';
import { formatStudentName, hasLeftBefore } from '../../domain/students';
import { useFormat } from '../../hooks/useFormat';
import { useMountedRowCount } from '../../hooks/useMountedRowCount';
import { useClassRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CopyRosterRow } from './CopyRosterRow';
import { PlanCarryOverNotice } from './PlanCarryOverNotice';
import { StudentSheet } from './StudentSheet';

/** The least height of the header, the tabs and the title above the first row. */
const MIN_LIST_OFFSET = 160;

export function StudentsTab({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation('classes');
  const { formatDate } = useFormat();
  const { navigate } = useAppNavigation();
  const today = useToday();
  const records = useClassRecords(classId, ['students']);
  const [sheet, setSheet] = useState<{ studentId?: string } | null>(null);
  const rowCount = useMountedRowCount(sizes.denseRow, MIN_LIST_OFFSET);
  if (!records) {
    return (
      <ScreenBody>
        <Skeleton rowCount={6} />
      </ScreenBody>
    );
  }

  const { schoolClass, students } = records;
  const currentStudents = students.filter((student) => !hasLeftBefore(student, today));
  const formerStudents = students.filter((student) => hasLeftBefore(student, today));
  const addAction = { label: t('students.add'), onPress: () => setSheet({}) };
  const pasteAction = {
    label: t('students.paste'),
    onPress: () => navigate('PasteStudents', { classId }),
  };

  const renderStudent = (student: Student): ReactElement => {
    const name = formatStudentName(student);
    const enrolment = [
      student.joinedOn && t('students.from', { date: formatDate(student.joinedOn) }),
      student.leftOn && t('students.until', { date: formatDate(student.leftOn) }),
    ];
    return (
      <Row
        key={student.id}
        dense
        avatarName={name}
        title={name}
        subtitle={enrolment.filter(Boolean).join(' ')}
        onPress={() => navigate('Student', { classId, studentId: student.id })}
        accessory={
          <IconButton
            icon="create-outline"
            label={t('students.edit', { name })}
            onPress={() => setSheet({ studentId: student.id })}
          />
        }
      />
    );
  };

  return (
    <ScreenBody>
      {schoolClass.planSourceClassId && !schoolClass.archived && (
        <PlanCarryOverNotice classId={classId} sourceClassId={schoolClass.planSourceClassId} />
      )}
      {currentStudents.length === 0 ? (
        <EmptyState
          icon="person-add-outline"
          title={t('students.emptyTitle')}
          hint={t('students.emptyHint')}
          action={pasteAction}
          secondaryAction={addAction}
        />
      ) : (
        <Section
          title={t('studentCount', { count: currentStudents.length })}
          action={{ ...addAction, icon: 'add' }}
        >
          <RowGroup testID="students-list">
            {currentStudents.slice(0, rowCount).map(renderStudent)}
          </RowGroup>
          <Button variant="add" {...pasteAction} />
        </Section>
      )}
      {formerStudents.length > 0 && (
        <Section title={t('students.former')}>
          <RowGroup>{formerStudents.map(renderStudent)}</RowGroup>
        </Section>
      )}
      <RowGroup>
        <Row
          icon="document-text-outline"
          title={t('students.importFile')}
          subtitle={t('setup.ImportStudents.hint')}
          onPress={() => navigate('ImportStudents', { classId })}
        />
        <CopyRosterRow classId={classId} />
      </RowGroup>
      {sheet && (
        <StudentSheet
          classId={classId}
          student={students.find(({ id }) => id === sheet.studentId)}
          onClose={() => setSheet(null)}
        />
      )}
    </ScreenBody>
  );
}
