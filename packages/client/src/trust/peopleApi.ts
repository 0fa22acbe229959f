import { safetyNumber } from '@bulkhead/crypto';
import { Refusal } from '@bulkhead/protocol/errors';
import type { Context } from '../context.ts';
import type { PeopleApi } from '../engineInterface.ts';
import { Unreachable } from '../errors.ts';
import { enqueue } from '../outbox/jobs.ts';
import { Query, sharedByKey } from '../queries/query.ts';
import type { Directory } from './directory.ts';
import { applyTrust, type TrustMark } from './marks.ts';
import { people, personViewOf } from './personRow.ts';
import type { PresenceWatch } from './presence.ts';

export function createPeopleApi(
  context: Context,
  directory: Directory,
  presence: PresenceWatch,
): PeopleApi {
  const { primitives, store, lifetime, me } = context;

  const mark = (userId: string, identityKey: Uint8Array, verified: boolean): Promise<void> =>
    store.transact(async (transaction) => {
      const payload: TrustMark = { type: 'trust', userId, identityKey, verified };
      await applyTrust(transaction, payload);
      await enqueue(transaction, { type: 'control', to: 'my_devices', payload });
    });

  return {
    view: sharedByKey(
      (userId) =>
        new Query(lifetime, {
          initial: personViewOf(userId, store.peek(people, userId)),
          compute: async () => personViewOf(userId, await store.get(people, userId)),
          watch(invalidate) {
            directory.freshen([userId]);
            return [store.onChange(people, (changes) => changes.has(userId) && invalidate())];
          },
        }),
    ),
    presence: sharedByKey((userId) => new Query(lifetime, presence.sourceFor(userId))),

    async safetyNumber(userId) {
      // Two people may well compare numbers where there is no signal.
      await directory.refresh([userId]).catch((error: unknown) => {
        if (!(error instanceof Unreachable)) throw error;
      });
      const [mine, theirs] = (await directory.load([me.userId, userId])).map(({ chain }) => chain);
      if (!mine || !theirs) throw new Refusal('forbidden');
      const digits = await safetyNumber(primitives, mine, theirs);
      return { digits, identityKey: theirs.identityKey };
    },
    setVerified: mark,
    async acknowledgeKeyChange(userId) {
      const person = await store.get(people, userId);
      const { verified } = personViewOf(userId, person);
      if (person?.chain) await mark(userId, person.chain.identityKey, verified);
    },
  };
}
