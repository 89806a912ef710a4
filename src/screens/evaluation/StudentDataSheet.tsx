import type { ReactElement } from 'react';

import { Notice, Sheet, Text } from '../../components';
import { formatClassName } from '../../domain/classes';
import { ALL_DATES } from '../../domain/dates';
import { listEvaluationNotes, listMentionDates, NOTE_TABLES } from '../../domain/evaluation';
import type { Student } from '../../domain/records';
import { formatStudentName, getNameKey } from '../../domain/students';
import { useAccountRecords, useClassRecords, useRecordsOfClasses } from '../../hooks/useRecords';
import { useAppDispatch } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { loadStudentData } from '../../store/studentData';
import { buildStudentDataDocument } from './documents/studentDataDocument';
import { ExportButtons } from './ExportButtons';
import { useReportFormat } from './useReportFormat';

interface StudentDataSheetProps {
  classId: string;
  studentId: string;
  onClose: () => void;
}

export function StudentDataSheet({
  classId,
  studentId,
  onClose,
}: StudentDataSheetProps): ReactElement | null {
  const { t, formatDate } = useReportFormat();
  const dispatch = useAppDispatch();
  const today = useToday();
  const records = useClassRecords(classId, NOTE_TABLES);
  const student = records?.students.find(({ id }) => id === studentId);
  if (!records || !student) return null;

  const subject = { schoolClass: records.schoolClass, student, today };
  const dates = listMentionDates(listEvaluationNotes(records, ALL_DATES, null), student)
    .map((date) => formatDate(date))
    .join(', ');

  return (
    <Sheet title={t('studentData.action')} subtitle={formatStudentName(student)} onClose={onClose}>
      <Text color="textSecondary">{t('studentData.intro')}</Text>
      {dates !== '' && (
        <Notice
          tone="warning"
          title={t('studentData.mentionsTitle')}
          message={t('studentData.mentions', { dates })}
        />
      )}
      <OtherClassesNotice student={student} />
      <ExportButtons
        buildDocument={async (format) =>
          buildStudentDataDocument(format, subject, await dispatch(loadStudentData(student)))
        }
      />
    </Sheet>
  );
}

/** Only the teacher can tell a namesake from the same student, so these classes are not merged in. */
function OtherClassesNotice({ student }: { student: Student }): ReactElement | null {
  const { t } = useReportFormat();
  const otherClasses = useAccountRecords('classes')?.filter(({ id }) => id !== student.classId);
  const classNames = useRecordsOfClasses(otherClasses, ['students'])
    ?.filter(({ students }) => students.map(getNameKey).includes(getNameKey(student)))
    .map(({ schoolClass }) => `${formatClassName(schoolClass)} (${schoolClass.schoolYear})`)
    .join(', ');
  if (!classNames) return null;
  return <Notice tone="warning" message={t('studentData.otherClasses', { classNames })} />;
}
