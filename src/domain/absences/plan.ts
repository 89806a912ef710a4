import { listSchoolDays, type SchoolCalendar } from '../calendar';
import type { Absence, FieldsOf, LocalDate, Student } from '../records';
import { buildInsert, type RecordChange } from '../records/changes';
import type { EditContext } from '../records/ids';
import { isEnrolledOn } from '../students';
import { buildAbsenceUpdates, buildPeriodRemoval } from './attendance';
import { getDraftFields, type AbsenceDraft, type AbsenceErrorCode } from './draft';
import { doPeriodsOverlap } from './periods';
import { findOverlappingAbsences, type AbsenceEntry } from './state';
import { isCounted, type GetTeachingDay } from './totals';

export interface DraftTarget {
  student: Student;
  absences: readonly Absence[];
  year: SchoolCalendar;
  getTeachingDay: GetTeachingDay;
  /** The entry that the draft replaces, as it was when the form opened. */
  editedEntry?: AbsenceEntry;
}

/** What saving a draft would do. */
export interface AbsencePlan {
  /** The fields of one record per date. */
  entries: FieldsOf<'absences'>[];
  /** The existing records that the overlap rule forbids beside `entries`. */
  overlaps: Absence[];
  error?: AbsenceErrorCode;
}

function createRefusal(error: AbsenceErrorCode): AbsencePlan {
  return { entries: [], overlaps: [], error };
}

export function planAbsence(
  draft: AbsenceDraft,
  { student, absences, year, getTeachingDay, editedEntry }: DraftTarget,
): AbsencePlan {
  const requestedDates =
    draft.extent === 'days'
      ? listSchoolDays(year, { from: draft.date, to: draft.endDate })
      : [draft.date];
  if (requestedDates.length === 0) return createRefusal('noSchoolDay');

  const isEditedDate = (date: LocalDate): boolean => date === editedEntry?.date;
  const dates = requestedDates.filter((date) => isEditedDate(date) || isEnrolledOn(student, date));
  if (dates.length === 0) return createRefusal('notEnrolled');

  const fields = getDraftFields(draft, student);
  const entries = dates
    .filter((date) => isEditedDate(date) || isCounted(fields, getTeachingDay(date)))
    .map((date) => ({ ...fields, date }));
  if (entries.length === 0) return createRefusal('noLesson');

  // An overlap that two devices created must not block editing either of its entries.
  const overlapsEditedEntry = (record: Absence): boolean =>
    record.date === editedEntry?.date && doPeriodsOverlap(record.periods, editedEntry.periods);
  const overlaps = entries
    .flatMap(({ date, periods }) => findOverlappingAbsences(absences, student.id, date, periods))
    .filter((record) => !overlapsEditedEntry(record));
  return { entries, overlaps };
}

/** Builds the changes that store `plan`. Its overlaps lose the periods that it covers. */
export function buildAbsenceChanges(
  context: EditContext,
  { entries, overlaps }: AbsencePlan,
  { student, getTeachingDay, editedEntry }: DraftTarget,
): RecordChange[] {
  const replacement = entries.find(({ date }) => date === editedEntry?.date) ?? entries[0];
  if (!replacement) return [];

  const removals = overlaps.map((record) =>
    buildPeriodRemoval(context, record, replacement.periods, getTeachingDay(record.date).periods),
  );
  const writes = entries.flatMap((fields) => {
    if (!editedEntry || fields !== replacement) {
      return buildInsert('absences', context.createId(), fields);
    }
    return editedEntry.records.flatMap((record) => buildAbsenceUpdates(record, fields));
  });
  return [...removals, ...writes];
}
