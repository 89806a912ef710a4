import type { TableRecord } from '../../domain/records';
import type { AppNavigation } from '../../navigation/useAppNavigation';

/** Opens the screen that shows the record of `entry`. */
export function openRecord({ navigate }: AppNavigation, { table, record }: TableRecord): void {
  if (record.deletedAt !== null) return navigate('RecentlyDeleted');

  switch (table) {
    case 'classes':
      return navigate('Class', { classId: record.id });
    case 'schoolYears':
      return navigate('SchoolYear');
    case 'bellSchedules':
      return navigate('BellTimes');
    case 'materials':
      return navigate('Library');
    case 'slots':
      return navigate('Timetable');
    case 'students':
      return navigate('Student', { classId: record.classId, studentId: record.id });
    case 'lessons':
      return record.period
        ? navigate('Lesson', {
            classId: record.classId,
            date: record.date,
            period: `${record.period}`,
          })
        : navigate('Today', { date: record.date });
    case 'seatingPlans':
      return navigate('Class', { classId: record.classId, tab: 'seating' });
    case 'absences':
      return navigate('Class', { classId: record.classId, tab: 'absences' });
    case 'assessments':
      return navigate('Assessment', { classId: record.classId, assessmentId: record.id });
    case 'grades':
    case 'reportGrades':
    case 'notes':
      return record.studentId
        ? navigate('Student', { classId: record.classId, studentId: record.studentId })
        : navigate('Class', { classId: record.classId });
  }
}
