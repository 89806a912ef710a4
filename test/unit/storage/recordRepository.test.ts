import { CLASS_ID, createId } from '../../support/records';
import {
  buildGradeUpsert,
  buildStudentInsert,
  buildStudentInserts,
  GRADE,
  LESSON,
  openDevice,
  UID,
} from '../../support/syncDevice';

let device;

beforeEach(async () => {
  device = await openDevice();
});

describe('saveChanges', () => {
  test('stores a record with its common fields', async () => {
    const createdAt = device.ports.clock.getNow().toISOString();
    const student = buildStudentInsert(' Elif ');
    await device.saveChanges(student);
    device.ports.clock.advance(1000);
    await device.patchRecord(student, { notes: 'Front row' });
    await device.restart();

    expect(await device.getRecord(student)).toEqual({
      id: student.id,
      ownerId: UID,
      createdAt,
      updatedAt: device.ports.clock.getNow().toISOString(),
      deletedAt: null,
      version: 2,
      classId: CLASS_ID,
      firstName: 'Elif',
      lastName: 'Özdemir',
      notes: 'Front row',
    });
  });

  test('keeps the createdAt of a record restored from a backup', async () => {
    const { patch, ...student } = buildStudentInsert();
    const createdAt = '2020-09-01T08:00:00.000Z';
    await device.saveChanges({ ...student, patch: {}, defaults: { ...patch, createdAt } });
    expect((await device.getRecord(student)).createdAt).toBe(createdAt);
  });

  test('keeps the order of records across pages', async () => {
    const students = buildStudentInserts(1150);
    await device.saveChanges(...students);
    await device.restart();
    const records = await device.listRecords('students');
    expect(records.map(({ id }) => id)).toEqual(students.map(({ id }) => id));
  });

  test('notifies listeners before it resolves', async () => {
    const listener = jest.fn();
    device.session.records.subscribe(listener);
    await device.saveGrade({ value: 2 });
    expect(listener.mock.calls).toEqual([
      [
        {
          written: [{ table: 'grades', record: expect.objectContaining({ value: 2 }) }],
          erased: [],
        },
      ],
    ]);
  });

  test('takes effect in call order without being awaited', async () => {
    const [, grade] = await Promise.all([
      device.saveGrade({ value: 2 }),
      device.getRecord(GRADE),
      device.saveGrade({ value: 3 }),
    ]);
    expect(grade.value).toBe(2);
  });

  test('queues a record once however often it is edited', async () => {
    await device.saveGrade({ value: 2 });
    await device.saveGrade({ value: 3 });
    expect(device.getStatus().pendingCount).toBe(1);
  });

  test('queues nothing for an unchanged value', async () => {
    await device.saveGrade({ value: 2 });
    await device.sync();
    await device.saveGrade({ value: 2 });
    expect(device.getStatus().pendingCount).toBe(0);
  });

  test('keeps the order of a reordered set', async () => {
    const [first, second] = [createId(), createId()];
    await device.saveLesson({ materialIds: [first, second] });
    await device.saveLesson({ materialIds: [second, first] });
    expect((await device.getRecord(LESSON)).materialIds).toEqual([second, first]);
  });

  test.each([
    ['an invalid value', buildGradeUpsert({ value: 101 }), /grades\.value/],
    ['NaN', buildGradeUpsert({ value: NaN }), /grades\.value/],
    ['an update of a missing record', { ...GRADE, patch: { value: 2 } }, /Cannot create/],
    ['a mismatching classId', { ...buildStudentInsert(), classId: createId() }, /classId/],
    ['an id that is no UUID', { ...buildStudentInsert(), id: '../head' }, /GUID/],
  ])('refuses %s and stores none of the changes', async (_name, change, message) => {
    await expect(device.saveChanges(buildStudentInsert(), change)).rejects.toThrow(message);
    expect(await device.listRecords('students')).toEqual([]);
    expect(await device.listQueueItems()).toEqual([]);
  });

  test('rejects on a full disk and keeps the stored value', async () => {
    await device.saveGrade({ value: 2 });
    device.interceptSql = ({ method, proceed }) =>
      method === 'executeTransaction' ? Promise.reject(new Error('disk is full')) : proceed();
    await expect(device.saveGrade({ value: 3 })).rejects.toThrow('disk is full');
    expect((await device.getRecord(GRADE)).value).toBe(2);
  });

  test('completes although the session is closed right after the call', async () => {
    await Promise.all([device.saveGrade({ value: 2 }), device.restart()]);
    expect((await device.getRecord(GRADE)).value).toBe(2);
  });
});

describe('undo', () => {
  test('of a creation is a soft delete', async () => {
    await device.saveChanges(...(await device.saveGrade({ value: 2 })));
    expect((await device.getRecord(GRADE)).deletedAt).not.toBeNull();
  });

  test('of an edit restores only the edited fields', async () => {
    await device.saveGrade({ value: 2 });
    const undoChanges = await device.saveGrade({ value: 3, points: 30 });
    await device.saveGrade({ comment: 'Neat' });
    await device.saveChanges(...undoChanges);
    expect(await device.getRecord(GRADE)).toMatchObject({
      value: 2,
      points: null,
      comment: 'Neat',
    });
  });

  test('of the first edit of a generated lesson keeps its later edits', async () => {
    const undoChanges = await device.saveLesson({ status: 'held' });
    await device.saveLesson({ topic: 'Fractions' });
    await device.saveChanges(...undoChanges);
    expect(await device.listRecords('lessons')).toMatchObject([
      { status: 'planned', topic: 'Fractions', deletedAt: null },
    ]);
  });

  test('of two edits of one record restores the first value', async () => {
    await device.saveGrade({ value: 1 });
    const changes = [buildGradeUpsert({ value: 2 }), buildGradeUpsert({ value: 3 })];
    await device.saveChanges(...(await device.saveChanges(...changes)));
    expect((await device.getRecord(GRADE)).value).toBe(1);
  });

  test('of a delete brings back every field', async () => {
    await device.saveGrade({ value: 2, comment: 'Neat' });
    await device.saveChanges(...(await device.deleteRecord(GRADE)));
    expect(await device.getRecord(GRADE)).toMatchObject({
      value: 2,
      comment: 'Neat',
      deletedAt: null,
    });
  });
});

test.each(['deleteRecord', 'eraseRecord'])(
  'a derived id starts from its defaults again after %s',
  async (removeMethod) => {
    await device.saveLesson({ topic: 'Fractions', materialIds: [createId()] });
    await device[removeMethod](LESSON);
    await device.saveLesson({ homework: 'Page 12' });
    const lesson = await device.getRecord(LESSON);
    expect(lesson).toMatchObject({
      topic: '',
      materialIds: [],
      homework: 'Page 12',
      deletedAt: null,
    });
    expect(lesson.conflicts).toBeUndefined();
  },
);
