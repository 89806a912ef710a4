import type { LocalStore } from '../storage/database/localStore';
import { enqueueRecords } from '../storage/syncQueue';

/** Queues the stored records that `isSelected` accepts, one partition at a time to bound memory. */
export async function requeueRecords(
  store: LocalStore,
  isSelected: (recordId: string) => boolean,
): Promise<void> {
  const partitions = await store.runTransaction(({ pages }) => pages.listPartitions());
  for (const partition of partitions) {
    await store.runTransaction(async (transaction) => {
      await transaction.pages.loadPartitions([partition]);
      const records = transaction.pages
        .listStates(partition)
        .filter(({ id }) => isSelected(id))
        .map((state) => ({
          reference: { ...partition, id: state.id },
          state,
          erasesLog: state.erasures !== undefined,
        }));
      enqueueRecords(transaction, records);
    });
  }
}
