import type { LocalDate } from './fields';

/** Maps `parts` to a UUID by a keyed hash. The result is equal on all devices of one account. */
export type DeriveId = (...parts: string[]) => string;

/** The inputs that a pure rule needs to build record changes. */
export interface EditContext {
  /** The current time as an ISO timestamp. */
  now: string;
  today: LocalDate;
  createId: () => string;
  deriveId: DeriveId;
}

/**
 * The fields that identify a record in each table with derived ids.
 * A record in which one of them is unset has a random id.
 */
interface NaturalKeys {
  assessments: { classId: string; lessonDate: LocalDate };
  grades: { assessmentId: string; studentId: string };
  lessons: { slotId: string; date: LocalDate };
  reportGrades: { studentId: string; term: number };
  schoolYears: { name: string };
  bellSchedules: object;
}

export type DerivedIdTable = keyof NaturalKeys;

export const NATURAL_KEY_FIELDS: { [T in DerivedIdTable]: (keyof NaturalKeys[T])[] } = {
  assessments: ['classId', 'lessonDate'],
  grades: ['assessmentId', 'studentId'],
  lessons: ['slotId', 'date'],
  reportGrades: ['studentId', 'term'],
  schoolYears: ['name'],
  bellSchedules: [],
};

export function deriveRecordId<T extends DerivedIdTable>(
  deriveId: DeriveId,
  table: T,
  key: NaturalKeys[T],
): string {
  return deriveId(table, ...NATURAL_KEY_FIELDS[table].map((field) => String(key[field])));
}
