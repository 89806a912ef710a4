import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  getFirestore,
  type CollectionReference,
  type Query,
  type Timestamp,
} from 'firebase-admin/firestore';

import type { InviteStatus, Role } from '../../src/domain/schools/contract';

export interface UserDocument {
  email: string | null;
  displayName: string;
  role: Role;
  schoolId: string | null;
  authProvider: 'email' | 'sso';
  /** The address of the accepted invite. Administrators see it instead of `email`. */
  invitedEmail: string | null;
}

export interface SchoolDocument {
  name: string;
  adminIds: string[];
}

/** The document id is the hash of the invite token, which is never stored. */
export interface InviteDocument {
  schoolId: string;
  email: string;
  status: InviteStatus;
  expiresAt: Timestamp;
  answeredBy: string | null;
}

/** The document id is the hash of issuer and subject. */
interface SsoIdentityDocument {
  uid: string;
}

/** The document id is the hash of the nonce. */
interface SsoNonceDocument {
  providerId: string;
  expiresAt: Timestamp;
}

interface DeletedAccountDocument {
  deletedAt: Timestamp;
  isPurged: boolean;
}

const app = initializeApp();
export const auth = getAuth(app);
export const firestore = getFirestore(app);

function getCollection<T>(name: string): CollectionReference<T> {
  return firestore.collection(name) as CollectionReference<T>;
}

export const users = getCollection<UserDocument>('users');
export const schools = getCollection<SchoolDocument>('schools');
export const invites = getCollection<InviteDocument>('invites');
export const ssoIdentities = getCollection<SsoIdentityDocument>('ssoIdentities');
export const ssoNonces = getCollection<SsoNonceDocument>('ssoNonces');
export const deletedAccounts = getCollection<DeletedAccountDocument>('deletedAccounts');

export async function deleteDocuments<T>(query: Query<T>): Promise<void> {
  const { docs } = await query.get();
  await Promise.all(docs.map((document) => document.ref.delete()));
}
