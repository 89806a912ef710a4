import { useMemo } from 'react';

import { listAgenda, type AgendaEntry } from '../../domain/calendar';
import { useBellTimes } from '../../hooks/useCalendar';
import { useAccountRecords, useClassRecords } from '../../hooks/useRecords';

/** Wider than the school year, so that a stored lesson stays listed if the year is shortened. */
const ALL_DATES = { from: '1900-01-01', to: '2999-12-31' };

/** Every lesson of a class in chronological order, or undefined while loading. */
export function useClassAgenda(classId: string): AgendaEntry[] | undefined {
  const records = useClassRecords(classId, ['slots', 'lessons']);
  const storedYears = useAccountRecords('schoolYears');
  const bellTimes = useBellTimes();
  const isUnknownClass = useAccountRecords('classes')?.every(({ id }) => id !== classId);
  return useMemo(() => {
    if (isUnknownClass) return [];
    if (!records || !storedYears || !bellTimes) return undefined;
    return listAgenda({ classes: [records], storedYears, bellTimes }, ALL_DATES);
  }, [isUnknownClass, records, storedYears, bellTimes]);
}

/** A lesson with its position in the lessons of its class. */
export interface OpenLesson {
  entry: AgendaEntry;
  laterEntries: AgendaEntry[];
  /** The closest earlier lesson that was not cancelled. */
  lastEntry: AgendaEntry | undefined;
  /** All periods in which the class has a lesson on that date. */
  dayPeriods: number[];
}

/** The lesson of a class in `period` of `date`. Undefined while loading, null if there is none. */
export function useOpenLesson(
  classId: string,
  date: string,
  period: number,
): OpenLesson | null | undefined {
  const entries = useClassAgenda(classId);
  return useMemo(() => {
    if (!entries) return undefined;
    const dayEntries = entries.filter((each) => each.date === date);
    const entry = dayEntries.find(({ periods }) => periods.includes(period));
    if (!entry) return null;
    const index = entries.indexOf(entry);
    return {
      entry,
      laterEntries: entries.slice(index + 1),
      lastEntry: entries
        .slice(0, index)
        .filter(({ status }) => status !== 'cancelled')
        .at(-1),
      dayPeriods: dayEntries.flatMap(({ periods }) => periods),
    };
  }, [entries, date, period]);
}
