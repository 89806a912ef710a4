import { useMemo, type ReactElement } from 'react';

import { EmptyState, Skeleton } from '../../../components';
import { NoStudents } from '../../../components/NoStudents';
import { getLessonAttendance } from '../../../domain/lessonAttendance';
import { useClassRecords } from '../../../hooks/useRecords';
import { useTranslation } from '../../../i18n/useTranslation';
import type { OpenLesson } from '../useOpenLesson';
import { OralMarking } from './OralMarking';
import { RollCall } from './RollCall';

interface StudentsPanelProps {
  lesson: OpenLesson;
  /** What a tap on a student enters. */
  mode: 'attendance' | 'oral';
}

export function StudentsPanel({ lesson, mode }: StudentsPanelProps): ReactElement {
  const { entry } = lesson;
  const { t } = useTranslation('lessons');
  const records = useClassRecords(entry.classId, ['students', 'absences']);
  const attendance = useMemo(
    () => records && getLessonAttendance(records, entry),
    [records, entry],
  );

  if (entry.status === 'cancelled') {
    return (
      <EmptyState
        icon="close-circle-outline"
        tone="neutral"
        title={t('attendance.cancelledTitle')}
        hint={t('attendance.cancelledHint')}
      />
    );
  }
  if (!records || !attendance) return <Skeleton rowCount={8} />;
  if (attendance.roster.length === 0) return <NoStudents classId={entry.classId} />;
  if (mode === 'oral') return <OralMarking block={entry} attendance={attendance} />;
  return <RollCall lesson={lesson} records={records} attendance={attendance} />;
}
