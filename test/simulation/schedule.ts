import fc from 'fast-check';

import { createId } from '../support/records';
import { buildGradeUpsert, buildLessonUpsert, GRADE, LESSON } from '../support/syncDevice';

export const DEVICE_COUNT = 3;

const DAY_MS = 86_400_000;

function createGradeTarget(id) {
  return {
    reference: { ...GRADE, id },
    fields: ['value', 'value', 'comment'],
    buildUpsert: (patch) => buildGradeUpsert(patch, id),
  };
}

/** Erasure may remove concurrent edits, so it is confined to one record. */
export const ERASABLE_TARGET = createGradeTarget(createId());

/** The records that a schedule edits. They are few, so that most schedules hold conflicts. */
export const TARGETS = [
  createGradeTarget(GRADE.id),
  { reference: LESSON, fields: ['topic', 'note', 'materialIds'], buildUpsert: buildLessonUpsert },
  ERASABLE_TARGET,
];

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const targetIndex = fc.constantFrom(0, 0, 1, 2);

const defineStep = (weight, type, parameters = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...parameters }, { noNullPrototype: true }),
});

const step = fc.oneof(
  defineStep(30, 'editField', { deviceIndex, targetIndex, fieldIndex: fc.nat(2) }),
  defineStep(6, 'editDuringUpload', { deviceIndex, targetIndex, fieldIndex: fc.nat(2) }),
  defineStep(6, 'toggleDeleted', { deviceIndex, targetIndex }),
  defineStep(6, 'resolveConflict', {
    deviceIndex,
    targetIndex,
    resolution: fc.constantFrom('take', 'dismiss'),
  }),
  defineStep(2, 'eraseRecord', { deviceIndex }),
  defineStep(25, 'finishCycle', { deviceIndex }),
  // A cycle advances call by call, so that cycles interleave with edits and with each other.
  defineStep(20, 'advanceCycle', {
    deviceIndex,
    callCount: fc.nat(5),
    fault: fc.constantFrom('none', 'unavailable', 'refused', 'unauthenticated'),
  }),
  defineStep(8, 'disturbUpload', {
    deviceIndex,
    fault: fc.constantFrom('lostAcknowledgement', 'hang'),
  }),
  defineStep(4, 'deliverHungCalls'),
  defineStep(6, 'scheduleStorageFault', {
    deviceIndex,
    commitCount: fc.nat(4),
    fault: fc.constantFrom('crashBeforeCommit', 'crashAfterCommit', 'fullDisk'),
  }),
  defineStep(2, 'crashDevice', { deviceIndex }),
  defineStep(4, 'setOnline', { deviceIndex, isOnline: fc.constantFrom(true, true, false) }),
  defineStep(3, 'skewClock', { deviceIndex, durationMs: fc.constantFrom(DAY_MS, -DAY_MS) }),
  defineStep(10, 'advanceTime', { durationMs: fc.constantFrom(1000, 60_000, 21 * DAY_MS) }),
  defineStep(3, 'createBackup'),
  defineStep(2, 'restoreBackup'),
);

export const schedule = fc.array(step, { maxLength: 120, size: 'max' });
