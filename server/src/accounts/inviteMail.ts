import { inviteLink } from '@bulkhead/protocol/accountValues';
import { MAX_INVITES_AWAITED } from '@bulkhead/protocol/limits/accounts';
import pLimit from 'p-limit';
import { inviteLetter } from '../mail/letters.ts';
import type { CoreServices } from '../services.ts';
import { known } from '../walls/gate.ts';
import { inSlices } from '../walls/slices.ts';
import { readBrand } from '../workspaces/branding.ts';
import type { Invite } from './invites.ts';

const MAILS_AT_ONCE = 5;

export interface DeliveredInvite extends Invite {
  link: string;
  /** If not, whoever issued the invite has to pass it on. */
  emailed: boolean;
}

type MailServices = Pick<
  CoreServices,
  'config' | 'database' | 'walls' | 'mailer' | 'log' | 'background'
>;

const refusesOneRecipient = (error: unknown): boolean =>
  (error as { command?: string }).command === 'RCPT TO';

/** Never fails because of the mail server: an invite that did not go out is still good. */
export async function deliverInvites(
  { config, database, walls, mailer, log, background }: MailServices,
  workspaceId: string,
  invites: readonly Invite[],
): Promise<DeliveredInvite[]> {
  const brand = await readBrand(database.read, workspaceId);
  const { people } = await walls.current(workspaceId);
  let isMailDown = false;

  async function send({ userId, code, link }: Invite & { link: string }): Promise<boolean> {
    if (!mailer || isMailDown) return false;
    const { email, status } = known(people.get(userId));
    const replacesIdentity = status === 'active';
    try {
      await mailer.send(inviteLetter(brand, email, { code, link, replacesIdentity }));
      return true;
    } catch (err) {
      // Otherwise a large import would wait out the same time-out for every row.
      isMailDown ||= !refusesOneRecipient(err);
      log.warn({ err }, 'An invite could not be mailed');
      return false;
    }
  }

  const limit = pLimit(MAILS_AT_ONCE);
  const linked = invites.map((invite) => {
    return { ...invite, link: inviteLink(config.publicUrl, brand.code, invite.code) };
  });
  const sent = await limit.map(linked.slice(0, MAX_INVITES_AWAITED), send);
  const sendsRest = mailer !== null && !isMailDown;
  if (sendsRest) {
    background.add(inSlices(linked.slice(MAX_INVITES_AWAITED), (slice) => limit.map(slice, send)));
  }
  return linked.map((invite, index) => ({ ...invite, emailed: sent[index] ?? sendsRest }));
}
