import { canOwnRecords } from '../domain/relations';
import type { Transaction } from './database/transaction';
import type { RecordReference } from './recordRepository';
import { hasCreation } from './replica/recordState';

/** Notes the parents that `transaction` erases, so that their children are found after a crash too. */
export function addPendingErasures(transaction: Transaction): void {
  const parents = [...transaction.writtenRecords.values()]
    .filter(({ reference, state }) => canOwnRecords(reference.table) && !hasCreation(state.edits))
    .map(({ reference }) => reference);
  if (parents.length === 0) return;
  const { pendingErasures = [] } = transaction.metadata;
  transaction.updateMetadata({ pendingErasures: [...pendingErasures, ...parents] });
}

export function removePendingErasures(
  transaction: Transaction,
  references: readonly RecordReference[],
): void {
  const { pendingErasures = [] } = transaction.metadata;
  transaction.updateMetadata({
    pendingErasures: pendingErasures.filter((reference) => !references.includes(reference)),
  });
}
