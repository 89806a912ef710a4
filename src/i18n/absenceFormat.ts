import type { TFunction } from 'i18next';

import type { AbsenceEntry, AbsencePeriods, AbsenceTotals } from '../domain/absences';
import { joinDetails } from './format';

type Translate = TFunction<'absences'>;

/** "Whole day" or "Periods 1, 2" */
export function formatPeriods(t: Translate, periods: AbsencePeriods): string {
  if (periods === 'day') return t('wholeDay');
  return t('periods', { count: periods.length, periods: periods.join(', ') });
}

/** "Period 1 · 10 min late · Missed the bus" */
export function formatEntryDetails(t: Translate, entry: AbsenceEntry): string {
  const lateness = entry.kind === 'late' && t('minutesLate', { count: entry.lateMinutes });
  return joinDetails(formatPeriods(t, entry.periods), lateness, entry.reason);
}

/** "4 lessons", "1 day" or "4 lessons and 1 day" */
export function formatMissedTime(t: Translate, lessonCount: number, dayCount: number): string {
  const lessons = t('lessonCount', { count: lessonCount });
  const days = t('dayCount', { count: dayCount });
  if (dayCount === 0) return lessons;
  return lessonCount === 0 ? days : t('lessonsAndDays', { lessons, days });
}

export function formatUnexcusedTime(t: Translate, totals: AbsenceTotals): string {
  return formatMissedTime(t, totals.unexcusedLessons, totals.unexcusedDays);
}
