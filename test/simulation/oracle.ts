import assert from 'node:assert/strict';

// Every saved value and every deletion time is unique, so it identifies its write. The oracle
// knows only what the teacher saved and saw, and nothing of version vectors.

const TRACKED_FIELDS = ['value', 'comment', 'topic', 'note', 'materialIds', 'deletedAt'];

const listCurrentValues = (record) => TRACKED_FIELDS.flatMap((field) => record?.[field] || []);

const listConflictValues = (record) =>
  (record?.conflicts ?? []).flatMap(({ value }) => value ?? []);

const listValues = (record) => [...listCurrentValues(record), ...listConflictValues(record)];

/** The writes to one record. */
export class RecordOracle {
  /** By value: its field, and the values that its device had seen when it was saved. */
  private readonly writes = new Map();
  private readonly seenValuesByDevice = new Map();
  /** Values that were current on a device which then saved another one. */
  private readonly replacedValues = new Set();
  /** Values that were visible when the teacher deleted or dismissed them. */
  private readonly discardedValues = new Set();
  /** Values saved a second time by taking them from a conflict entry. */
  private readonly takenValues = new Set();
  private readonly erasedValues = new Set();

  noteSeen(device, record) {
    const seenValues = this.seenValuesByDevice.get(device) ?? new Set();
    for (const value of listValues(record)) {
      assert(this.writes.has(value), `${value} is stored, but its save had failed`);
      [value, ...this.writes.get(value).ancestors].forEach((seen) => seenValues.add(seen));
    }
    this.seenValuesByDevice.set(device, seenValues);
  }

  noteSaved(device, previousRecord, field, value) {
    this.writes.set(value, { field, ancestors: new Set(this.seenValuesByDevice.get(device)) });
    if (field === 'deletedAt') this.discardValues(listValues(previousRecord));
    else if (previousRecord?.deletedAt === null) this.replacedValues.add(previousRecord[field]);
  }

  /** A restore stores no unique value, so no later write counts it as seen. */
  noteRestored(device) {
    this.noteSaved(device, undefined, 'deletedAt', Symbol('restore'));
  }

  noteResolved(record, { field, value }, resolution) {
    if (resolution === 'take') this.takenValues.add(value);
    if (field === 'deletedAt') {
      const deletedAt = resolution === 'take' ? value : record.deletedAt;
      if (deletedAt) this.discardValues(listValues(record));
    } else if (resolution === 'take') {
      this.replacedValues.add(record[field]);
    } else {
      this.discardValues([value]);
    }
  }

  noteErased(device) {
    this.seenValuesByDevice.get(device).forEach((value) => this.erasedValues.add(value));
  }

  assertNothingLost(record) {
    if (this.erasedValues.size > 0) return;
    const hasDeleteConflict = record?.conflicts?.some(({ field }) => field === 'deletedAt');
    const isShown = record?.deletedAt === null || hasDeleteConflict;
    const keptValues = isShown ? listValues(record) : listConflictValues(record);
    for (const [value, { field }] of this.writes) {
      const isKnowinglyGone = this.replacedValues.has(value) || this.discardedValues.has(value);
      if (field === 'deletedAt' || isKnowinglyGone) continue;
      assert(keptValues.includes(value), `${field} ${value} was lost`);
    }
  }

  assertNothingReturned(record, loggedRecords) {
    const isSavedOnce = (value) => !this.takenValues.has(value);
    for (const value of listValues(record).filter(isSavedOnce)) {
      assert(!this.replacedValues.has(value), `${value} was replaced and has returned`);
    }
    for (const value of [record, ...loggedRecords].flatMap(listValues).filter(isSavedOnce)) {
      assert(!this.erasedValues.has(value), `${value} was erased and is still readable`);
    }
  }

  assertNoFalseConflict(record) {
    const values = listValues(record);
    assert.equal(new Set(values).size, values.length, `A value is doubled in ${values}`);
    // A taken value is a write of its own, and the oracle cannot tell it from the first one.
    if (this.takenValues.size > 0) return;
    for (const value of listConflictValues(record)) {
      const { field, ancestors } = this.writes.get(value);
      const hasConcurrentWrite = [...this.writes].some(
        ([otherValue, other]) =>
          otherValue !== value &&
          (field === other.field || [field, other.field].includes('deletedAt')) &&
          !ancestors.has(otherValue) &&
          !other.ancestors.has(value),
      );
      assert(hasConcurrentWrite, `The conflict on ${value} is invented`);
    }
  }

  private discardValues(values) {
    values.forEach((value) => this.discardedValues.add(value));
  }
}
