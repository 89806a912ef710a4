import { useState, type ReactElement } from 'react';

import { ChoiceChips, Row, RowGroup, Sheet } from '../../../components';
import type { AbsenceState, AttendanceMark } from '../../../domain/absences';
import type { LessonBlock } from '../../../domain/calendar';
import type { Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useTranslation } from '../../../i18n/useTranslation';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { AbsenceSheet } from '../../absences/AbsenceSheet';
import type { MarkStudent } from './useMarkStudent';
import { getStateName, STATE_APPEARANCE, STATE_MARKS, toMark } from './useStateLabel';

interface AttendanceSheetProps {
  block: LessonBlock;
  student: Student;
  state: AbsenceState | undefined;
  details?: string;
  onMark: MarkStudent;
  onClose: () => void;
}

const STATE_CHOICES = ['present', 'absent', 'excused', 'schoolEvent'] as const;
const LATE_MINUTE_CHOICES = [5, 10, 15, 20, 30];

/** All states of one student in a lesson. One tap saves and closes. */
export function AttendanceSheet({
  block,
  student,
  state,
  details,
  onMark,
  onClose,
}: AttendanceSheetProps): ReactElement {
  const { classId, date, periods } = block;
  const { t } = useTranslation('lessons');
  const { navigate } = useAppNavigation();
  const [isEditingDetails, setIsEditingDetails] = useState(false);

  if (isEditingDetails) {
    return <AbsenceSheet {...{ classId, date, periods, onClose }} studentId={student.id} />;
  }

  const stateName = getStateName(toMark(state));
  const chooseMark = (mark: AttendanceMark | null): Promise<void> => {
    onClose();
    return onMark(student, mark);
  };
  const openProfile = (): void => {
    onClose();
    navigate('Student', { classId, studentId: student.id });
  };

  return (
    <Sheet title={formatStudentName(student)} subtitle={details} onClose={onClose}>
      <ChoiceChips
        label={t('tabs.attendance')}
        options={STATE_CHOICES.map((value) => ({
          value,
          label: t(`attendance.state.${value}`),
          ...STATE_APPEARANCE[value],
        }))}
        value={stateName === 'late' ? null : stateName}
        onChange={(name) => chooseMark(STATE_MARKS[name])}
      />
      <ChoiceChips
        label={t('attendance.lateLabel')}
        options={LATE_MINUTE_CHOICES.map((count) => ({
          value: count,
          label: t('attendance.minutes', { count }),
          tone: STATE_APPEARANCE.late.tone,
        }))}
        value={state?.lateMinutes}
        onChange={(lateMinutes) => chooseMark({ lateMinutes, schoolEvent: false })}
      />
      <RowGroup>
        <Row
          dense
          icon="create-outline"
          title={t('attendance.details')}
          onPress={() => setIsEditingDetails(true)}
        />
        <Row dense icon="person-outline" title={t('attendance.profile')} onPress={openProfile} />
      </RowGroup>
    </Sheet>
  );
}
