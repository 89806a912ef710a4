import { createId } from '../../support/records';
import { GRADE, LESSON, openDevice, openDevicePair, syncDevices } from '../../support/syncDevice';

const DAY_MS = 86_400_000;

let remote, phone, pc;

beforeEach(async () => {
  ({ remote, phone, pc } = await openDevicePair());
});

/** Syncs both devices, asserts that they agree on the record and returns it. */
async function getMergedRecord(reference) {
  await syncDevices(phone, pc);
  const record = await phone.getRecord(reference);
  expect(await pc.getRecord(reference)).toEqual(record);
  return record;
}

const listConflicts = (record) =>
  (record.conflicts ?? []).map(({ field, value }) => [field, value]);

describe('a grade edited on two devices', () => {
  beforeEach(async () => {
    await phone.saveGrade({ value: 1 });
    await syncDevices(phone, pc);
    await phone.saveGrade({ value: 2, points: 40 });
    await pc.saveGrade({ value: 3 });
    await syncDevices(phone, pc);
  });

  test('takes the newer value and keeps the older one exactly once', async () => {
    const grade = await getMergedRecord(GRADE);
    expect(grade.value).toBe(3);
    expect(listConflicts(grade)).toEqual([['value', 2]]);
  });

  test('does not mix the winning value with the losing points', async () => {
    expect(await getMergedRecord(GRADE)).toMatchObject({ value: 3, points: null });
  });

  test('shows one notice on both devices', async () => {
    const [{ id: conflictId }] = (await phone.getRecord(GRADE)).conflicts;
    expect(phone.getStatus().conflictNotices).toEqual([{ record: GRADE, conflictId }]);
    expect(pc.getStatus().conflictNotices).toEqual([{ record: GRADE, conflictId }]);
  });

  test('shows no notice on a device that enrols later', async () => {
    const tablet = await openDevice(remote);
    await tablet.sync();
    expect(tablet.getStatus().conflictNotices).toEqual([]);
  });

  test('keeps the notice across a restart', async () => {
    await phone.restart();
    expect(phone.getStatus().conflictNotices).toHaveLength(1);
  });

  test('keeps the losing value when the notice is dismissed', async () => {
    await phone.session.sync.dismissConflictNotices(phone.getStatus().conflictNotices);
    await phone.restart();
    expect(listConflicts(await getMergedRecord(GRADE))).toEqual([['value', 2]]);
    expect(phone.getStatus().conflictNotices).toEqual([]);
  });

  test('keeps the losing value after a later edit', async () => {
    await phone.saveGrade({ value: 4 });
    const grade = await getMergedRecord(GRADE);
    expect(grade.value).toBe(4);
    expect(listConflicts(grade)).toEqual([['value', 2]]);
  });

  test.each([
    ['take', { value: 2, points: 40 }],
    ['dismiss', { value: 3, points: null }],
  ])('is settled on both devices by "%s"', async (resolution, expectedFields) => {
    const [{ conflictId }] = pc.getStatus().conflictNotices;
    await pc.session.records.resolveConflict(GRADE, conflictId, resolution);
    const grade = await getMergedRecord(GRADE);
    expect(grade).toMatchObject(expectedFields);
    expect(grade.conflicts).toBeUndefined();
    expect(phone.getStatus().conflictNotices).toEqual([]);
    expect(pc.getStatus().conflictNotices).toEqual([]);
  });
});

test('an edit made after seeing the other wins, even with a clock a day behind', async () => {
  await pc.saveGrade({ value: 3 });
  await syncDevices(pc, phone);
  phone.ports.clock.advance(-DAY_MS);
  await phone.saveGrade({ value: 2 });
  const grade = await getMergedRecord(GRADE);
  expect(grade.value).toBe(2);
  expect(grade.conflicts).toBeUndefined();
});

test('equal values are no conflict', async () => {
  await phone.saveGrade({ value: 2 });
  await pc.saveGrade({ value: 2 });
  expect((await getMergedRecord(GRADE)).conflicts).toBeUndefined();
});

test('a losing grade of zero points is kept', async () => {
  await phone.saveGrade({ value: 0 });
  await pc.saveGrade({ value: 12 });
  expect(listConflicts(await getMergedRecord(GRADE))).toEqual([['value', 0]]);
});

test('different points for the same grade are a conflict', async () => {
  await phone.saveGrade({ value: 2, points: 40 });
  await pc.saveGrade({ value: 2, points: 41 });
  expect(listConflicts(await getMergedRecord(GRADE))).toEqual([['points', 40]]);
});

