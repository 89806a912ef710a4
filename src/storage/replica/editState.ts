import { getLinkedFields, listMembers, parseMember } from './fieldPolicies';
import { listConflicts, listLosingFields, resolveFields } from './readState';
import {
  coversEdit,
  filterFields,
  normalizeEdits,
  type Edit,
  type EditStamp,
  type Fields,
  type RecordState,
} from './recordState';

export interface EditContent {
  values: Fields;
  /** If present, the edit creates the record anew and resets all other fields to these. */
  defaults?: Fields;
}

function getNextCounter(state: RecordState, replicaId: string): number {
  return (state.clock[replicaId] ?? 0) + 1;
}

/** Applies a local edit. It replaces the values that the user could see, and no others. */
export function applyEdit(state: RecordState, content: EditContent, stamp: EditStamp): RecordState {
  const counter = getNextCounter(state, stamp.replicaId);
  const clock = { ...state.clock, [stamp.replicaId]: counter };
  const previousFields = resolveFields(state) ?? {};
  const defaults = content.defaults && {
    createdAt: stamp.editedAt,
    ...filterFields(content.defaults, (field) => !(field in content.values)),
  };
  // Every edit of a live record asserts that it is live, and so competes with a concurrent delete.
  const isLive = defaults !== undefined || previousFields.deletedAt === null;
  const values = isLive ? { deletedAt: null, ...content.values } : content.values;
  const nextFields = { ...(defaults ?? previousFields), ...values };
  const writtenMembers = listMembers({ ...defaults, ...values });
  const hiddenEdits = defaults ? listEditsHiddenByDelete(state, previousFields) : [];

  const olderEdits = state.edits.map((edit): Edit => {
    const isHidden = hiddenEdits.includes(edit);
    const isReplaced = (field: string): boolean =>
      field in values || (defaults !== undefined && !isHidden);
    const unconfirmedFields = isHidden
      ? Object.keys(edit.values)
      : listLosingFields(edit, previousFields);
    const retainedFields = listLosingFields(edit, nextFields)
      .filter((field) => field !== 'deletedAt' && unconfirmedFields.includes(field))
      .flatMap(getLinkedFields);
    return {
      ...edit,
      values: filterFields(
        edit.values,
        (field) => !isReplaced(field) || retainedFields.includes(field),
      ),
      defaults: filterFields(edit.defaults ?? {}, (field) => !defaults && !(field in values)),
      members: edit.members?.filter(
        (member) =>
          isHidden || !isReplaced(parseMember(member).field) || writtenMembers.includes(member),
      ),
      superseded: [...(edit.superseded ?? []), ...retainedFields.filter(isReplaced)],
    };
  });

  const previousMembers = defaults ? [] : listMembers(previousFields);
  const members = writtenMembers.filter((member) => !previousMembers.includes(member));
  const edit = { ...stamp, counter, values, defaults, members, observed: clock };
  return { ...state, clock, edits: normalizeEdits([...olderEdits, edit]) };
}

/** Lists the edits that lost against a delete made without knowledge of them. */
function listEditsHiddenByDelete({ edits }: RecordState, fields: Fields): Edit[] {
  const hasLostAgainstDelete = (edit: Edit): boolean =>
    listLosingFields(edit, fields).includes('deletedAt');
  if (!fields.deletedAt || !edits.some(hasLostAgainstDelete)) return [];
  return edits.filter(
    (edit) => !edits.some(({ observed }) => observed && coversEdit(observed, edit)),
  );
}

export function applyConflictResolution(
  state: RecordState,
  conflictId: string,
  resolution: 'take' | 'dismiss',
  stamp: EditStamp,
): RecordState {
  const conflicts = listConflicts(state, resolveFields(state) ?? {});
  const conflict = conflicts.find(({ entry }) => entry.id === conflictId);
  if (!conflict) return state;

  const fields = getLinkedFields(conflict.entry.field);
  if (resolution === 'take') {
    const values = filterFields(conflict.edits[0].values, (field) => fields.includes(field));
    return applyEdit(state, { values }, stamp);
  }
  const edits = state.edits.map((edit) =>
    conflict.edits.includes(edit)
      ? { ...edit, dismissed: [...(edit.dismissed ?? []), ...fields] }
      : edit,
  );
  const clock = { ...state.clock, [stamp.replicaId]: getNextCounter(state, stamp.replicaId) };
  return { ...state, clock, edits: normalizeEdits(edits) };
}

/** Removes all content. The clock remains, so that a merge removes the content everywhere. */
export function applyErasure(state: RecordState, replicaId: string): RecordState {
  const erasure = { [replicaId]: getNextCounter(state, replicaId) };
  return {
    id: state.id,
    clock: { ...state.clock, ...erasure },
    erasures: { ...state.erasures, ...erasure },
    edits: [],
  };
}
