import type { ReactElement } from 'react';

import { Notice, Sheet, Text } from '../../components';
import { ALL_DATES } from '../../domain/dates';
import { listEvaluationNotes, listMentionDates, NOTE_TABLES } from '../../domain/evaluation';
import { formatStudentName } from '../../domain/students';
import { useClassRecords } from '../../hooks/useRecords';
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
      <ExportButtons
        buildDocument={async (format) =>
          buildStudentDataDocument(format, subject, await dispatch(loadStudentData(student)))
        }
      />
    </Sheet>
  );
}
