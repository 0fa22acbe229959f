/** Decides how much of the server's word about a person to believe. */
import {
  isCryptoError,
  liveDevices,
  verifyChain,
  type ChainState,
  type Primitives,
} from '@bulkhead/crypto';
import type { PersonKeys } from '@bulkhead/protocol/people';
import type { Self } from '../context.ts';
import type { PersonRow, Revocation } from './personRow.ts';

const FORMER_IDENTITIES_KEPT = 3;
/** How far our estimate of the server's time may lag, and so how far ahead a revocation is dated. */
const CLOCK_SLACK_MS = 60_000;

function withRevocations(known: Revocation[], offered: readonly Revocation[]): Revocation[] {
  const ids = new Set(known.map(({ deviceId }) => deviceId));
  return [...known, ...offered.filter(({ deviceId }) => !ids.has(deviceId))];
}

/** An identity has only ever one first device, and its revocation is never forgotten. */
const wasReplaced = ({ revoked }: PersonRow, other: ChainState): boolean =>
  revoked.some(({ deviceId }) => deviceId === other.devices[0]?.id);

/** Null when the offer is a rollback, a fork or a forgery. */
async function acceptableChain(
  primitives: Primitives,
  me: Self,
  pinned: ChainState | null,
  offer: PersonKeys,
  revoked: Revocation[],
): Promise<{ chain: ChainState; replaced: ChainState | null } | null> {
  const owner = { workspaceId: me.workspaceId, userId: offer.userId };
  try {
    const chain = await verifyChain(primitives, owner, offer.chain, { pinned, revoked });
    return { chain, replaced: null };
  } catch (error) {
    if (!isCryptoError(error)) throw error;
    // A new identity of my own would have revoked this device, so that offer is never honest.
    if (error.code !== 'identity_changed' || offer.userId === me.userId || !pinned) return null;
    const fresh = await acceptableChain(primitives, me, null, offer, revoked);
    return fresh && { chain: fresh.chain, replaced: pinned };
  }
}

export async function pinned(
  primitives: Primitives,
  me: Self,
  known: PersonRow,
  offer: PersonKeys,
  { now, pinnedAtCheck }: { now: number; pinnedAtCheck: number },
): Promise<{ person: PersonRow; identityChanged: boolean }> {
  const latest = now + CLOCK_SLACK_MS;
  const claimed = offer.revoked.map((each) => ({
    ...each,
    pinnedAtCheck,
    at: Math.min(each.at, latest),
  }));
  // Only entries beyond the pin are judged, and a device already known as revoked signs none.
  const barred = known.revoked.map((each) => ({ ...each, chainLength: 0 }));
  const judged = withRevocations(barred, claimed);
  const verified = await acceptableChain(primitives, me, known.chain, offer, judged);
  // Back under its old safety number, a replaced identity could bring a fork by a stolen device.
  const accepted = verified?.replaced && wasReplaced(known, verified.chain) ? null : verified;
  const reported = withRevocations(known.revoked, claimed);
  const person = { ...known, name: offer.displayName, deviceIds: offer.deviceIds };
  if (!accepted) {
    // Someone with no identity yet has nothing to refuse.
    const devicesRefused = known.chain !== null || offer.chain.length > 0;
    return { person: { ...person, revoked: reported, devicesRefused }, identityChanged: false };
  }

  const { chain, replaced } = accepted;
  const ended = [
    ...chain.devices.filter(({ revokedAt }) => revokedAt !== null),
    ...(replaced?.devices ?? []),
  ];
  const revoked = withRevocations(
    reported,
    ended.map(({ id, revokedAt }) => ({
      deviceId: id,
      at: latest,
      pinnedAtCheck,
      chainLength: revokedAt === null ? (replaced?.hashes.length ?? 0) : revokedAt + 1,
    })),
  );
  const liveIds = liveDevices(chain, revoked).map(({ id }) => id);
  return {
    identityChanged: replaced !== null,
    person: {
      ...person,
      chain,
      revoked,
      formerChains: replaced
        ? [replaced, ...known.formerChains].slice(0, FORMER_IDENTITIES_KEPT)
        : known.formerChains,
      keyChanged: known.keyChanged || replaced !== null,
      devicesRefused: offer.deviceIds.some((id) => !liveIds.includes(id)),
    },
  };
}
