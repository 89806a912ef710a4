import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { KeyDocument } from '../../ports/sessionPorts';
import type { UnlockedKeys } from '../unlockedKeys';
import { KeyError } from './keyError';
import type { KeyPorts } from './keyPorts';
import { buildRecoveryDocument, getVerifiedGeneration } from './recoveryDocument';
import { bytesCodec, createSecureItem, type SecureItem } from './secureItem';

const keyDocumentSchema = z.object({ keyId: z.string(), wrapped: bytesCodec });

/** This device's copy of the server's document, for a PIN reset offline and a server restore. */
export function getCachedKeyItem(ports: KeyPorts, uid: string): SecureItem<KeyDocument> {
  return createSecureItem(ports.secureStorage, `recovery.${uid}`, keyDocumentSchema);
}

/** Rejects with a `KeyError` of code `serverUnavailable`. */
export async function fetchServerKey(ports: KeyPorts, uid: string): Promise<KeyDocument | null> {
  try {
    return await ports.keyServer.readKey(uid);
  } catch (cause) {
    throw new KeyError('serverUnavailable', { cause });
  }
}

/** Rejects with a `KeyError` of code `keyConflict` or `serverUnavailable`. */
export async function uploadServerKey(
  ports: KeyPorts,
  uid: string,
  document: KeyDocument,
): Promise<void> {
  try {
    await ports.keyServer.writeKey(uid, document);
  } catch (cause) {
    // The stored document tells a refusal from a write whose acknowledgement was lost.
    const stored = await fetchServerKey(ports, uid);
    if (stored && stored.keyId !== document.keyId) throw new KeyError('keyConflict', { cause });
    const isStored = stored && bytesToHex(stored.wrapped) === bytesToHex(document.wrapped);
    if (!isStored) throw new KeyError('serverUnavailable', { cause });
  }
  await getCachedKeyItem(ports, uid).write(document);
}

/** Makes `recoveryCode` the only code that opens the server's document. Needs the network. */
export async function replaceRecoveryCode(
  ports: KeyPorts,
  keys: UnlockedKeys,
  recoveryCode: string,
): Promise<void> {
  const documents = await Promise.all([
    fetchServerKey(ports, keys.uid),
    getCachedKeyItem(ports, keys.uid).read(),
  ]);
  const generations = documents.map((document) => getVerifiedGeneration(document, keys.userKey));
  const generation = Math.max(...generations) + 1;
  const document = await buildRecoveryDocument(ports.crypto, keys, recoveryCode, generation);
  await uploadServerKey(ports, keys.uid, document);
}

/**
 * Makes the server and this device agree on the newest recovery document. Uploads the cached copy
 * if the server's is missing, older or forged. Costs one read when nothing has changed.
 */
export async function reconcileServerKey(
  ports: KeyPorts,
  { uid, keyId, userKey }: UnlockedKeys,
): Promise<void> {
  const cachedItem = getCachedKeyItem(ports, uid);
  const stored = await fetchServerKey(ports, uid);
  if (stored && stored.keyId !== keyId) throw new KeyError('keyConflict');

  const cached = await cachedItem.read();
  // The keys were removed from this device during the request.
  if (!cached) return;

  const storedGeneration = getVerifiedGeneration(stored, userKey);
  if (getVerifiedGeneration(cached, userKey) > storedGeneration) {
    await uploadServerKey(ports, uid, cached);
  } else if (stored && storedGeneration > 0) {
    await cachedItem.write(stored);
  }
}
