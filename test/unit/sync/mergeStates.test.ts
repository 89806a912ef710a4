import fc from 'fast-check';

import { tableSchemas } from '../../../src/domain/records';
import { applyChange } from '../../../src/storage/replica/applyChange';
import { applyConflictResolution, applyErasure } from '../../../src/storage/replica/editState';
import { readRecord } from '../../../src/storage/replica/readState';
import { createEmptyState } from '../../../src/storage/replica/recordState';
import { mergeStates } from '../../../src/sync/mergeStates';
import { buildGradeUpsert, GRADE, UID } from '../../support/syncDevice';

const applyIfStored = (state, patch, stamp) =>
  readRecord(state, UID) && applyChange(state, { ...GRADE, patch }, stamp)?.state;

function resolveFirstConflict(state, resolution, stamp) {
  const conflictId = readRecord(state, UID)?.conflicts?.[0].id;
  return applyConflictResolution(state, conflictId, resolution, stamp);
}

/** `operand` is 0, 1 or 2, so equal values are frequent. No result means no change. */
const OPERATIONS = {
  setGrade: ({ state, stamp, operand }) =>
    applyChange(state, buildGradeUpsert({ value: operand, points: operand * 10 }), stamp)?.state,
  setComment: ({ state, stamp, operand }) =>
    applyIfStored(state, { comment: 'x'.repeat(operand) }, stamp),
  delete: ({ state, stamp }) => applyIfStored(state, { deletedAt: stamp.editedAt }, stamp),
  restore: ({ state, stamp }) => applyIfStored(state, { deletedAt: null }, stamp),
  take: ({ state, stamp }) => resolveFirstConflict(state, 'take', stamp),
  dismiss: ({ state, stamp }) => resolveFirstConflict(state, 'dismiss', stamp),
  merge: ({ state, states, operand }) => mergeStates(state, states[operand]),
  erase: ({ state, stamp }) => applyErasure(state, stamp.replicaId),
};

/** The states of three replicas after a random history of `operationNames`. */
function createStatesArbitrary(operationNames) {
  const name = fc.constantFrom(...operationNames, 'merge', 'merge', 'setGrade');
  const step = fc.tuple(name, fc.nat(2), fc.nat(2), fc.nat(3));
  return fc.array(step, { maxLength: 40, size: 'max' }).map((steps) => {
    const states = [0, 1, 2].map(() => createEmptyState(GRADE.id));
    for (const [operationName, index, operand, timeMs] of steps) {
      const stamp = { replicaId: `r${index}`, editedAt: new Date(timeMs).toISOString() };
      const state = states[index];
      states[index] = OPERATIONS[operationName]({ state, states, stamp, operand }) ?? state;
    }
    return states;
  });
}

function assertForAllStates(assertion, operationNames = Object.keys(OPERATIONS)) {
  const property = fc.property(createStatesArbitrary(operationNames), (states) => {
    assertion(...states);
  });
  fc.assert(property, { numRuns: 500, seed: 1 });
}

test('the merge is commutative', () => {
  assertForAllStates((a, b) => expect(mergeStates(a, b)).toEqual(mergeStates(b, a)));
});

test('merging a state a second time changes nothing', () => {
  assertForAllStates((a, b) =>
    expect(mergeStates(mergeStates(a, b), b)).toEqual(mergeStates(a, b)),
  );
});

test('a state merged with its JSON copy is unchanged, so an own upload is not queued again', () => {
  assertForAllStates((a) => expect(mergeStates(a, JSON.parse(JSON.stringify(a)))).toStrictEqual(a));
});

test('the merge is associative for a record that was never erased', () => {
  assertForAllStates(
    (a, b, c) =>
      expect(mergeStates(mergeStates(a, b), c)).toEqual(mergeStates(a, mergeStates(b, c))),
    Object.keys(OPERATIONS).filter((name) => name !== 'erase'),
  );
});

test('a merged record is complete, with the points that belong to its value', () => {
  assertForAllStates((...states) => {
    const grade = readRecord(states.reduce(mergeStates), UID);
    fc.pre(grade !== null);
    expect(tableSchemas.grades.parse(grade).points).toBe(grade.value * 10);
  });
});
