import { useMemo } from 'react';

import { createTeachingDayLookup, type GetTeachingDay } from '../domain/absences';
import type { SchoolCalendar } from '../domain/calendar';
import { useSchoolYear } from './useCalendar';
import { useClassRecords } from './useRecords';

export interface TeachingDays {
  year: SchoolCalendar;
  getTeachingDay: GetTeachingDay;
}

/** The calendar that absences of a class are counted against, or undefined while loading. */
export function useTeachingDays(classId: string): TeachingDays | undefined {
  const records = useClassRecords(classId, ['slots', 'lessons']);
  const year = useSchoolYear(records?.schoolClass.schoolYear);
  return useMemo(
    () => records && year && { year, getTeachingDay: createTeachingDayLookup(records, year) },
    [records, year],
  );
}
