import isEqual from 'fast-deep-equal';

import { applySlotChanges, type ClassSchedule, type SchoolCalendar } from '../calendar';
import { groupBy } from '../groupBy';
import type { LocalDate } from '../records';
import type { RecordChange } from '../records/changes';
import { createTeachingDayLookup } from './teachingDays';
import { countAbsences } from './totals';

/** Lists the dates up to `today` whose absences count differently after the slot `changes`. */
export function listRecountedDates(
  classes: readonly ClassSchedule[],
  year: SchoolCalendar,
  changes: readonly RecordChange[],
  today: LocalDate,
): LocalDate[] {
  const dates = classes.flatMap((records) => {
    const slotChanges = changes.filter(
      ({ table, classId }) => table === 'slots' && classId === records.schoolClass.id,
    );
    if (slotChanges.length === 0) return [];
    const slots = applySlotChanges(records.slots, slotChanges);
    const getDayBefore = createTeachingDayLookup(records, year);
    const getDayAfter = createTeachingDayLookup({ ...records, slots }, year);
    const pastAbsences = records.absences.filter(({ date }) => date <= today);
    return [...groupBy(pastAbsences, ({ date }) => date)]
      .filter(
        ([, absences]) =>
          !isEqual(countAbsences(absences, getDayBefore), countAbsences(absences, getDayAfter)),
      )
      .map(([date]) => date);
  });
  return [...new Set(dates)].sort();
}
