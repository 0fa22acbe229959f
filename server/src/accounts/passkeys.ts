/** Passkeys. They are discoverable, so no reply ever lists the credentials of an email address. */
import { Refusal } from '@bulkhead/protocol/errors';
import { CHALLENGE_LIFETIME_MS, MAX_PASSKEYS_PER_PERSON } from '@bulkhead/protocol/limits/accounts';
import type {
  PasskeyAssertion,
  PasskeyOptions,
  PasskeyRegistration,
} from '@bulkhead/protocol/passkeys';
import { fromBase64Url, toBase64Url } from '@bulkhead/protocol/values';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  type GenerateRegistrationOptionsOpts,
  verifyAuthenticationResponse,
  type VerifyAuthenticationResponseOpts,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import type { Write } from '../database/write.ts';
import { noteDeletedPasskeys } from '../restore/notes.ts';
import { newId } from '../secrets.ts';
import type { RelyingParty } from './relyingParty.ts';

/** Ed25519, ES256 and RS256. */
const ALGORITHMS = [-8, -7, -257];

export interface Ceremony {
  relyingParty: RelyingParty;
  challenge: Uint8Array;
}

export const passkeyNotValid = (): Refusal =>
  new Refusal('passkey_not_valid', 'The passkey was not accepted');

const commonOptions = ({
  relyingParty,
  challenge,
}: Ceremony): Pick<GenerateRegistrationOptionsOpts, 'rpID' | 'challenge' | 'timeout'> => ({
  rpID: relyingParty.id,
  challenge: Uint8Array.from(challenge),
  timeout: CHALLENGE_LIFETIME_MS,
});

const expectations = ({
  relyingParty,
  challenge,
}: Ceremony): Omit<VerifyAuthenticationResponseOpts, 'response' | 'credential'> => ({
  expectedChallenge: toBase64Url(challenge),
  expectedOrigin: relyingParty.origins,
  expectedRPID: relyingParty.id,
  requireUserVerification: true,
});

export async function creationOptions(
  ceremony: Ceremony,
  workspaceName: string,
  person: { userId: string; email: string; displayName: string },
): Promise<PasskeyOptions> {
  const options = await generateRegistrationOptions({
    ...commonOptions(ceremony),
    rpName: workspaceName,
    userID: Uint8Array.from(fromBase64Url(person.userId)),
    userName: person.email,
    userDisplayName: person.displayName,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs: ALGORITHMS,
  });
  return { ...options };
}

export async function requestOptions(ceremony: Ceremony): Promise<PasskeyOptions> {
  const options = { ...commonOptions(ceremony), userVerification: 'required' } as const;
  return { ...(await generateAuthenticationOptions(options)) };
}

/** We ask for none. Checking a certificate would make the server fetch addresses written in it. */
function carriesCertificates({ response }: PasskeyRegistration): boolean {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const format = attestation.get('fmt');
  if (format === 'none') return false;
  return format !== 'packed' || attestation.get('attStmt').get('x5c') !== undefined;
}

async function verifyRegistration(
  ceremony: Ceremony,
  registration: PasskeyRegistration,
): Promise<WebAuthnCredential | undefined> {
  if (carriesCertificates(registration)) return undefined;
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectations(ceremony),
    response: { ...registration, clientExtensionResults: {} },
    supportedAlgorithmIDs: ALGORITHMS,
  });
  return registrationInfo?.credential;
}

export async function registerPasskey(
  { db, workspaceId, now }: Write,
  ceremony: Ceremony,
  { userId, deviceId }: { userId: string; deviceId: string },
  registration: PasskeyRegistration,
): Promise<void> {
  const credential = await verifyRegistration(ceremony, registration).catch(() => undefined);
  if (!credential) throw passkeyNotValid();
  const held = await db
    .selectFrom('passkeys')
    .select('credentialId')
    .where((row) => row.and({ workspaceId, userId }))
    .execute();
  if (held.length >= MAX_PASSKEYS_PER_PERSON) {
    throw new Refusal(
      'too_many_passkeys',
      `An account can have ${MAX_PASSKEYS_PER_PERSON} passkeys`,
    );
  }
  const { id: credentialId, publicKey, counter } = credential;
  const stored = await db
    .insertInto('passkeys')
    .values({
      id: newId(),
      workspaceId,
      userId,
      deviceId,
      credentialId,
      publicKey,
      counter,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('credentialId')
    .executeTakeFirst();
  if (!stored) throw passkeyNotValid();
}

export async function usePasskey(
  { db, workspaceId }: Write,
  ceremony: Ceremony,
  userId: string,
  assertion: PasskeyAssertion,
): Promise<boolean> {
  const key = { workspaceId, userId, credentialId: assertion.id };
  const stored = await db
    .selectFrom('passkeys')
    .select(['publicKey', 'counter'])
    .where((row) => row.and(key))
    .executeTakeFirst();
  if (!stored) return false;
  const result = await verifyAuthenticationResponse({
    ...expectations(ceremony),
    response: { ...assertion, clientExtensionResults: {} },
    credential: { ...stored, id: assertion.id, publicKey: Uint8Array.from(stored.publicKey) },
  }).catch(() => undefined);
  if (!result?.verified) return false;
  await db
    .updateTable('passkeys')
    .set({ counter: result.authenticationInfo.newCounter })
    .where((row) => row.and(key))
    .execute();
  return true;
}

/** All of a person's, or only those named. */
export async function deletePasskeys(
  write: Write,
  userId: string,
  passkeyIds?: readonly string[],
): Promise<void> {
  const { numDeletedRows } = await write.db
    .deleteFrom('passkeys')
    .where((row) => row.and({ workspaceId: write.workspaceId, userId }))
    .$if(passkeyIds !== undefined, (query) => query.where('id', 'in', passkeyIds ?? []))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) await noteDeletedPasskeys(write, userId);
}
