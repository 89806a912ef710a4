import { z } from 'zod';

import { addDaysToDate } from '../dates';
import type { ClassRecords, LocalDate, TimetableSlot } from '../records';
import type { RecordChange } from '../records/changes';
import type { EditContext } from '../records/ids';
import { slotSchema } from '../records/schedule';
import { PERIODS, type BellTimes } from './bellTimes';
import { clampToYear, type SchoolCalendar } from './schoolYear';
import { findOverlap, narrowValidity } from './slots';
import { buildSlotChanges, isSameSlot, type SlotDraft } from './timetable';

export const SCHEDULE_TABLES = ['slots', 'lessons', 'absences'] as const;
export type ClassSchedule = ClassRecords<(typeof SCHEDULE_TABLES)[number]>;

/** The timetable of one school year, as the editor shows it. */
export interface Timetable {
  classes: readonly ClassSchedule[];
  year: SchoolCalendar;
  bellTimes: BellTimes;
  today: LocalDate;
  /** The date whose slots are shown. */
  date: LocalDate;
  /** Whether the teacher chose `date` as the start of their edits. */
  isDateChosen: boolean;
}

export const slotFormSchema = slotSchema
  .pick({ classId: true, weekday: true, period: true, weekPattern: true })
  .extend({ room: z.string().trim(), subject: z.string().trim(), isDouble: z.boolean() });
export type SlotFormValues = z.infer<typeof slotFormSchema>;

export function hasEntriesBefore({ lessons, absences }: ClassSchedule, date: LocalDate): boolean {
  return [lessons, absences].some((records) => records.some((record) => record.date < date));
}

/** The first date that is not past. `today` is past once an absence is recorded for it. */
export function getFirstOpenDate(classes: readonly ClassSchedule[], today: LocalDate): LocalDate {
  const hasAbsenceToday = classes.some(({ absences }) =>
    absences.some(({ date }) => date === today),
  );
  return hasAbsenceToday ? addDaysToDate(today, 1) : today;
}

/**
 * The first date from which the lessons of `classes` can change without changing a past figure.
 * Null means the whole year.
 */
export function getDefaultEditStart(
  classes: readonly ClassSchedule[],
  year: SchoolCalendar,
  today: LocalDate,
): LocalDate | null {
  const date = getFirstOpenDate(classes, today);
  return classes.some((records) => hasEntriesBefore(records, date))
    ? clampToYear(year, date)
    : null;
}

export function listAllSlots({ classes }: Timetable): TimetableSlot[] {
  return classes.flatMap(({ slots }) => slots);
}

/** The first date that an edit of `slots` affects. Null means the whole year. */
export function getEditStart(
  timetable: Timetable,
  slots: readonly ({ classId: string } | null)[],
): LocalDate | null {
  if (timetable.isDateChosen) return timetable.date;
  const editedClasses = timetable.classes.filter(({ schoolClass }) =>
    slots.some((slot) => slot?.classId === schoolClass.id),
  );
  return getDefaultEditStart(editedClasses, timetable.year, timetable.today);
}

function createDrafts(
  timetable: Timetable,
  replaced: readonly TimetableSlot[],
  values: SlotFormValues,
): SlotDraft[] {
  const { classId, isDouble, ...fields } = values;
  const schoolClass = timetable.classes.find(
    (records) => records.schoolClass.id === classId,
  )?.schoolClass;
  const otherSlots = listAllSlots(timetable).filter((slot) => !replaced.includes(slot));
  const startDates = [getEditStart(timetable, [...replaced, values]), replaced[0]?.validFrom];
  const draft = {
    ...fields,
    subject: fields.subject === schoolClass?.subject ? null : fields.subject,
    validFrom: startDates.filter(Boolean).sort().at(-1),
    validUntil: replaced[0]?.validUntil,
  };
  return PERIODS.slice(fields.period - 1, fields.period + (isDouble ? 1 : 0)).map((period) =>
    narrowValidity({ ...draft, period }, otherSlots, timetable.year, timetable.date),
  );
}

/** Finds a slot that forbids saving `values` in place of the `replaced` slots. */
export function findBlockingSlot(
  timetable: Timetable,
  replaced: readonly TimetableSlot[],
  values: SlotFormValues,
): TimetableSlot | undefined {
  const otherSlots = listAllSlots(timetable).filter((slot) => !replaced.includes(slot));
  return createDrafts(timetable, replaced, values)
    .map((draft) => findOverlap(draft, otherSlots, timetable.year))
    .find(Boolean);
}

/** Saves `values` in place of the `replaced` slots. With null `values`, only removes those. */
export function buildSlotEdit(
  timetable: Timetable,
  replaced: readonly TimetableSlot[],
  values: SlotFormValues | null,
  context: EditContext,
): RecordChange[] {
  const { year, bellTimes } = timetable;
  const from = getEditStart(timetable, [...replaced, values]);
  return timetable.classes.flatMap((records) => {
    const slots = replaced.filter(({ classId }) => classId === records.schoolClass.id);
    const drafts =
      values?.classId === records.schoolClass.id ? createDrafts(timetable, replaced, values) : [];
    return buildSlotChanges(
      { records, year, bellTimes, from },
      slots.filter((slot) => !drafts.some((draft) => isSameSlot(slot, draft))),
      drafts.filter((draft) => !slots.some((slot) => isSameSlot(slot, draft))),
      context,
    );
  });
}

/** Returns `slot` with the other half of its double period, if it has one among `validSlots`. */
export function getSlotGroup(
  slot: TimetableSlot,
  validSlots: readonly TimetableSlot[],
): [TimetableSlot, ...TimetableSlot[]] {
  const findEqualSlot = (period: number): TimetableSlot | undefined =>
    validSlots.find(
      (other) => other.classId === slot.classId && isSameSlot(other, { ...slot, period }),
    );
  let firstPeriod = slot.period;
  while (findEqualSlot(firstPeriod - 1)) firstPeriod -= 1;

  // A run of three or more equal slots is paired up from its start.
  const isFirstHalf = (slot.period - firstPeriod) % 2 === 0;
  const otherHalf = findEqualSlot(slot.period + (isFirstHalf ? 1 : -1));
  if (!otherHalf) return [slot];
  return isFirstHalf ? [slot, otherHalf] : [otherHalf, slot];
}

/** The subject of a class, and the room of one of its slots. */
export function getClassDefaults(
  { classes }: Timetable,
  classId: string | undefined,
): Pick<SlotFormValues, 'subject' | 'room'> {
  const records = classes.find(({ schoolClass }) => schoolClass.id === classId);
  return { subject: records?.schoolClass.subject ?? '', room: records?.slots.at(-1)?.room ?? '' };
}
