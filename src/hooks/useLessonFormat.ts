import { useMemo } from 'react';

import {
  getWeekCycle,
  getWeekNumber,
  getWeekParity,
  type AgendaEntry,
  type SchoolCalendar,
} from '../domain/calendar';
import { formatClassName } from '../domain/classes';
import { addDaysToDate } from '../domain/dates';
import type { LocalDate } from '../domain/records';
import type { PeriodTimes } from '../domain/records/schedule';
import { useTranslation } from '../i18n/useTranslation';
import { useFormat } from './useFormat';

export interface LessonFormat {
  /** "Period 3" or "Periods 1–2" */
  formatPeriods: (periods: readonly number[]) => string;
  /** "Room 101" for a room number, a room name as it is, and "" for no room. */
  formatRoom: (room: string) => string;
  /** `weekday` is 1 for Monday. */
  formatWeekday: (weekday: number, style?: 'weekday' | 'weekdayShort') => string;
  /** "Week 2 · even" or "Week 2 · A" */
  formatWeek: (year: SchoolCalendar, date: LocalDate) => string;
}

const REFERENCE_MONDAY = '2024-01-01';

/** "3" or "1–2". `periods` are consecutive. */
export function formatPeriodRange(periods: readonly number[]): string {
  return [...new Set([periods[0], periods.at(-1)])].join('–');
}

export function formatTimes({ startTime, endTime }: PeriodTimes): string {
  return `${startTime}–${endTime}`;
}

/** The name of the class, with the subject of the slot if it has one of its own. */
export function formatLessonName({ schoolClass, lessons }: AgendaEntry): string {
  const subject = lessons[0].slot?.subject ?? schoolClass.subject;
  return formatClassName({ name: schoolClass.name, subject });
}

export function useLessonFormat(): LessonFormat {
  const { t } = useTranslation(['lessons', 'timetable']);
  const { formatDate } = useFormat();
  return useMemo(
    () => ({
      formatPeriods: (periods) =>
        t('periods', { count: periods.length, periods: formatPeriodRange(periods) }),
      formatRoom: (room) => (/^\D{0,3}\d/.test(room) ? t('room', { room }) : room),
      formatWeekday: (weekday, style = 'weekday') =>
        formatDate(addDaysToDate(REFERENCE_MONDAY, weekday - 1), style),
      formatWeek: (year, date) => {
        const labels = getWeekCycle(year, date).anchorDate ? 'alternatingParity' : 'parity';
        return t(`timetable:${labels}.${getWeekParity(year, date)}`, { week: getWeekNumber(date) });
      },
    }),
    [t, formatDate],
  );
}
