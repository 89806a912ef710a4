import { z } from 'zod';

import type { FieldsOf, Lesson } from '../records';
import {
  buildInsert,
  buildUpdate,
  buildUpsert,
  type RecordChange,
  type RecordPatch,
} from '../records/changes';
import { pickEditedFields } from '../records/editedFields';
import { idSchema, localDateSchema, periodSchema } from '../records/fields';
import { deriveRecordId, type EditContext } from '../records/ids';
import type { ScheduledLesson } from './lessons';

type LessonFields = FieldsOf<'lessons'>;

/** What a teacher prepares for a lesson. The note and the status stay with the date. */
export type LessonPlan = Pick<LessonFields, 'topic' | 'content' | 'homework' | 'materialIds'>;
export type LessonPatch = Partial<LessonPlan & Pick<LessonFields, 'note' | 'status' | 'movedFrom'>>;

export const EMPTY_PLAN: LessonPlan = { topic: '', content: '', homework: '', materialIds: [] };
const INITIAL_FIELDS = { ...EMPTY_PLAN, note: '', status: 'planned' } as const;

export function getPlan(record: Lesson | null): LessonPlan {
  const { topic, content, homework, materialIds } = record ?? EMPTY_PLAN;
  return { topic, content, homework, materialIds };
}

export function hasPlan(record: Lesson | null): boolean {
  return !!record && Object.values(getPlan(record)).some((value) => value.length > 0);
}

export function hasPlanOrNote(record: Lesson | null): boolean {
  return hasPlan(record) || !!record?.note;
}

/**
 * Edits the fields of `patch` that differ from `lesson`; returns no change if none does.
 * A generated lesson is stored by its first edit, under an id derived from its slot and date.
 */
export function buildLessonUpdate(
  lesson: ScheduledLesson,
  patch: LessonPatch,
  context: EditContext,
): RecordChange[] {
  const edits = pickEditedFields<LessonPatch>(lesson.record ?? INITIAL_FIELDS, patch);
  return Object.keys(edits).length > 0 ? [buildLessonWrite(lesson, edits, context)] : [];
}

/**
 * Stores what the teacher typed. It is not compared with `lesson`, which may predate an earlier
 * keystroke. A new topic ties the plan to this date, even if the plan was once moved here.
 */
export function buildLessonInput(
  lesson: ScheduledLesson,
  patch: LessonPatch,
  context: EditContext,
): RecordChange {
  const isReplanned = patch.topic !== undefined && !!lesson.record?.movedFrom;
  return buildLessonWrite(lesson, isReplanned ? { ...patch, movedFrom: null } : patch, context);
}

function buildLessonWrite(
  { classId, date, period, slot, record }: ScheduledLesson,
  patch: RecordPatch<'lessons'>,
  context: EditContext,
): RecordChange {
  if (record) return buildUpdate('lessons', record, patch);
  if (!slot) throw new Error(`The lesson on ${date} in period ${period} has no slot and no record`);
  const key = { slotId: slot.id, date };
  const id = deriveRecordId(context.deriveId, 'lessons', key);
  return buildUpsert('lessons', id, { ...INITIAL_FIELDS, ...key, classId, period }, patch);
}

export const extraLessonSchema = z.object({
  classId: idSchema,
  date: localDateSchema,
  periods: z.array(periodSchema).min(1),
  room: z.string().trim(),
});
export type ExtraLessonDraft = z.infer<typeof extraLessonSchema>;

export function buildExtraLessons(
  { periods, ...fields }: ExtraLessonDraft,
  context: EditContext,
): RecordChange[] {
  return periods.map((period) =>
    buildInsert('lessons', context.createId(), {
      ...INITIAL_FIELDS,
      ...fields,
      slotId: null,
      period,
    }),
  );
}
