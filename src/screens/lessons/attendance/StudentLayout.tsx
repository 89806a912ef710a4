import type { ReactElement } from 'react';

import { Card, Section, Skeleton } from '../../../components';
import { ArrowKeyGroup } from '../../../components/ArrowKeyGroup';
import { sizes } from '../../../config/tokens';
import type { Student } from '../../../domain/records';
import { useMountedRowCount } from '../../../hooks/useMountedRowCount';
import { useClassRecords } from '../../../hooks/useRecords';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { preferencesChanged, selectPreferences } from '../../../store/preferences';
import { LessonSeatingPlan } from '../../seating/LessonSeatingPlan';
import {
  StudentRow,
  StudentSeat,
  type StudentControlProps,
  type StudentStatus,
} from './StudentControls';

interface StudentLayoutProps {
  classId: string;
  title: string;
  students: readonly Student[];
  getStatus: (student: Student) => StudentStatus;
  /** The handlers must keep their identity, so that a mark re-renders only its own student. */
  onPress: (student: Student) => void;
  onOpenOptions?: (student: Student) => void;
}

/** The least height of the header, the tabs and the title above the first row. */
const MIN_LIST_OFFSET = 160;

/** The students of a lesson, as a list or on the active seating plan. */
export function StudentLayout({
  classId,
  title,
  students,
  getStatus,
  ...handlers
}: StudentLayoutProps): ReactElement {
  const { t } = useTranslation('lessons');
  const dispatch = useAppDispatch();
  const prefersPlan = useAppSelector((state) => selectPreferences(state).attendanceView === 'plan');
  const records = useClassRecords(classId, ['seatingPlans']);
  const rowCount = useMountedRowCount(sizes.denseRow, MIN_LIST_OFFSET);
  if (prefersPlan && !records) return <Skeleton rowCount={8} />;

  const hasPlan = !!records?.seatingPlans.length;
  const showsPlan = prefersPlan && hasPlan;
  const getControlProps = (student: Student): StudentControlProps => ({
    student,
    isTabStop: student === students[0],
    ...getStatus(student),
    ...handlers,
  });
  return (
    <Section
      testID="lesson-students"
      title={title}
      action={
        hasPlan && {
          icon: showsPlan ? 'list-outline' : 'apps-outline',
          label: t(showsPlan ? 'attendance.showList' : 'attendance.showPlan'),
          onPress: () =>
            dispatch(preferencesChanged({ attendanceView: showsPlan ? 'list' : 'plan' })),
        }
      }
    >
      <ArrowKeyGroup label={title} hint={t('attendance.keyboardHint')}>
        {showsPlan ? (
          <LessonSeatingPlan
            classId={classId}
            students={students}
            renderSeat={(student) => <StudentSeat {...getControlProps(student)} />}
          />
        ) : (
          <Card padded={false}>
            {students.slice(0, rowCount).map((student) => (
              <StudentRow key={student.id} {...getControlProps(student)} />
            ))}
          </Card>
        )}
      </ArrowKeyGroup>
    </Section>
  );
}
