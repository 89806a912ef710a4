import { z } from 'zod';

const fieldsSchema = z.record(z.string(), z.unknown());
const versionVectorSchema = z.record(z.string(), z.int());

const editSchema = z.object({
  replicaId: z.string(),
  counter: z.int(),
  editedAt: z.string(),
  /** The edited values that no causally later edit has replaced. */
  values: fieldsSchema,
  /** The initial values of a creation, among them `createdAt`. They lose to every edited value. */
  defaults: fieldsSchema.optional(),
  /** The elements that this edit added to set fields, as "field:JSON". */
  members: z.array(z.string()).optional(),
  /** The fields of `values` that a later edit replaced and that remain only as conflict entries. */
  superseded: z.array(z.string()).optional(),
  /** The fields of `values` whose conflict entries the user has dismissed. */
  dismissed: z.array(z.string()).optional(),
  /** Set on a delete: the edits that the deleting device had seen. */
  observed: versionVectorSchema.optional(),
});

/**
 * The replicated state of one record: an observed-remove set of (edit, field) pairs. A pair that
 * `clock` covers and `edits` lacks has been replaced. Two pairs with one field are concurrent.
 */
export const recordStateSchema = z.object({
  id: z.string(),
  clock: versionVectorSchema,
  /** The counter of each replica's latest erasure. */
  erasures: versionVectorSchema.optional(),
  /** Sorted by `compareEdits`. Empty if the record is erased. */
  edits: z.array(editSchema),
});

export type Fields = z.infer<typeof fieldsSchema>;
export type VersionVector = z.infer<typeof versionVectorSchema>;
export type Edit = z.infer<typeof editSchema>;
export type RecordState = z.infer<typeof recordStateSchema>;

/** The author and the device time of an edit. */
export type EditStamp = Pick<Edit, 'replicaId' | 'editedAt'>;

export function createEmptyState(id: string): RecordState {
  return { id, clock: {}, edits: [] };
}

export function getEditId({ replicaId, counter }: Edit): string {
  return `${replicaId}.${counter}`;
}

export function coversEdit(clock: VersionVector, { replicaId, counter }: Edit): boolean {
  return (clock[replicaId] ?? 0) >= counter;
}

/** A record exists as long as one of its creations has not been erased. */
export function hasCreation(edits: readonly Edit[]): boolean {
  return edits.some((edit) => edit.defaults?.createdAt !== undefined);
}

/** A total order by device time. Among concurrent edits of a field, the last one wins. */
function compareEdits(first: Edit, second: Edit): number {
  if (first.editedAt !== second.editedAt) return first.editedAt < second.editedAt ? -1 : 1;
  if (first.replicaId !== second.replicaId) return first.replicaId < second.replicaId ? -1 : 1;
  return first.counter - second.counter;
}

export function filterFields(fields: Fields, isKept: (field: string) => boolean): Fields {
  const keptFields: Fields = {};
  for (const field of Object.keys(fields)) {
    if (isKept(field)) keptFields[field] = fields[field];
  }
  return keptFields;
}

/** Brings `edits` into canonical form: sorted, with no empty edit and no empty optional part. */
export function normalizeEdits(edits: readonly Edit[]): Edit[] {
  return edits
    .map(normalizeEdit)
    .filter((edit) => Object.keys(edit.values).length > 0 || edit.defaults || edit.members)
    .sort(compareEdits);
}

function normalizeEdit(edit: Edit): Edit {
  const { replicaId, counter, editedAt, values, defaults, members, observed } = edit;
  const normalized: Edit = { replicaId, counter, editedAt, values };
  if (defaults && Object.keys(defaults).length > 0) normalized.defaults = defaults;
  if (members?.length) normalized.members = members;
  if (observed && values.deletedAt) normalized.observed = observed;
  for (const flag of ['superseded', 'dismissed'] as const) {
    const fields = edit[flag]?.filter((field) => field in values);
    if (fields?.length) normalized[flag] = [...new Set(fields)].sort();
  }
  return normalized;
}
