import { createTestKeys } from '../support/dataPorts';
import { openEmulatorRemote } from '../support/emulatorRemote';
import { createMemoryRemote } from '../support/memoryRemote';
import { buildStudentInserts, GRADE, openDevice, syncDevices } from '../support/syncDevice';

const openMemoryRemote = async () => ({ keys: createTestKeys(), remote: createMemoryRemote() });

const buildRecord = (id, byte = 1, table = 'grades') => ({
  id,
  table,
  payload: Uint8Array.of(byte),
});
const buildRecords = (count) =>
  Array.from({ length: count }, (_, index) => buildRecord(`r${index}`));

describe.each([
  ['the in-memory remote', openMemoryRemote],
  ['the Firestore adapter on the emulator', openEmulatorRemote],
])('%s', (_name, openRemote) => {
  let server, account;

  beforeEach(async () => {
    server = await openRemote();
    account = server.remote.openAccount(server.keys.uid);
  });
  afterEach(() => server.close?.());

  const commitBatch = (seq, ...records) =>
    account.commitBatch({ seq, keyId: server.keys.keyId, records });

  async function listRecords(query = {}) {
    const { at } = await account.getHead();
    return account.listRecords({ after: null, until: at, limit: 200, ...query });
  }
  const listIds = async (query) => (await listRecords(query)).map(({ id }) => id);

  test('starts empty', async () => {
    expect(await account.getHead()).toBeNull();
    expect(await account.getLogEntry(1)).toBeNull();
    expect(await account.countRecords()).toBe(0);
  });

  test('gives head, log entry and records of a batch the same server time', async () => {
    await commitBatch(1, buildRecord('a', 7));
    const { at, ...head } = await account.getHead();
    expect(head).toEqual({ seq: 1, keyId: server.keys.keyId });
    expect(await account.getLogEntry(1)).toEqual({ seq: 1, at, entries: { a: Uint8Array.of(7) } });
    expect(await listRecords()).toEqual([{ ...buildRecord('a', 7), updatedAt: at }]);
  });

  test.each([
    ['a repeated seq', { seq: 1 }],
    ['a skipped seq', { seq: 3 }],
    ['another keyId', { keyId: 'other-key' }],
    ['no records', { records: [] }],
  ])('refuses a batch with %s and writes nothing', async (_case, overrides) => {
    await commitBatch(1, buildRecord('a'));
    const batch = { seq: 2, keyId: server.keys.keyId, records: [buildRecord('b')], ...overrides };
    await expect(account.commitBatch(batch)).rejects.toMatchObject({ code: 'refused' });
    expect((await account.getHead()).seq).toBe(1);
    expect(await account.countRecords()).toBe(1);
  });

  // The emulator's refusal of this many writes overflows a gRPC header and so loses its error code.
  test('does not accept 101 records', async () => {
    await expect(commitBatch(1, ...buildRecords(101))).rejects.toThrow();
    expect(await account.getHead()).toBeNull();
  });

  test('accepts 100 records of 700 KB in total', async () => {
    const payload = new Uint8Array(7000);
    await commitBatch(1, ...buildRecords(100).map((record) => ({ ...record, payload })));
    expect(await account.countRecords()).toBe(100);
  });

  describe('with two batches', () => {
    let firstAt;

    beforeEach(async () => {
      await commitBatch(1, buildRecord('d'), buildRecord('c', 1, 'students'), buildRecord('b'));
      firstAt = (await account.getHead()).at;
      await commitBatch(2, buildRecord('b', 2), buildRecord('a', 2));
    });

    test('orders records by server time and id', async () => {
      expect(await listIds({ limit: 3 })).toEqual(['c', 'd', 'a']);
    });

    test('continues after a cursor within one server time', async () => {
      expect(await listIds({ after: { updatedAt: firstAt, id: 'c' } })).toEqual(['d', 'a', 'b']);
    });

    test('continues after a whole server time', async () => {
      expect(await listIds({ after: { updatedAt: firstAt, id: null } })).toEqual(['a', 'b']);
    });

    test('stops at the upper bound', async () => {
      expect(await listIds({ until: firstAt })).toEqual(['c', 'd']);
    });

    test('filters by table', async () => {
      expect(await listIds({ tables: ['students', 'slots'] })).toEqual(['c']);
    });

    test('lists every payload of a record', async () => {
      const entries = await account.listLogEntries('b');
      expect(entries.map((entry) => entry.entries.b[0])).toEqual([1, 2]);
    });

    test('erases only the named payloads up to untilSeq, and still lists their entries', async () => {
      await account.eraseLogPayloads(['b', 'c'], 1);
      const entries = await account.listLogEntries('b');
      expect(entries.map((entry) => Object.keys(entry.entries).sort())).toEqual([
        ['d'],
        ['a', 'b'],
      ]);
    });
  });

  test('erases more records than one Firestore filter holds', async () => {
    const records = buildRecords(40);
    await commitBatch(1, ...records.slice(0, 35));
    await commitBatch(2, ...records.slice(35));
    await account.eraseLogPayloads(
      records.map(({ id }) => id),
      2,
    );
    expect((await account.getLogEntry(1)).entries).toEqual({});
    expect((await account.getLogEntry(2)).entries).toEqual({});
  });

  describe('under the sync code', () => {
    let phone, pc;

    beforeEach(async () => {
      phone = await openDevice(server.remote, { keys: server.keys });
      pc = await openDevice(server.remote, { keys: server.keys });
    });

    test('lets the loser of a race upload in the same cycle', async () => {
      await phone.saveChanges(...buildStudentInserts(100));
      await pc.saveChanges(...buildStudentInserts(3));
      phone.interceptRemote = async ({ method, proceed }) => {
        if (method === 'commitBatch') await pc.sync();
        return proceed();
      };
      await phone.sync();
      expect(phone.getStatus()).toMatchObject({ pendingCount: 0, lastError: null });
      expect(await phone.listRecords('students')).toHaveLength(103);
    });

    test('carries an erasure to the other device and through the log', async () => {
      await phone.saveGrade({ value: 2 });
      await syncDevices(phone, pc);
      await phone.eraseRecord(GRADE);
      await syncDevices(phone, pc);
      expect(await pc.getRecord(GRADE)).toBeUndefined();
      const history = await pc.session.sync.loadHistory('grades', GRADE.id);
      expect(history.map(({ record }) => record)).toEqual([null, null]);
    });
  });
});

describe('the Firestore adapter', () => {
  let server;

  beforeEach(async () => {
    server = await openEmulatorRemote();
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
    return server.close();
  });

  const getHead = (uid = server.keys.uid) => server.remote.openAccount(uid).getHead();

  test('reports an ended sign-in as unauthenticated', async () => {
    await server.signOut();
    await expect(getHead()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('reports the sign-in of another teacher as unauthenticated', async () => {
    await expect(getHead('other-teacher')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('reports a network failure as unavailable', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Failed to fetch'));
    await expect(getHead()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('abandons a hung request at its deadline', async () => {
    jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();
    const outcome = getHead().catch((error) => error);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await outcome).toMatchObject({ code: 'unavailable' });
  });
});
