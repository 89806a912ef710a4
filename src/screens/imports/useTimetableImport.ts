import { clampToYear, getDefaultEditStart, type ClassSchedule } from '../../domain/calendar';
import { getWorkingSchoolYear } from '../../domain/classes';
import { addDaysToDate, getMonday } from '../../domain/dates';
import {
  suggestAssignments,
  TIMETABLE_IMPORT_TABLES,
  type TimetableImport,
} from '../../domain/imports/timetableImport';
import { getCourseKey, type Course } from '../../domain/imports/untisTimetable';
import type { LocalDate } from '../../domain/records';
import { useBellTimes, useSchoolYear } from '../../hooks/useCalendar';
import { useDraftState } from '../../hooks/useDraft';
import { useActiveClasses, useRecordsOfClasses } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

interface TimetableImportDraft {
  /** Undefined while the existing classes load. */
  timetableImport: (TimetableImport & { classes: readonly ClassSchedule[] }) | undefined;
  assignClass: (course: Course, classId: string | null) => void;
  setFromDate: (date: LocalDate) => void;
}

export function useTimetableImport(courses: readonly Course[]): TimetableImportDraft {
  const today = useToday();
  const activeClasses = useActiveClasses();
  const year = useSchoolYear(activeClasses && getWorkingSchoolYear(activeClasses, today));
  const yearClasses = year && activeClasses?.filter(({ schoolYear }) => schoolYear === year.name);
  const classes = useRecordsOfClasses(yearClasses, [...TIMETABLE_IMPORT_TABLES, 'absences']);
  const bellTimes = useBellTimes();
  const [overrides, setOverrides] = useDraftState<Record<string, { classId: string | null }>>(
    ['timetableClasses'],
    {},
  );
  const [fromDate, setFromDate] = useDraftState<LocalDate | undefined>(
    ['timetableStart'],
    undefined,
  );

  const assignClass = (course: Course, classId: string | null): void =>
    setOverrides({ ...overrides, [getCourseKey(course)]: { classId } });
  if (!year || !yearClasses || !classes || !bellTimes) {
    return { timetableImport: undefined, assignClass, setFromDate };
  }

  // A first timetable covers the whole year, unless that would recount past absences.
  const hasTimetable = classes.some(({ slots }) => slots.length > 0);
  const nextMonday = clampToYear(year, getMonday(addDaysToDate(today, 7)));
  const firstDate = getDefaultEditStart(classes, year, today) ?? year.startDate;
  const from = fromDate ?? (hasTimetable ? nextMonday : firstDate);
  const assignments = suggestAssignments(courses, yearClasses).map((assignment) => ({
    ...assignment,
    ...overrides[getCourseKey(assignment.course)],
  }));
  return {
    timetableImport: { assignments, classes, year, bellTimes, from },
    assignClass,
    setFromDate,
  };
}
