import type { ReactElement, ReactNode } from 'react';

import { Box, Section, Skeleton, Stack } from '../../components';
import type { Student } from '../../domain/records';
import type { Desk } from '../../domain/records/seatingPlan';
import { getActivePlan } from '../../domain/seating/plans';
import {
  findOccupant,
  hasDesk,
  listUnseatedStudents,
  resolveSeats,
} from '../../domain/seating/seats';
import { useClassRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDeskStyles } from './deskStyles';
import { NoSeatingPlan } from './NoSeatingPlan';
import { PlanCanvas } from './PlanCanvas';

interface LessonSeatingPlanProps {
  classId: string;
  /** The students who are in the class on the day of the lesson. */
  students: readonly Student[];
  renderSeat: (student: Student) => ReactNode;
}

/** Arranges `students` as the active plan seats them, followed by those without a seat. */
export function LessonSeatingPlan({
  classId,
  students,
  renderSeat,
}: LessonSeatingPlanProps): ReactElement {
  const { t } = useTranslation('seating');
  const deskStyles = useDeskStyles();
  const navigation = useAppNavigation();
  const records = useClassRecords(classId, ['seatingPlans']);
  if (!records) return <Skeleton rowCount={4} />;

  const plan = getActivePlan(records.seatingPlans);
  if (!plan)
    return (
      <NoSeatingPlan onCreate={() => navigation.navigate('Class', { classId, tab: 'seating' })} />
    );

  const seats = resolveSeats(plan, students);
  const unseatedStudents = listUnseatedStudents(seats, students);
  const renderDesk = (desk: Desk): ReactNode => {
    const student = findOccupant(seats, students, desk);
    if (student) return renderSeat(student);
    return hasDesk(plan, desk) && <Box style={[deskStyles.desk, deskStyles.empty]} />;
  };

  return (
    <Stack testID="lesson-seating-plan">
      <PlanCanvas plan={plan} renderDesk={renderDesk} />
      {unseatedStudents.length > 0 && (
        <Section title={t('tray.title')}>
          <Stack direction="row" gap="xs" wrap>
            {unseatedStudents.map((student) => (
              <Box key={student.id} style={deskStyles.token}>
                {renderSeat(student)}
              </Box>
            ))}
          </Stack>
        </Section>
      )}
    </Stack>
  );
}
