import type { z } from 'zod';

import { absenceSchema } from './absence';
import { assessmentSchema, gradeSchema, noteSchema, reportGradeSchema } from './grading';
import { materialSchema } from './material';
import { classSchema, studentSchema } from './roster';
import { bellScheduleSchema, lessonSchema, schoolYearSchema, slotSchema } from './schedule';
import { seatingPlanSchema } from './seatingPlan';

export type { DateRange, LocalDate } from './fields';
export type { AssessmentType, GradeGroup, GradeScale } from './grading';

const accountTableSchemas = {
  classes: classSchema,
  schoolYears: schoolYearSchema,
  bellSchedules: bellScheduleSchema,
  materials: materialSchema,
};

const classTableSchemas = {
  students: studentSchema,
  slots: slotSchema,
  lessons: lessonSchema,
  seatingPlans: seatingPlanSchema,
  assessments: assessmentSchema,
  grades: gradeSchema,
  reportGrades: reportGradeSchema,
  absences: absenceSchema,
  notes: noteSchema,
};

export const tableSchemas = { ...accountTableSchemas, ...classTableSchemas };

/** A table whose records belong to the account as a whole. */
export type AccountTable = keyof typeof accountTableSchemas;
/** A table whose records have an immutable `classId` and are loaded per class. */
export type ClassTable = keyof typeof classTableSchemas;
export type Table = AccountTable | ClassTable;

export const ACCOUNT_TABLES = Object.keys(accountTableSchemas) as AccountTable[];
export const CLASS_TABLES = Object.keys(classTableSchemas) as ClassTable[];

/** A value that lost against a concurrent edit of the same field. */
export interface ConflictEntry {
  /** Equal on every device for the same losing edit. */
  id: string;
  field: string;
  value: unknown;
  editedAt: string;
}

export interface RecordBase {
  id: string;
  ownerId: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  version: number;
  /** Written only by the merge. */
  conflicts?: ConflictEntry[];
}

export type FieldsOf<T extends Table> = z.infer<(typeof tableSchemas)[T]>;
export type RecordOf<T extends Table> = RecordBase & FieldsOf<T>;

/** A record tagged with its table, for lists that mix tables. */
export type TableRecord<T extends Table = Table> = {
  [K in T]: { table: K; record: RecordOf<K> };
}[T];

export type SchoolClass = RecordOf<'classes'>;
export type Material = RecordOf<'materials'>;
export type Student = RecordOf<'students'>;
export type TimetableSlot = RecordOf<'slots'>;
export type Lesson = RecordOf<'lessons'>;
export type SeatingPlan = RecordOf<'seatingPlans'>;
export type Assessment = RecordOf<'assessments'>;
export type Grade = RecordOf<'grades'>;
export type ReportGrade = RecordOf<'reportGrades'>;
export type Absence = RecordOf<'absences'>;
export type Note = RecordOf<'notes'>;

/** A class with its records from the tables in `T`. */
export type ClassRecords<T extends ClassTable = ClassTable> = { schoolClass: SchoolClass } & {
  [K in T]: readonly RecordOf<K>[];
};

/** The unit of loading: one table of one class, or one account table (`classId` is null). */
export interface Partition<T extends Table = Table> {
  table: T;
  classId: string | null;
}

export function getClassId(fields: object): string | null {
  return 'classId' in fields && typeof fields.classId === 'string' ? fields.classId : null;
}

export function getPartitionKey({ table, classId }: Partition): string {
  return `${table}/${classId ?? ''}`;
}

export function deduplicatePartitions(partitions: readonly Partition[]): Partition[] {
  return [
    ...new Map(partitions.map((partition) => [getPartitionKey(partition), partition])).values(),
  ];
}
