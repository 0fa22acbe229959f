/** Emailed passcodes. They are short, so they are keyed with the server's secret and allow few guesses. */
import { randomInt } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '@bulkhead/protocol/errors';
import {
  MAX_PASSCODE_ATTEMPTS,
  PASSCODE_DIGITS,
  PASSCODE_LIFETIME_MS,
  PASSCODE_MAIL_RATE,
} from '@bulkhead/protocol/limits/accounts';
import type { Write } from '../database/write.ts';
import { spendRate } from '../http/limiter.ts';
import { passcodeLetter } from '../mail/letters.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { Vault } from '../secrets.ts';
import type { CoreServices } from '../services.ts';
import { personByEmail } from '../walls/organisation.ts';
import { readBrand } from '../workspaces/branding.ts';
import { readInvite } from './invites.ts';

const hashPasscode = (vault: Vault, userId: string, passcode: string): string =>
  vault.mac('passcode', `${userId} ${passcode}`).toString('base64url');

function requireMailer({ mailer }: CoreServices): Mailer {
  if (mailer) return mailer;
  throw new Refusal('passcode_unavailable', 'This server sends no mail. Use a passkey.');
}

async function issuePasscode(write: Write, vault: Vault, userId: string): Promise<string> {
  const passcode = String(randomInt(10 ** PASSCODE_DIGITS)).padStart(PASSCODE_DIGITS, '0');
  const fresh = {
    hash: hashPasscode(vault, userId, passcode),
    expiresAt: write.now + PASSCODE_LIFETIME_MS,
    failures: 0,
  };
  await write.db
    .insertInto('passcodes')
    .values({ workspaceId: write.workspaceId, userId, ...fresh })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(fresh))
    .execute();
  return passcode;
}

/** The invite shows that the account exists, so its holder can be told if the mail failed. */
export async function mailPasscodeForInvite(
  services: CoreServices,
  workspaceId: string,
  invite: string,
): Promise<void> {
  const { database, vault, log } = services;
  const mailer = requireMailer(services);
  const brand = await readBrand(database.read, workspaceId);
  const letter = await database.write(workspaceId, async (write) => {
    const { userId, email } = await readInvite(write, invite);
    await spendRate(write, vault, PASSCODE_MAIL_RATE, userId);
    return passcodeLetter(brand, email, await issuePasscode(write, vault, userId));
  });
  await mailer.send(letter).catch((err: unknown) => {
    log.warn({ err }, 'A passcode could not be mailed');
    throw new Refusal('unavailable', 'The passcode could not be sent. Try again.');
  });
}

/** Makes one write and does not wait for the mail, whether or not the address has an account. */
export async function mailPasscodeToAddress(
  services: CoreServices,
  workspaceId: string,
  email: string,
): Promise<void> {
  const { database, walls, vault, background } = services;
  const mailer = requireMailer(services);
  const brand = await readBrand(database.read, workspaceId);
  const passcode = await database.write(workspaceId, async (write) => {
    await spendRate(write, vault, PASSCODE_MAIL_RATE, email);
    const person = personByEmail(await walls.inWrite(write), email);
    // A suspended member learns why they are blocked only after proving who they are.
    if (person?.status !== 'active' && person?.status !== 'suspended') return null;
    return issuePasscode(write, vault, person.id);
  });
  if (passcode === null) return;
  background.add(nextTurn().then(() => mailer.send(passcodeLetter(brand, email, passcode))));
}

/** Spends the passcode, or counts a wrong guess. The count stands only if the write commits. */
export async function spendPasscode(
  { db, workspaceId, now }: Write,
  vault: Vault,
  userId: string,
  passcode: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('passcodes')
    .where((row) => row.and({ workspaceId, userId, hash: hashPasscode(vault, userId, passcode) }))
    .where('expiresAt', '>', now)
    .where('failures', '<', MAX_PASSCODE_ATTEMPTS)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) return true;
  await db
    .updateTable('passcodes')
    .set((row) => ({ failures: row('failures', '+', 1) }))
    .where((row) => row.and({ workspaceId, userId }))
    .execute();
  return false;
}
