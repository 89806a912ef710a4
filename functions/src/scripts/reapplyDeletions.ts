import { parseArgs } from 'node:util';

import { findRestoredDeletedAccounts, reapplyDeletions } from '../accounts/restoredAccounts';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { apply: { type: 'boolean' } } });
  const uids = await findRestoredDeletedAccounts();
  console.log([`Accounts with data but no Auth user: ${uids.length}`, ...uids].join('\n'));
  if (values.apply) {
    await reapplyDeletions(uids);
    console.log(`Accounts purged: ${uids.length}`);
  } else {
    console.log('Nothing was changed. Pass --apply to purge these accounts.');
  }
}

void main();
