import { deletedAccounts, deleteDocuments, invites, ssoNonces } from '../database';
import { DAY_MS, getTimestampFromNow } from '../expiry';
import { tryPurgeAccount } from './deletion';

const EXPIRED_INVITE_RETENTION_MS = 14 * DAY_MS;

/** Finishes interrupted account purges and deletes expired nonces and invites. */
export async function runSweep(): Promise<void> {
  const { docs: markers } = await deletedAccounts.where('isPurged', '==', false).get();
  for (const { id } of markers) await tryPurgeAccount(id);

  await deleteDocuments(ssoNonces.where('expiresAt', '<', new Date()));
  await deleteDocuments(
    invites.where('expiresAt', '<', getTimestampFromNow(-EXPIRED_INVITE_RETENTION_MS)),
  );
}
