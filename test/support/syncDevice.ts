import { buildInsert, buildUpsert } from '../../src/domain/records/changes';
import { RemoteError } from '../../src/ports/remote';
import { openDataSession } from '../../src/sync/dataSession';
import { createTestDataPorts, createTestKeys } from './dataPorts';
import { createTestDevicePorts } from './devicePorts';
import { createMemoryRemote } from './memoryRemote';
import { CLASS_ID, createId } from './records';
import { nodeCrypto } from './sessionPorts';

export const UID = createTestKeys().uid;
export const GRADE = { table: 'grades', classId: CLASS_ID, id: createId() } as const;
export const LESSON = { table: 'lessons', classId: CLASS_ID, id: createId() } as const;

const GRADE_DEFAULTS = {
  classId: CLASS_ID,
  assessmentId: createId(),
  studentId: createId(),
  comment: '',
};

const LESSON_DEFAULTS = {
  classId: CLASS_ID,
  slotId: createId(),
  date: '2027-01-08',
  topic: '',
  content: '',
  homework: '',
  note: '',
  status: 'planned',
  materialIds: [],
};

export const buildGradeUpsert = (patch, id = GRADE.id) =>
  buildUpsert('grades', id, GRADE_DEFAULTS, patch);

export const buildLessonUpsert = (patch) =>
  buildUpsert('lessons', LESSON.id, LESSON_DEFAULTS, patch);

export const buildStudentInsert = (firstName = 'Elif', lastName = 'Özdemir') =>
  buildInsert('students', createId(), { classId: CLASS_ID, firstName, lastName, notes: '' });

export const buildStudentInserts = (count) =>
  Array.from({ length: count }, (_, index) => buildStudentInsert(`Student ${index}`));

/** Routes each method call of `target` through the function that `getInterceptor` returns. */
function interceptMethods(target, getInterceptor) {
  const wrapMethod =
    (method) =>
    async (...args) => {
      const proceed = () => target[method](...args);
      const intercept = getInterceptor();
      return intercept ? intercept({ method, args, proceed }) : proceed();
    };
  return Object.fromEntries(Object.keys(target).map((method) => [method, wrapMethod(method)]));
}

/**
 * One device with the real storage and sync code. To inject faults, assign a function of
 * `{ method, args, proceed }` to `interceptRemote` or `interceptSql`.
 */
export async function openDevice(remote = createMemoryRemote(), options = {}) {
  const { keys = createTestKeys(), sql = createTestDataPorts().sql, crypto = nodeCrypto } = options;
  const ports = {
    ...createTestDevicePorts(),
    crypto,
    sql: {
      ...sql,
      openDatabase: async (name) =>
        interceptMethods(await sql.openDatabase(name), () => device.interceptSql),
    },
    remote: {
      openAccount: (uid) => interceptMethods(remote.openAccount(uid), () => device.interceptRemote),
    },
  };

  const device = {
    ports,
    session: null,
    interceptRemote: null,
    interceptSql: null,
    async restart() {
      await device.session?.close();
      device.session = await openDataSession(ports, keys);
    },
    sync: () => device.session.sync.syncNow(),
    getStatus: () => device.session.sync.getStatus(),
    listQueueItems: () => device.session.sync.listQueueItems(),
    saveChanges: (...changes) => device.session.records.saveChanges(changes),
    saveGrade: (patch) => device.saveChanges(buildGradeUpsert(patch)),
    saveLesson: (patch) => device.saveChanges(buildLessonUpsert(patch)),
    patchRecord: ({ table, classId, id }, patch) =>
      device.saveChanges({ table, classId, id, patch }),
    deleteRecord: (reference) =>
      device.patchRecord(reference, { deletedAt: ports.clock.getNow().toISOString() }),
    eraseRecord: (reference) => device.session.records.eraseRecords([reference]),
    listRecords: (table, classId = CLASS_ID) =>
      device.session.records.loadPartition({ table, classId }),
    getRecord: async ({ table, classId, id }) =>
      (await device.listRecords(table, classId)).find((record) => record.id === id),
  };
  await device.restart();
  return device;
}

/** Two devices of one teacher. The PC's clock is a minute ahead, so its concurrent edits win. */
export async function openDevicePair() {
  const remote = createMemoryRemote();
  const [phone, pc] = [await openDevice(remote), await openDevice(remote)];
  pc.ports.clock.advance(60_000);
  return { remote, phone, pc };
}

/** Syncs each device twice in turn, which brings every change to all of them. */
export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

/** Makes every server call of `device` fail with `code`. */
export function failRemoteCalls(device, code) {
  device.interceptRemote = () => Promise.reject(new RemoteError(code));
}

/** Replaces the next server call of `device` to `methodName` by `intercept(proceed)`. */
export function interceptNextCall(device, methodName, intercept) {
  device.interceptRemote = ({ method, proceed }) => {
    if (method !== methodName) return proceed();
    device.interceptRemote = null;
    return intercept(proceed);
  };
}

/** Returns a live list of the successful server calls of `device`. */
export function recordRemoteCalls(device) {
  const calls = [];
  device.interceptRemote = async ({ method, args, proceed }) => {
    const result = await proceed();
    calls.push({ method, args, result });
    return result;
  };
  return calls;
}