test('holidays added on two devices all stay, and an equal one stays once', async () => {
  const year = { table: 'schoolYears', classId: null, id: createId() };
  const defaults = {
    name: '2026/27',
    startDate: '2026-08-01',
    secondTermStartDate: '2027-02-01',
    endDate: '2027-07-31',
  };
  const [trip, easter, autumn] = ['Trip', 'Easter', 'Autumn'].map((name) => ({
    name,
    from: '2027-03-01',
    to: '2027-03-05',
  }));
  await phone.saveChanges({ ...year, defaults, patch: { holidays: [trip, easter] } });
  await pc.saveChanges({ ...year, defaults, patch: { holidays: [autumn, easter] } });
  expect((await getMergedRecord(year)).holidays).toEqual([autumn, easter, trip]);
});

describe('a lesson', () => {
  test('created on two devices keeps the edited fields of both', async () => {
    await phone.saveLesson({ note: 'Restless today', status: 'held' });
    await pc.saveLesson({ topic: 'Fractions' });
    const lesson = await getMergedRecord(LESSON);
    expect(lesson).toMatchObject({ note: 'Restless today', status: 'held', topic: 'Fractions' });
    expect(lesson.conflicts).toBeUndefined();
  });

  test('keeps a losing text', async () => {
    await phone.saveLesson({ homework: 'Page 12' });
    await pc.saveLesson({ homework: 'Page 13' });
    expect(listConflicts(await getMergedRecord(LESSON))).toEqual([['homework', 'Page 12']]);
  });

  test('keeps an attachment that lost against a delete when it is edited again', async () => {
    const [hidden, added] = [createId(), createId()];
    await phone.saveLesson({ materialIds: [hidden] });
    await pc.saveLesson({ topic: 'Deleted' });
    await pc.deleteRecord(LESSON);
    await syncDevices(phone, pc);
    await pc.saveLesson({ materialIds: [added] });
    expect((await getMergedRecord(LESSON)).materialIds).toEqual([added, hidden]);
  });

  test('applies concurrent attachments and removals of materials', async () => {
    const [removed, kept, fromPhone, fromPc] = [createId(), createId(), createId(), createId()];
    await phone.saveLesson({ materialIds: [removed, kept] });
    await syncDevices(phone, pc);
    await phone.saveLesson({ materialIds: [kept, fromPhone] });
    await pc.saveLesson({ materialIds: [removed, kept, fromPc] });
    expect((await getMergedRecord(LESSON)).materialIds).toEqual([kept, fromPc, fromPhone]);
  });
});

describe('a delete', () => {
  beforeEach(async () => {
    await phone.saveGrade({ value: 1 });
    await syncDevices(phone, pc);
  });

  test('loses against a later concurrent edit, with a notice', async () => {
    await phone.deleteRecord(GRADE);
    await pc.saveGrade({ value: 3 });
    expect(await getMergedRecord(GRADE)).toMatchObject({ value: 3, deletedAt: null });
    expect(phone.getStatus().conflictNotices).toHaveLength(1);
  });

  test('does not stop a conflict on the value from being settled', async () => {
    await phone.saveGrade({ value: 2 });
    pc.ports.clock.advance(-DAY_MS);
    await pc.saveGrade({ value: 3 });
    pc.ports.clock.advance(DAY_MS);
    await pc.deleteRecord(GRADE);
    const { conflicts } = await getMergedRecord(GRADE);
    await pc.session.records.resolveConflict(GRADE, conflicts[0].id, 'take');
    const grade = await getMergedRecord(GRADE);
    expect(grade.value).toBe(3);
    expect(listConflicts(grade)).toEqual([['deletedAt', null]]);
  });

  test('on both devices is no conflict', async () => {
    await phone.deleteRecord(GRADE);
    await pc.deleteRecord(GRADE);
    expect((await getMergedRecord(GRADE)).conflicts).toBeUndefined();
  });

  describe('that wins against an earlier concurrent edit', () => {
    beforeEach(async () => {
      await phone.saveGrade({ value: 2 });
      await pc.deleteRecord(GRADE);
      await syncDevices(phone, pc);
    });

    test('keeps the edit on the deleted record, with a notice', async () => {
      const grade = await getMergedRecord(GRADE);
      expect(grade).toMatchObject({ value: 2, deletedAt: expect.any(String) });
      expect(listConflicts(grade)).toEqual([['deletedAt', null]]);
      expect(pc.getStatus().conflictNotices).toHaveLength(1);
    });

    test('is reversed by taking the other side', async () => {
      const [{ conflictId }] = pc.getStatus().conflictNotices;
      await pc.session.records.resolveConflict(GRADE, conflictId, 'take');
      expect(await getMergedRecord(GRADE)).toMatchObject({ value: 2, deletedAt: null });
    });

    test('keeps the hidden grade when the empty cell is filled again', async () => {
      await pc.saveGrade({ value: 4 });
      const grade = await getMergedRecord(GRADE);
      expect(grade).toMatchObject({ value: 4, deletedAt: null });
      expect(listConflicts(grade)).toEqual([['value', 2]]);
    });
  });
});
