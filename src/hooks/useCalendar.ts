import { useMemo } from 'react';

import {
  getBellTimes,
  getCurrentYear,
  getSchoolYear,
  SCHEDULE_TABLES,
  type AgendaSources,
  type BellTimes,
  type ClassSchedule,
  type SchoolCalendar,
} from '../domain/calendar';
import { useAccountRecords, useActiveClasses, useRecordsOfClasses } from './useRecords';
import { useToday } from './useToday';

/** The stored or default school year called `name`. Undefined while loading or without a name. */
export function useSchoolYear(name: string | undefined): SchoolCalendar | undefined {
  const storedYears = useAccountRecords('schoolYears');
  return name && storedYears ? getSchoolYear(name, storedYears) : undefined;
}

/** The school year that the active classes are in, or undefined while loading. */
export function useCurrentYear(): SchoolCalendar | undefined {
  const classes = useActiveClasses();
  const storedYears = useAccountRecords('schoolYears');
  const today = useToday();
  return classes && storedYears && getCurrentYear(classes, storedYears, today);
}

/** The stored or default bell times, or undefined while loading. */
export function useBellTimes(): BellTimes | undefined {
  const schedules = useAccountRecords('bellSchedules');
  return schedules && getBellTimes(schedules);
}

/** The slots and lessons of all active classes, or undefined while loading. */
export function useAgendaSources(): AgendaSources | undefined {
  const classes = useRecordsOfClasses(useActiveClasses(), ['slots', 'lessons']);
  const storedYears = useAccountRecords('schoolYears');
  const bellTimes = useBellTimes();
  return useMemo(
    () => classes && storedYears && bellTimes && { classes, storedYears, bellTimes },
    [classes, storedYears, bellTimes],
  );
}

/** The schedules of the active classes in a year, and of `includedClassId` even if archived. */
export function useClassSchedules(
  yearName: string | undefined,
  includedClassId?: string,
): readonly ClassSchedule[] | undefined {
  const activeClasses = useActiveClasses()?.filter(({ schoolYear }) => schoolYear === yearName);
  const archivedClasses = useAccountRecords('classes')?.filter(
    ({ id, archived }) => archived && id === includedClassId,
  );
  const classes = activeClasses && archivedClasses && [...activeClasses, ...archivedClasses];
  return useRecordsOfClasses(classes, SCHEDULE_TABLES);
}
