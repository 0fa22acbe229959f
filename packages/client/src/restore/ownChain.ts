import { getRecovery, restoreChain } from '@bulkhead/protocol/restore';
import type { Core, Self } from '../context.ts';
import { ownChainEntries } from '../trust/directory.ts';
import { people } from '../trust/personRow.ts';

export async function offerOwnChain({ store, api }: Core, me: Self): Promise<void> {
  const chain = await store.get(ownChainEntries, 'entries');
  if (!chain) return;
  const known = (await store.get(people, me.userId))?.revoked ?? [];
  const revoked = known.map(({ deviceId, chainLength }) => ({ deviceId, chainLength }));
  await api.call(restoreChain, { body: { chain, revoked } });
}

/** For a linked device that the server takes for a new one, because the backup is older than it. */
export async function rejoinAfterRestore(core: Core, me: Self): Promise<void> {
  if ((await core.api.call(getRecovery)).backedUpAt !== null) await offerOwnChain(core, me);
}
