/** Signing in. Each attempt is one write, so a refusal uses up no invite, passcode or challenge. */
import { deviceIdOf, verifyChallenge } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import type { signIn as signInEndpoint } from '@bulkhead/protocol/accounts';
import type { DeviceStatus } from '@bulkhead/protocol/devices';
import type { EndpointInput, EndpointOutput } from '@bulkhead/protocol/endpoint';
import { Refusal } from '@bulkhead/protocol/errors';
import type { Write } from '../database/write.ts';
import { admitDevice, type NewDevice, startIdentity } from '../devices/enrolment.ts';
import { devicesOf } from '../devices/queries.ts';
import { issueToken, refusalForRevoked, requireGoodStanding } from '../devices/tokens.ts';
import type { CoreServices } from '../services.ts';
import { disconnect } from '../socket/live.ts';
import { personByEmail } from '../walls/organisation.ts';
import { membershipOf } from '../workspaces/membership.ts';
import { workspaceByCode } from '../workspaces/workspaces.ts';
import { challengeNotValid, checkChallenge } from './challenges.ts';
import { readInvite, withdrawInvite } from './invites.ts';
import { spendPasscode } from './passcodes.ts';
import {
  type Ceremony,
  deletePasskeys,
  passkeyNotValid,
  registerPasskey,
  usePasskey,
} from './passkeys.ts';
import type { RelyingParty } from './relyingParty.ts';

type Request = EndpointInput<typeof signInEndpoint>['body'];

interface Attempt {
  services: CoreServices;
  write: Write;
  ceremony: Ceremony;
  device: NewDevice;
}

/** A wrong proof is returned and not thrown, so that the write commits and the guess is counted. */
type Outcome = { userId: string; status: DeviceStatus } | Refusal;

const passcodeNotValid = (): Refusal =>
  new Refusal('passcode_not_valid', 'The passcode is wrong or has expired');

async function redeemInvite(
  { services, write, ceremony, device }: Attempt,
  { invite, proof, genesis }: Extract<Request, { with: 'invite' }>,
): Promise<Outcome> {
  const { userId } = await readInvite(write, invite);
  if (proof.method === 'passcode') {
    const isRight = await spendPasscode(write, services.vault, userId, proof.passcode);
    if (!isRight) return passcodeNotValid();
  }
  // Whoever holds the lost devices may hold their passkeys too.
  await deletePasskeys(write, userId);
  if (proof.method === 'passkey') {
    await registerPasskey(write, ceremony, { userId, deviceId: device.id }, proof.registration);
  }
  await withdrawInvite(write, userId);
  await startIdentity(services, write, { userId, device, genesis });
  return { userId, status: 'active' };
}

async function signInByEmail(
  { services, write, ceremony, device }: Attempt,
  { email, proof }: Extract<Request, { with: 'email' }>,
): Promise<Outcome> {
  const person = personByEmail(await services.walls.inWrite(write), email);
  const wrongProof = proof.method === 'passcode' ? passcodeNotValid() : passkeyNotValid();
  if (!person) return wrongProof;
  // Its signature has shown which device this is, and it must wipe itself even with no proof left.
  const devices = await devicesOf(write, person.id);
  if (devices.some(({ id, status }) => id === device.id && status === 'revoked')) {
    throw refusalForRevoked(person.status);
  }
  const isProved =
    proof.method === 'passcode'
      ? await spendPasscode(write, services.vault, person.id, proof.passcode)
      : await usePasskey(write, ceremony, person.id, proof.assertion);
  if (!isProved) return wrongProof;
  requireGoodStanding(person.status);
  const status = await admitDevice(services, write, person, device);
  // No device approves an admin-only browser, so a mailbox must not be all that it takes.
  if (status === 'console' && proof.method === 'passcode') {
    throw new Refusal('passkey_required', 'Sign in with your passkey');
  }
  return { userId: person.id, status };
}

export async function signIn(
  services: CoreServices,
  relyingParty: RelyingParty,
  request: Request,
): Promise<EndpointOutput<typeof signInEndpoint>> {
  const { database, vault, walls } = services;
  const { id: workspaceId } = await workspaceByCode(database.read, request.workspace);
  const { challenge } = request;
  const { signature, ...described } = request.device;
  if (!(await verifyChallenge(nodePrimitives, described.keys, challenge, signature))) {
    throw challengeNotValid();
  }
  const deviceId = await deviceIdOf(nodePrimitives, described.keys);
  const device = { ...described, id: deviceId };

  const result = await database.write(workspaceId, async (write) => {
    const spendChallenge = await checkChallenge(write, vault, workspaceId, challenge);
    const attempt = { services, write, device, ceremony: { relyingParty, challenge } };
    const outcome = await (request.with === 'invite'
      ? redeemInvite(attempt, request)
      : signInByEmail(attempt, request));
    if (outcome instanceof Refusal) return outcome;
    await spendChallenge();
    // A socket that was opened with the device's previous token must not outlive it.
    disconnect(write, { deviceIds: [deviceId] }, 'unauthenticated');
    return { ...outcome, token: await issueToken(write, { userId: outcome.userId, deviceId }) };
  });
  if (result instanceof Refusal) throw result;
  const { userId, status, token } = result;
  const membership = await membershipOf(services, await walls.current(workspaceId), userId);
  return { token, deviceId, status, membership };
}
