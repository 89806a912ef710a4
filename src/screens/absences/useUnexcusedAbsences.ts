import { useMemo } from 'react';

import {
  createTeachingDayLookup,
  listUnexcusedAbsences,
  type UnexcusedAbsences,
} from '../../domain/absences';
import { getSchoolYear } from '../../domain/calendar';
import type { SchoolClass } from '../../domain/records';
import { useAccountRecords, useActiveClasses, useRecordsOfClasses } from '../../hooks/useRecords';

export interface ClassWithUnexcused {
  schoolClass: SchoolClass;
  students: UnexcusedAbsences[];
}

/** The active classes that have unexcused absences, or undefined while loading. */
export function useUnexcusedAbsences(): ClassWithUnexcused[] | undefined {
  const storedYears = useAccountRecords('schoolYears');
  const classes = useRecordsOfClasses(useActiveClasses(), [
    'students',
    'absences',
    'slots',
    'lessons',
  ]);
  return useMemo(
    () =>
      storedYears &&
      classes?.flatMap((records) => {
        const { schoolClass } = records;
        const year = getSchoolYear(schoolClass.schoolYear, storedYears);
        const students = listUnexcusedAbsences(records, createTeachingDayLookup(records, year));
        return students.length > 0 ? { schoolClass, students } : [];
      }),
    [classes, storedYears],
  );
}
