import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { getClassId, tableSchemas, type Table } from '../../domain/records';
import type { RecordChange } from '../../domain/records/changes';
import { idSchema } from '../../domain/records/fields';
import { applyEdit, type EditContent } from './editState';
import { GENERATED_TABLES, getLinkedFields } from './fieldPolicies';
import { resolveFields } from './readState';
import { filterFields, type EditStamp, type Fields, type RecordState } from './recordState';

/** The storage computes these, so they are ignored when a change carries a whole record. */
const COMPUTED_FIELDS = new Set([
  'id',
  'ownerId',
  'createdAt',
  'updatedAt',
  'version',
  'conflicts',
]);

const timestampSchema = z.iso.datetime();
const deletedAtSchema = timestampSchema.nullable();

export interface AppliedChange {
  state: RecordState;
  undoChange: RecordChange;
}

/** Validates `change` and applies it to `state`. Returns `null` if it changes nothing. */
export function applyChange(
  state: RecordState,
  change: RecordChange,
  stamp: EditStamp,
): AppliedChange | null {
  const previousFields = resolveFields(state);
  const content = buildEditContent(change, previousFields);
  if (!content) return null;

  const { table, id, classId } = change;
  const nextState = applyEdit(state, content, stamp);
  const nextFields = resolveFields(nextState) ?? {};
  if (getClassId(nextFields) !== classId) {
    throw new Error(`The classId field of ${table}/${id} differs from its partition ${classId}.`);
  }
  // Undoing a generated record's first edit by a delete would also delete its other edits.
  const generatedFields =
    change.defaults && GENERATED_TABLES.includes(table)
      ? { ...change.defaults, deletedAt: null }
      : null;
  const originalFields = previousFields ?? generatedFields;
  const patch = originalFields
    ? buildUndoPatch(originalFields, nextFields)
    : { deletedAt: stamp.editedAt };
  return { state: nextState, undoChange: { table, id, classId, patch } };
}

function buildEditContent(change: RecordChange, storedFields: Fields | null): EditContent | null {
  const { table, id } = change;
  const patch = validateFields(table, change.patch);
  const isDelete = typeof patch.deletedAt === 'string';

  if (!storedFields || (storedFields.deletedAt !== null && !isDelete)) {
    const defaults = validateDefaults(table, change.defaults);
    const { error } = tableSchemas[table].safeParse({ ...defaults, ...patch });
    if (!error) {
      idSchema.parse(id);
      return { values: addLinkedFields(table, patch, defaults), defaults };
    }
    if (isDelete) return null;
    if (!storedFields) throw new Error(`Cannot create ${table}/${id}: ${z.prettifyError(error)}`);
  }

  const editedValues = filterFields(patch, (field) =>
    field === 'deletedAt'
      ? isDelete === (storedFields.deletedAt === null)
      : !isEqual(patch[field], storedFields[field] ?? null),
  );
  if (Object.keys(editedValues).length === 0) return null;
  return { values: addLinkedFields(table, editedValues, storedFields) };
}

function getFieldSchema(table: Table, field: string): z.ZodType | undefined {
  const shape: Record<string, z.ZodType> = tableSchemas[table].shape;
  return field === 'deletedAt' ? deletedAtSchema : shape[field];
}

/** Returns a copy of `fields` with the known ones validated. Unknown ones are kept at any depth. */
function validateFields(table: Table, fields: Fields): Fields {
  const validFields: Fields = {};
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined || COMPUTED_FIELDS.has(field)) continue;
    const result = getFieldSchema(table, field)?.safeParse(value);
    if (result?.error) {
      throw new Error(`Invalid value for ${table}.${field}: ${z.prettifyError(result.error)}`);
    }
    validFields[field] =
      typeof value === 'object' ? JSON.parse(JSON.stringify(value)) : (result?.data ?? value);
  }
  return validFields;
}

/** A record restored from a backup brings its original `createdAt` among its defaults. */
function validateDefaults(table: Table, defaults: Fields = {}): Fields {
  const validDefaults = validateFields(table, defaults);
  if (defaults.createdAt) validDefaults.createdAt = timestampSchema.parse(defaults.createdAt);
  return validDefaults;
}

function addLinkedFields(table: Table, values: Fields, otherFields: Fields): Fields {
  const completeValues = { ...values };
  for (const field of Object.keys(values).flatMap(getLinkedFields)) {
    if (!(field in values) && getFieldSchema(table, field)) {
      completeValues[field] = otherFields[field] ?? null;
    }
  }
  return completeValues;
}

function buildUndoPatch(previousFields: Fields, nextFields: Fields): Fields {
  const patch: Fields = {};
  for (const field of Object.keys({ ...previousFields, ...nextFields })) {
    const previousValue = previousFields[field] ?? null;
    if (!COMPUTED_FIELDS.has(field) && !isEqual(previousValue, nextFields[field] ?? null)) {
      patch[field] = previousValue;
    }
  }
  return patch;
}
