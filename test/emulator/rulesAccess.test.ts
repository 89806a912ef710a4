import { assertFails } from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import {
  buildUpload,
  commitAsServer,
  commitDocuments,
  createBytes,
  KEY_ID,
  openRulesEnvironment,
  seedAccount,
} from '../support/rulesEnvironment';

const SCHOOL_ID = randomUUID();
const ADMIN_UID = randomUUID();

const createWrite = (data) => (reference) => setDoc(reference, data);
const createUpload = (seq) => (reference, uid) =>
  commitDocuments(reference.firestore, `users/${uid}`, buildUpload(uid, seq));

/** Per path: what its owner may do, and the most nearly valid way to create and to update it. */
const PATHS = [
  ['users/{uid}', ['get'], createWrite({ role: 'admin', schoolId: SCHOOL_ID })],
  [
    'users/{uid}/keys/main',
    ['get', 'update', 'create'],
    createWrite({ keyId: KEY_ID, wrapped: createBytes(97, 2) }),
  ],
  ['users/{uid}/sync/head', ['get', 'update', 'create'], createUpload(1), createUpload(2)],
  ['users/{uid}/records/a', ['get', 'list', 'update', 'create'], createUpload(1), createUpload(2)],
  [
    'users/{uid}/log/1',
    ['get', 'list', 'update', 'create'],
    createUpload(1),
    (reference) => updateDoc(reference, { 'entries.a': deleteField() }),
  ],
  [
    'users/{uid}/files/f/chunks/0',
    ['get', 'list', 'delete', 'create'],
    createWrite({ data: createBytes(16, 2) }),
  ],
  ['users/{uid}/files/f', [], createWrite({ name: 'Worksheet' })],
  ['users/{uid}/keys/other', [], createWrite({ keyId: KEY_ID, wrapped: createBytes(97) })],
  ['users/{uid}/sync/other', [], createWrite({ seq: 1 })],
  ['users/{uid}/other/a', [], createWrite({ id: 'a' })],
  ['schools/{uid}', [], createWrite({ name: 'School', adminIds: [ADMIN_UID] })],
  ['invites/{uid}', [], createWrite({ schoolId: SCHOOL_ID, status: 'accepted' })],
  ['ssoIdentities/{uid}', [], createWrite({ uid: ADMIN_UID })],
  ['ssoNonces/{uid}', [], createWrite({ used: false })],
  ['deletedAccounts/{uid}', [], createWrite({ deletedAt: null })],
  ['other/{uid}', [], createWrite({ id: 'a' })],
];

let environment;

beforeAll(async () => {
  environment = await openRulesEnvironment();
  await commitAsServer(environment, '', {
    [`users/${ADMIN_UID}`]: { role: 'admin', schoolId: SCHOOL_ID },
    [`schools/${SCHOOL_ID}`]: { name: 'School', adminIds: [ADMIN_UID] },
  });
});
afterAll(() => environment.cleanup());

const signIn = (uid, claims) => environment.authenticatedContext(uid, claims).firestore();

const OUTSIDERS = {
  'another teacher': () => signIn(randomUUID()),
  'the administrator of the school': () => signIn(ADMIN_UID, { role: 'admin' }),
  'a signed-out user': () => environment.unauthenticatedContext().firestore(),
  'the deleted owner': async (uid) => {
    await commitAsServer(environment, 'deletedAccounts', { [uid]: {} });
    return signIn(uid);
  },
};

function deleteAsServer(paths) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all([...new Set(paths)].map((path) => deleteDoc(doc(firestore, path))));
  });
}

/** Tries every operation on a fresh account and lists those that the rules allow. */
async function listAllowedOperations(connect, [pathPattern, , create, update = create]) {
  const uid = await seedAccount(environment, SCHOOL_ID);
  const reference = doc(await connect(uid), pathPattern.replace('{uid}', uid));
  const operations = {
    get: () => getDoc(reference),
    list: () => getDocs(reference.parent),
    update: () => update(reference, uid),
    delete: () => deleteDoc(reference),
    create: async () => {
      // Deleting the marker would make the deleted owner an ordinary one.
      if (!pathPattern.startsWith('deletedAccounts')) {
        await deleteAsServer([reference.path, `users/${uid}/sync/head`, `users/${uid}/log/1`]);
      }
      await create(reference, uid);
    },
  };

  const allowedOperations = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    try {
      await runOperation();
      allowedOperations.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedOperations;
}

describe.each(PATHS.map((path) => [path[0], path]))('%s', (_pathPattern, path) => {
  const ownerOperations = path[1];

  test(`allows the owner: ${ownerOperations.join(', ') || 'nothing'}`, async () => {
    expect(await listAllowedOperations(signIn, path)).toEqual(ownerOperations);
  });

  test.each(Object.entries(OUTSIDERS))('allows %s nothing', async (_name, connect) => {
    expect(await listAllowedOperations(connect, path)).toEqual([]);
  });
});

test.each([
  ['read', getDoc],
  ['update', (reference) => updateDoc(reference, { name: 'Renamed' })],
  ['delete', deleteDoc],
])('an administrator cannot %s their own school', async (_name, runOperation) => {
  await assertFails(runOperation(doc(signIn(ADMIN_UID), 'schools', SCHOOL_ID)));
});

test.each(['records', 'log', 'keys', 'chunks'])(
  'a teacher cannot query %s across accounts',
  async (collectionId) => {
    const firestore = signIn(await seedAccount(environment));
    await assertFails(getDocs(collectionGroup(firestore, collectionId)));
  },
);
