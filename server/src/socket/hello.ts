/** Admits a connection. */
import { Refusal } from '@bulkhead/protocol/errors';
import { hello, type RequestFields } from '@bulkhead/protocol/frames';
import { HELLO_ALLOWANCE } from '@bulkhead/protocol/limits/traffic';
import { WIRE_VERSION } from '@bulkhead/protocol/values';
import { spendAllowance } from '../database/allowances.ts';
import { authenticate } from '../devices/tokens.ts';
import { requireAccess } from '../http/access.ts';
import { countOneTimePrekeys } from '../keys/prekeys.ts';
import { acknowledgeMail } from '../mailbox/acknowledgements.ts';
import { requireNotHeld } from '../restore/hold.ts';
import type { Services } from '../services.ts';
import { membershipOf } from '../workspaces/membership.ts';
import { writeAs } from './handler.ts';
import type { Link } from './link.ts';
import { Session } from './session.ts';
import { SESSION_OPENED } from './sessions.ts';

export interface Greeting {
  link: Link;
  ref: number;
  fields: RequestFields<typeof hello>;
  onAdmitted(session: Session): void;
}

/**
 * The session starts in the write's own after-commit hook. So a suspension or revocation is either
 * earlier, and refuses it, or later, and finds it there to close.
 */
export async function greet(services: Services, greeting: Greeting): Promise<void> {
  const { link, ref, fields } = greeting;
  const { messaging, clock } = services;
  if (fields.version !== WIRE_VERSION) {
    throw new Refusal('unsupported_version', `This server speaks version ${WIRE_VERSION}.`);
  }
  const caller = await authenticate(services, fields.token);
  requireAccess(caller, 'member');
  const { userId, deviceId } = caller;

  await writeAs({ caller, services }, async (write, organisation) => {
    await requireNotHeld(write);
    await spendAllowance(write, `${hello.event} ${deviceId}`, HELLO_ALLOWANCE);
    const { epoch } = await write.db
      .selectFrom('workspaces')
      .select('epoch')
      .where('id', '=', write.workspaceId)
      .executeTakeFirstOrThrow();
    if (fields.mode === 'full' && fields.epoch === epoch && fields.cursor > 0) {
      const acknowledgement = { caller, after: 0, cursor: fields.cursor, failed: [] };
      await acknowledgeMail(write, messaging.routing, [acknowledgement]);
    }
    const membership = await membershipOf(services, organisation, userId);
    const oneTimePrekeys = await countOneTimePrekeys(write, deviceId);
    write.publish(SESSION_OPENED, { deviceId, mode: fields.mode });
    write.afterCommit(() => {
      if (!link.isOpen) return;
      const result = { serverTime: clock.now(), epoch, membership, oneTimePrekeys };
      link.send({ event: 'reply', ref, result });
      const session = new Session(caller, fields.mode, link);
      greeting.onAdmitted(session);
      messaging.sessions.add(session);
      messaging.delivery.start(session);
    });
  });
}
