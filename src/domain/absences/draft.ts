import { z } from 'zod';

import type { FieldsOf, Student } from '../records';
import { absenceSchema } from '../records/absence';
import { periodSchema } from '../records/fields';
import { normalizePeriods } from './periods';
import type { AbsenceEntry, AbsenceState } from './state';

export const ABSENCE_STATUSES = ['unexcused', 'excused', 'schoolEvent'] as const;
export type AbsenceStatus = (typeof ABSENCE_STATUSES)[number];

/** The message of each issue of `absenceDraftSchema`, and the errors of `planAbsence`. */
export type AbsenceErrorCode =
  | 'studentRequired'
  | 'dateRequired'
  | 'endBeforeStart'
  | 'periodRequired'
  | 'lateMinutesInvalid'
  | 'notEnrolled'
  | 'noLesson'
  | 'noSchoolDay';

function isValidLateMinutes(text: string): boolean {
  return /^\d*$/.test(text) && absenceSchema.shape.lateMinutes.safeParse(Number(text)).success;
}

/** The input of the absence form. `extent` decides which of its fields apply. */
export const absenceDraftSchema = z
  .object({
    studentId: z.string().min(1, 'studentRequired'),
    extent: z.enum(['day', 'periods', 'days']),
    date: z.iso.date('dateRequired'),
    endDate: z.string(),
    periods: z.array(periodSchema),
    status: z.enum(ABSENCE_STATUSES),
    lateMinutes: z.string().trim(),
    reason: z.string().trim(),
  })
  .superRefine((draft, context) => {
    const addError = (field: keyof typeof draft, message: AbsenceErrorCode): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (draft.extent === 'days' && draft.endDate < draft.date) {
      addError('endDate', 'endBeforeStart');
    }
    if (draft.extent === 'periods' && draft.periods.length === 0) {
      addError('periods', 'periodRequired');
    }
    if (allowsLateness(draft) && !isValidLateMinutes(draft.lateMinutes)) {
      addError('lateMinutes', 'lateMinutesInvalid');
    }
  });

export type AbsenceDraft = z.infer<typeof absenceDraftSchema>;

export function allowsLateness(draft: { extent: string; status: AbsenceStatus }): boolean {
  return draft.extent !== 'days' && draft.status !== 'schoolEvent';
}

export function getAbsenceStatus({ kind, excused }: AbsenceState): AbsenceStatus {
  if (kind === 'schoolEvent') return kind;
  return excused ? 'excused' : 'unexcused';
}

/** Returns the draft that edits `entry`, or that starts a new entry from some of its fields. */
export function createAbsenceDraft(
  entry: AbsenceEntry | Pick<AbsenceEntry, 'studentId' | 'date' | 'periods'>,
): AbsenceDraft {
  const state = 'records' in entry ? entry : undefined;
  return {
    studentId: entry.studentId,
    extent: entry.periods === 'day' ? 'day' : 'periods',
    date: entry.date,
    endDate: entry.date,
    periods: entry.periods === 'day' ? [] : entry.periods,
    status: state ? getAbsenceStatus(state) : 'unexcused',
    lateMinutes: state?.lateMinutes ? String(state.lateMinutes) : '',
    reason: state?.reason ?? '',
  };
}

/** Returns the fields of the record for the first date of `draft`. */
export function getDraftFields(draft: AbsenceDraft, student: Student): FieldsOf<'absences'> {
  return {
    classId: student.classId,
    studentId: student.id,
    date: draft.date,
    periods: normalizePeriods(draft.extent === 'periods' ? draft.periods : 'day'),
    excused: draft.status !== 'unexcused',
    schoolEvent: draft.status === 'schoolEvent',
    lateMinutes: allowsLateness(draft) ? Number(draft.lateMinutes) : 0,
    reason: draft.reason,
  };
}
