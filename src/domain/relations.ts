import {
  getClassId,
  type ClassTable,
  type RecordBase,
  type Table,
  type TableRecord,
} from './records';
import type { RecordChange } from './records/changes';

export type ParentTable = 'students' | 'assessments';

interface ParentReferences {
  classId?: string;
  studentId?: string | null;
  assessmentId?: string | null;
}

/** The field by which a child record refers to a parent in each table. */
const REFERENCE_FIELDS = {
  classes: 'classId',
  students: 'studentId',
  assessments: 'assessmentId',
} as const;

/** The tables, besides `classes`, whose records own the records of a table. */
export const PARENT_TABLES: Partial<Record<ClassTable, readonly ParentTable[]>> = {
  grades: ['students', 'assessments'],
  notes: ['students', 'assessments'],
  reportGrades: ['students'],
  absences: ['students'],
};

export function excludeDeleted<R extends RecordBase>(records: readonly R[]): R[] {
  return records.filter((record) => record.deletedAt === null);
}

/** Drops the records that refer to a parent in `parentTable` which is not among `liveParents`. */
export function excludeOrphans<R extends RecordBase & ParentReferences>(
  records: readonly R[],
  parentTable: ParentTable,
  liveParents: readonly RecordBase[],
): readonly R[] {
  const parentIds = new Set(liveParents.map((parent) => parent.id));
  const field = REFERENCE_FIELDS[parentTable];
  return records.filter((record) => {
    const parentId = record[field];
    return !parentId || parentIds.has(parentId);
  });
}

/** Whether the class, student or assessment that owns `record` is among `parentIds`. */
export function hasParentIn(
  record: Pick<RecordBase, 'id'> & ParentReferences,
  parentIds: ReadonlySet<unknown>,
): boolean {
  return Object.values(REFERENCE_FIELDS).some((field) => parentIds.has(record[field]));
}

export function canOwnRecords(table: Table): table is keyof typeof REFERENCE_FIELDS {
  return table in REFERENCE_FIELDS;
}

/** The records among `storedRecords` that belong to `parent`, deleted or not. */
export function listChildren(
  parent: TableRecord,
  storedRecords: readonly TableRecord[],
): TableRecord[] {
  if (!canOwnRecords(parent.table)) return [];
  const field = REFERENCE_FIELDS[parent.table];
  return storedRecords.filter(({ record }) => {
    const references: RecordBase & ParentReferences = record;
    return references[field] === parent.record.id;
  });
}

function buildDeletedAtChange(
  { table, record }: TableRecord,
  deletedAt: string | null,
): RecordChange {
  return { table, id: record.id, classId: getClassId(record), patch: { deletedAt } };
}

/** Deletes `parent` and its live children with one timestamp, which groups them for a restore. */
export function buildCascadingDelete(
  parent: TableRecord,
  storedRecords: readonly TableRecord[],
  deletedAt: string,
): RecordChange[] {
  const children = listChildren(parent, storedRecords).filter(
    ({ record }) => record.deletedAt === null,
  );
  return [parent, ...children].map((entry) => buildDeletedAtChange(entry, deletedAt));
}

/** Restores `parent` and the children deleted with it. Children deleted earlier stay deleted. */
export function buildCascadingRestore(
  parent: TableRecord,
  storedRecords: readonly TableRecord[],
): RecordChange[] {
  const children = listChildren(parent, storedRecords).filter(
    ({ record }) => record.deletedAt === parent.record.deletedAt,
  );
  return [parent, ...children].map((entry) => buildDeletedAtChange(entry, null));
}
