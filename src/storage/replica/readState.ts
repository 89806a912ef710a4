import isEqual from 'fast-deep-equal';

import type { ConflictEntry, RecordOf, Table } from '../../domain/records';
import { CONFLICT_FIELDS, listMembers, parseMember, SET_FIELDS } from './fieldPolicies';
import {
  filterFields,
  getEditId,
  hasCreation,
  type Edit,
  type Fields,
  type RecordState,
} from './recordState';

/** Returns the current value of every field, or `null` if the record is erased. */
export function resolveFields({ edits }: RecordState): Fields | null {
  if (!hasCreation(edits)) return null;
  const fields: Fields = {};
  for (const edit of edits) Object.assign(fields, edit.defaults);
  // A dismissed value still applies if every competing value was dismissed on another device.
  for (const { values, dismissed, superseded } of edits) {
    if (!dismissed) continue;
    const candidates = filterFields(values, (field) => !superseded?.includes(field));
    Object.assign(fields, candidates);
  }
  for (const edit of edits) Object.assign(fields, getCompetingValues(edit));
  if (edits.length > 1) Object.assign(fields, resolveSets(edits, fields));
  return fields;
}

function getCompetingValues({ values, superseded, dismissed }: Edit): Fields {
  if (!superseded && !dismissed) return values;
  return filterFields(
    values,
    (field) => !superseded?.includes(field) && !dismissed?.includes(field),
  );
}

/** The members decide a set's content. The winning array in `fields` decides only its order. */
function resolveSets(edits: readonly Edit[], fields: Fields): Fields {
  const sets: Fields = {};
  for (const setField of SET_FIELDS) {
    if (!Array.isArray(fields[setField])) continue;
    const members = edits.flatMap((edit) => edit.members ?? []);
    const orderedMembers = listMembers(fields).filter((member) => members.includes(member));
    sets[setField] = [...new Set([...orderedMembers, ...members])]
      .map(parseMember)
      .filter(({ field }) => field === setField)
      .map(({ element }) => element);
  }
  return sets;
}

/** Lists the fields in which `edit` holds a value that is worth keeping and differs from `fields`. */
export function listLosingFields(edit: Edit, fields: Fields): string[] {
  const losingFields = Object.keys(edit.values).filter((field) => {
    const value = edit.values[field];
    if (value === fields[field] || edit.dismissed?.includes(field)) return false;
    if (field === 'deletedAt') return value === null || fields.deletedAt === null;
    return CONFLICT_FIELDS.has(field) && value !== null && value !== '';
  });
  // A grade that differs in both value and points is one conflict.
  return losingFields.includes('value')
    ? losingFields.filter((field) => field !== 'points')
    : losingFields;
}

export interface Conflict {
  entry: ConflictEntry;
  /** The edits that hold the losing value. Several devices may have entered the same one. */
  edits: [Edit, ...Edit[]];
}

export function listConflicts(state: RecordState, fields: Fields): Conflict[] {
  const conflicts: Conflict[] = [];
  for (const edit of state.edits) {
    for (const field of listLosingFields(edit, fields)) {
      const value = edit.values[field];
      const duplicate = conflicts.find(
        ({ entry }) =>
          entry.field === field && (field === 'deletedAt' || isEqual(entry.value, value)),
      );
      if (duplicate) {
        duplicate.edits.push(edit);
      } else {
        const id = `${getEditId(edit)}.${field}`;
        conflicts.push({ entry: { id, field, value, editedAt: edit.editedAt }, edits: [edit] });
      }
    }
  }
  return conflicts;
}

/** Returns the record as the app sees it, or `null` if it is erased. */
export function readRecord<T extends Table>(
  state: RecordState,
  ownerId: string,
): RecordOf<T> | null {
  const record = resolveFields(state);
  if (!record) return null;
  // Thousands of records are read on unlock, so the resolved fields are extended without a copy.
  const conflicts = state.edits.length > 1 ? listConflicts(state, record) : [];
  if (conflicts.length > 0) record.conflicts = conflicts.map(({ entry }) => entry);
  record.id = state.id;
  record.ownerId = ownerId;
  record.updatedAt = state.edits[state.edits.length - 1]?.editedAt;
  record.version = Object.values(state.clock).reduce((sum, counter) => sum + counter, 0);
  return record as unknown as RecordOf<T>;
}
