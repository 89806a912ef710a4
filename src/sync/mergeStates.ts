import {
  coversEdit,
  filterFields,
  getEditId,
  hasCreation,
  normalizeEdits,
  type Edit,
  type Fields,
  type RecordState,
  type VersionVector,
} from '../storage/replica/recordState';

/** Merges two states of one record. The merge is commutative and idempotent and reads no clock. */
export function mergeStates(first: RecordState, second: RecordState): RecordState {
  const secondEditsById = new Map(second.edits.map((edit) => [getEditId(edit), edit]));
  const sharedEdits = first.edits.flatMap((edit) => {
    const secondEdit = secondEditsById.get(getEditId(edit));
    return secondEdit ? [mergeEdits(edit, secondEdit)] : [];
  });
  const edits = normalizeEdits([
    ...sharedEdits,
    ...first.edits.filter((edit) => !coversEdit(second.clock, edit)),
    ...second.edits.filter((edit) => !coversEdit(first.clock, edit)),
  ]);

  const merged: RecordState = {
    id: first.id,
    clock: mergeVectors(first.clock, second.clock),
    // An erasure also removes concurrent edits. Only a creation that it has not seen survives it.
    edits: hasCreation(edits) ? edits : [],
  };
  if (first.erasures || second.erasures) {
    merged.erasures = mergeVectors(first.erasures, second.erasures);
  }
  return merged;
}

/** Merges two copies of one edit: a part that either copy lacks has been replaced. */
function mergeEdits(first: Edit, second: Edit): Edit {
  return {
    ...first,
    values: intersectFields(first.values, second.values),
    defaults: intersectFields(first.defaults, second.defaults),
    members: first.members?.filter((member) => second.members?.includes(member)),
    superseded: [...(first.superseded ?? []), ...(second.superseded ?? [])],
    dismissed: [...(first.dismissed ?? []), ...(second.dismissed ?? [])],
  };
}

function intersectFields(first: Fields = {}, second: Fields = {}): Fields {
  return filterFields(first, (field) => field in second);
}

function mergeVectors(first: VersionVector = {}, second: VersionVector = {}): VersionVector {
  const merged = { ...first };
  for (const [replicaId, counter] of Object.entries(second)) {
    merged[replicaId] = Math.max(counter, first[replicaId] ?? 0);
  }
  return merged;
}
