/** What to offer. The server enforces the same rules. */
import type { MessageView } from '@bulkhead/client';
import type { Membership, Profile } from '@bulkhead/protocol/workspace';

export const mayBroadcast = (me: Profile): boolean => me.canBroadcast || me.role === 'admin';

export function mayDeleteForEveryone(message: MessageView, { me, policy }: Membership): boolean {
  return message.mine || (me.role === 'admin' && policy.allowOnDemandDelete);
}
