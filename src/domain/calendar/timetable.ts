import { addDaysToDate } from '../dates';
import type { FieldsOf, LocalDate, TimetableSlot } from '../records';
import { buildDelete, buildInsert, buildUpdate, type RecordChange } from '../records/changes';
import { pickEditedFields } from '../records/editedFields';
import type { EditContext } from '../records/ids';
import { getPeriodTimes, type BellTimes } from './bellTimes';
import type { LessonSources } from './lessons';
import { buildRelocationChanges } from './relocation';
import type { SchoolCalendar } from './schoolYear';
import { getSlotValidity, type SlotPosition } from './slots';

/** A slot to create. Without `validFrom` it starts on the date of the edit. */
export type SlotDraft = SlotPosition & Pick<FieldsOf<'slots'>, 'room' | 'subject'>;

export interface TimetableEdit {
  records: LessonSources & { schoolClass: { id: string } };
  year: SchoolCalendar;
  bellTimes: BellTimes;
  /** The first date that the edit affects. Null means the whole school year. */
  from: LocalDate | null;
}

/**
 * Ends the `removed` slots of a class before `edit.from`, starts the `added` ones on that date, and
 * moves the lessons planned ahead onto the result. Earlier dates keep their lessons. A removed slot
 * that was never valid before `edit.from` is edited in place or deleted.
 */
export function buildSlotChanges(
  edit: TimetableEdit,
  removed: readonly TimetableSlot[],
  added: readonly SlotDraft[],
  context: EditContext,
): RecordChange[] {
  const { records, year, bellTimes } = edit;
  const from = edit.from && edit.from > year.startDate ? edit.from : null;
  const ended = removed.filter((slot) => from && getSlotValidity(slot, year).from < from);
  const unused = new Set(removed.filter((slot) => !ended.includes(slot)));

  const changes = added.map((draft) => {
    const { weekday, period } = draft;
    const fields = {
      room: draft.room,
      weekPattern: draft.weekPattern,
      subject: draft.subject || null,
      validFrom: draft.validFrom ?? from,
      validUntil: draft.validUntil ?? null,
    };
    const reusable = [...unused].find((slot) => slot.weekday === weekday && slot.period === period);
    if (reusable) {
      unused.delete(reusable);
      return buildUpdate('slots', reusable, pickEditedFields(reusable, fields));
    }
    const position = { classId: records.schoolClass.id, weekday, period };
    const times = getPeriodTimes(bellTimes, period);
    return buildInsert('slots', context.createId(), { ...position, ...times, ...fields });
  });
  for (const slot of unused) changes.push(buildDelete('slots', slot, context.now));
  for (const slot of ended) {
    changes.push(buildUpdate('slots', slot, { validUntil: from && addDaysToDate(from, -1) }));
  }
  if (changes.length === 0) return [];
  const sources = { lessons: records.lessons, slots: applySlotChanges(records.slots, changes) };
  return [...changes, ...buildRelocationChanges(sources, year, from, context)];
}

/**
 * Makes `drafts` the whole timetable of a class from `edit.from` on. A slot that already matches a
 * draft is kept, so applying the same timetable twice changes nothing.
 */
export function buildNewTimetable(
  edit: TimetableEdit,
  drafts: readonly SlotDraft[],
  context: EditContext,
): RecordChange[] {
  const { records, year } = edit;
  const from = edit.from && edit.from > year.startDate ? edit.from : year.startDate;
  const affected = records.slots.filter((slot) => getSlotValidity(slot, year).to >= from);
  const kept = affected.filter(
    (slot) =>
      getSlotValidity(slot, year).from <= from &&
      !slot.validUntil &&
      drafts.some((draft) => isSameSlot(slot, draft)),
  );
  return buildSlotChanges(
    edit,
    affected.filter((slot) => !kept.includes(slot)),
    drafts.filter((draft) => !kept.some((slot) => isSameSlot(slot, draft))),
    context,
  );
}

/** Compares everything but the class, the times and the validity. */
export function isSameSlot(a: SlotDraft, b: SlotDraft): boolean {
  return (
    a.weekday === b.weekday &&
    a.period === b.period &&
    a.weekPattern === b.weekPattern &&
    a.room === b.room &&
    (a.subject ?? '') === (b.subject ?? '')
  );
}

/** Returns the live slots after `changes`. New slots lack the common record fields except `id`. */
export function applySlotChanges(
  slots: readonly TimetableSlot[],
  changes: readonly RecordChange[],
): TimetableSlot[] {
  const slotsById = new Map(slots.map((slot) => [slot.id, slot]));
  for (const { id, patch } of changes) {
    slotsById.set(id, { ...slotsById.get(id), ...patch, id } as TimetableSlot);
  }
  return [...slotsById.values()].filter((slot) => !slot.deletedAt);
}
