import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Notice } from '../../../components';
import { coversPeriod, type AbsenceState } from '../../../domain/absences';
import {
  getLessonAttendance,
  isQuickMark,
  isWholeDay,
  type AttendanceSources,
  type LessonAttendance,
} from '../../../domain/lessonAttendance';
import type { Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useLessonFormat } from '../../../hooks/useLessonFormat';
import { joinDetails } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/useTranslation';
import type { OpenLesson } from '../useOpenLesson';
import { AttendanceSheet } from './AttendanceSheet';
import type { StudentStatus } from './StudentControls';
import { StudentLayout } from './StudentLayout';
import { useMarkStudent } from './useMarkStudent';
import { getStateName, STATE_MARKS, toMark, useStateLabel } from './useStateLabel';

interface RollCallProps {
  lesson: OpenLesson;
  records: AttendanceSources;
  attendance: LessonAttendance;
}

/** One tap on a student toggles between present and absent. */
export function RollCall({ lesson, records, attendance }: RollCallProps): ReactElement {
  const { entry, lastEntry } = lesson;
  const { roster, states, missingStudents } = attendance;
  const { t } = useTranslation(['lessons', 'common']);
  const { formatPeriods } = useLessonFormat();
  const getStateLabel = useStateLabel();
  const { markStudent, pendingMarks, failedMarks } = useMarkStudent(lesson);
  const [openStudent, setOpenStudent] = useState<Student | null>(null);
  const missingLastTime = lastEntry ? getLessonAttendance(records, lastEntry).missingStudents : [];

  const toggleStudent = useLatestCallback((student: Student): void => {
    const state = states.get(student.id);
    const pendingMark = pendingMarks.get(student.id);
    const shownState = getStateName(pendingMark === undefined ? toMark(state) : pendingMark);
    const isRemovable = shownState === 'absent' && (!state || isQuickMark(state));
    if (shownState === 'present') void markStudent(student, STATE_MARKS.absent);
    else if (isRemovable) void markStudent(student, STATE_MARKS.present);
    else setOpenStudent(student);
  });

  const retryFailedMarks = (): void =>
    failedMarks.forEach(({ student, mark }) => void markStudent(student, mark));

  /** Empty if the entry covers exactly this lesson. */
  const formatExtent = (state: AbsenceState): string => {
    if (isWholeDay(state)) return t('attendance.wholeDay');
    const covered = entry.periods.filter((period) =>
      state.records.some(({ periods }) => coversPeriod(periods, period)),
    );
    return covered.length < entry.periods.length ? formatPeriods(covered) : '';
  };

  const presentStatus = { ...getStateLabel(STATE_MARKS.present), tone: undefined };
  const getStatus = (student: Student): StudentStatus => {
    const state = states.get(student.id);
    const history = missingLastTime.includes(student) ? t('attendance.missedLast') : '';
    const pendingMark = pendingMarks.get(student.id);
    if (pendingMark !== undefined) {
      const status = pendingMark ? getStateLabel(pendingMark) : presentStatus;
      return { ...status, details: history, isPending: true };
    }
    if (!state) return { ...presentStatus, details: history };
    const details = joinDetails(formatExtent(state), state.reason) || history;
    return { ...getStateLabel(toMark(state)), details };
  };

  return (
    <>
      {failedMarks.length > 0 && (
        <Notice
          tone="error"
          message={t('attendance.unsaved', {
            names: failedMarks.map(({ student }) => formatStudentName(student)).join(', '),
          })}
          action={{ label: t('common:retry'), onPress: retryFailedMarks }}
        />
      )}
      <StudentLayout
        classId={entry.classId}
        title={t('attendance.presentCount', {
          present: roster.length - missingStudents.length,
          total: roster.length,
        })}
        students={roster}
        getStatus={getStatus}
        onPress={toggleStudent}
        onOpenOptions={setOpenStudent}
      />
      {openStudent && (
        <AttendanceSheet
          block={entry}
          student={openStudent}
          state={states.get(openStudent.id)}
          details={getStatus(openStudent).details}
          onMark={markStudent}
          onClose={() => setOpenStudent(null)}
        />
      )}
    </>
  );
}
