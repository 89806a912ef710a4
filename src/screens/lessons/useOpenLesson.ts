import { useMemo } from 'react';

import type { AgendaEntry } from '../../domain/calendar';
import { useClassAgenda } from './useClassAgenda';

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
    const dayEntries = entries.filter((candidate) => candidate.date === date);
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
