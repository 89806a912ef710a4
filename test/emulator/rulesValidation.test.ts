import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import {
  buildUpload,
  commitAsServer,
  commitDocuments,
  createBytes,
  FUTURE_TIME,
  KEY_ID,
  openRulesEnvironment,
  seedAccount,
  STORED_TIME,
} from '../support/rulesEnvironment';

let environment, uid, firestore;

beforeAll(async () => {
  environment = await openRulesEnvironment();
});
afterAll(() => environment.cleanup());

beforeEach(async () => {
  uid = await seedAccount(environment);
  firestore = environment.authenticatedContext(uid).firestore();
});

const commitAsOwner = (documents) => commitDocuments(firestore, `users/${uid}`, documents);

describe('an upload', () => {
  test('is accepted with head, log entry and record', async () => {
    await assertSucceeds(commitAsOwner(buildUpload(uid, 2)));
  });

  test.each([0, 1, 3])('is refused with seq %i after seq 1', async (seq) => {
    await assertFails(commitAsOwner(buildUpload(uid, seq)));
  });

  test.each([
    ['past', STORED_TIME],
    ['future', FUTURE_TIME],
  ])('is refused with a %s time on all its documents', async (_name, time) => {
    await assertFails(commitAsOwner(buildUpload(uid, 2, time)));
  });

  test('is refused unless it is later than the stored head', async () => {
    await commitAsServer(environment, `users/${uid}`, buildUpload(uid, 1, FUTURE_TIME));
    await assertFails(commitAsOwner(buildUpload(uid, 2)));
  });

  test.each([
    [['sync/head']],
    [['log/2']],
    [['records/a']],
    [['sync/head', 'records/a']],
    [['log/2', 'records/a']],
  ])('is refused with only %j', async (paths) => {
    const upload = buildUpload(uid, 2);
    await assertFails(commitAsOwner(Object.fromEntries(paths.map((path) => [path, upload[path]]))));
  });

  test.each([
    ['sync/head', 'an extra field', { extra: 1 }],
    ['sync/head', 'a forged time', { at: FUTURE_TIME }],
    ['sync/head', 'another keyId', { keyId: 'key-2' }],
    ['sync/head', 'seq as a string', { seq: '2' }],
    ['log/2', 'an extra field', { extra: 1 }],
    ['log/2', 'a forged time', { at: STORED_TIME }],
    ['log/2', 'an id without a payload', { ids: ['a', 'b'] }],
    ['log/2', 'a payload hidden from ids', { ids: ['b'] }],
    ['log/2', 'a duplicate id', { ids: ['a', 'a'] }],
    ['records/a', 'an extra field', { name: 'Elif' }],
    ['records/a', 'a past time', { updatedAt: STORED_TIME }],
    ['records/a', 'a future time', { updatedAt: FUTURE_TIME }],
    ['records/a', 'another id', { id: 'b' }],
    ['records/a', 'another ownerId', { ownerId: 'other-teacher' }],
    ['records/a', 'a table that is no string', { table: 7 }],
    ['records/a', 'a payload that differs from the log', { payload: createBytes(16, 9) }],
  ])('is refused if %s has %s', async (path, _name, overrides) => {
    const upload = buildUpload(uid, 2);
    await assertFails(commitAsOwner({ ...upload, [path]: { ...upload[path], ...overrides } }));
  });

  test.each(
    Object.entries(buildUpload('', 2)).flatMap(([path, data]) =>
      Object.keys(data).map((field) => [path, field]),
    ),
  )('is refused if %s lacks %s', async (path, field) => {
    const upload = buildUpload(uid, 2);
    delete upload[path][field];
    await assertFails(commitAsOwner(upload));
  });

  test('is refused with a text payload', async () => {
    const upload = buildUpload(uid, 2);
    upload['records/a'].payload = upload['log/2'].entries.a = 'Elif';
    await assertFails(commitAsOwner(upload));
  });

  test('is refused with a record that the log entry does not hold', async () => {
    const upload = buildUpload(uid, 2);
    await assertFails(
      commitAsOwner({ ...upload, 'records/b': { ...upload['records/a'], id: 'b' } }),
    );
  });

  test('is refused with a second log entry', async () => {
    const upload = buildUpload(uid, 2);
    await assertFails(commitAsOwner({ ...upload, 'log/3': upload['log/2'] }));
  });

  test('cannot be repeated for a record alone', async () => {
    await assertFails(commitAsOwner({ 'records/a': buildUpload(uid, 1)['records/a'] }));
  });
});

describe('a log entry', () => {
  const updateLogEntry = (update) => updateDoc(doc(firestore, `users/${uid}/log/1`), update);

  test('may lose a payload', async () => {
    await assertSucceeds(updateLogEntry({ 'entries.a': deleteField() }));
  });

  test('cannot regain an erased payload', async () => {
    await updateLogEntry({ 'entries.a': deleteField() });
    await assertFails(updateLogEntry({ 'entries.a': createBytes(16) }));
  });

  test.each([
    ['a replaced payload', { 'entries.a': createBytes(16, 9) }],
    ['an added payload', { 'entries.b': createBytes(16) }],
    ['a new time', { at: serverTimestamp() }],
    ['an erasure that also removes the id', { 'entries.a': deleteField(), ids: [] }],
    ['a removed entries field', { entries: deleteField() }],
    ['an extra field', { extra: 1 }],
  ])('refuses %s', async (_name, update) => {
    await assertFails(updateLogEntry(update));
  });
});

describe('the wrapped key', () => {
  const key = { keyId: KEY_ID, wrapped: createBytes(97, 2) };

  test('may be wrapped anew', async () => {
    await assertSucceeds(commitAsOwner({ 'keys/main': key }));
  });

  test.each([
    ['the first key of a second device', { ...key, keyId: 'key-2' }],
    ['an extra field', { ...key, pin: '123456' }],
    ['a missing field', { keyId: KEY_ID }],
    ['text', { ...key, wrapped: 'secret' }],
    ['more than 1 KiB', { ...key, wrapped: createBytes(1025) }],
  ])('refuses %s', async (_name, data) => {
    await assertFails(commitAsOwner({ 'keys/main': data }));
  });
});

describe('a file chunk', () => {
  test('holds 512 KiB and its encryption overhead', async () => {
    await assertSucceeds(commitAsOwner({ 'files/f/chunks/49': { data: createBytes(513 * 1024) } }));
  });

  test.each([
    ['more bytes', '1', { data: createBytes(513 * 1024 + 1) }],
    ['text', '1', { data: 'Worksheet' }],
    ['an extra field', '1', { data: createBytes(16), name: 'Worksheet' }],
    ['an index above 99', '100', { data: createBytes(16) }],
    ['an index that is no number', 'first', { data: createBytes(16) }],
  ])('refuses %s', async (_name, index, data) => {
    await assertFails(commitAsOwner({ [`files/f/chunks/${index}`]: data }));
  });
});
