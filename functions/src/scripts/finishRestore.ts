import { parseArgs } from 'node:util';

import {
  findRestoredDeletedAccounts,
  reapplyDeletions,
  rebuildSsoIdentities,
} from '../accounts/restoredAccounts';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { apply: { type: 'boolean' } } });
  const uids = await findRestoredDeletedAccounts();
  console.log([`Accounts with data but no Auth user: ${uids.length}`, ...uids].join('\n'));
  if (!values.apply) {
    console.log('Nothing was changed. Pass --apply to purge them and rebuild the SSO identities.');
    return;
  }
  await reapplyDeletions(uids);
  await rebuildSsoIdentities();
  console.log('These accounts are purged and the SSO identities are rebuilt.');
}

void main();
