/** Accepts a group's next roster entry only if it follows the pinned one by the rules. */
import {
  equalBytes,
  isCryptoError,
  judgeFirstRoster,
  judgeNextRoster,
  readRoster,
  verifyChain,
  type ChainState,
  type Roster,
  type RosterChange,
  type SeatedMember,
} from '@bulkhead/crypto';
import type { Mail } from '@bulkhead/protocol/mail';
import { chats, ensureChat, rosters, updateChat } from '../chats/chatRow.ts';
import type { Context } from '../context.ts';
import { addNotice } from '../history/notices.ts';
import { enqueueTitle } from '../outbox/jobs.ts';
import { logRoster } from '../restore/rosterLog.ts';
import type { Transaction } from '../store/transaction.ts';
import { chainsOf, hasIdentity, isInGrace, people, STRANGER } from '../trust/personRow.ts';
import type { NoticeOf } from '../views.ts';

type Item = Mail<'chat.roster'>;

/**
 * The author's chain as far as it agrees with what is pinned. Null for a revoked signer. Dates are
 * not compared: a restored server gets an entry back after it has revoked the signer again.
 */
async function signerChain(
  { primitives, me }: Context,
  transaction: Transaction,
  { author }: Roster,
  { authorChain }: Item,
  checks: number,
): Promise<ChainState | null> {
  if (author.kind === 'server') return null;
  const person = (await transaction.get(people, author.userId)) ?? STRANGER;
  const revocation = person.revoked.find(({ deviceId }) => deviceId === author.deviceId);
  if (revocation && !isInGrace(revocation, checks)) return null;
  const known = chainsOf(person);
  const holding = known.find(({ devices }) => devices.some(({ id }) => id === author.deviceId));
  if (holding) return holding;

  const owner = { workspaceId: me.workspaceId, userId: author.userId };
  const { identityKey } = await verifyChain(primitives, owner, authorChain.slice(0, 1));
  const pinned = known.find((chain) => equalBytes(chain.identityKey, identityKey));
  // No lookup shows the devices that an identity gained before it ended, if I was away for both.
  const hasEnded = !hasIdentity(person, identityKey);
  const revoked = person.revoked.map((each) => ({
    ...each,
    chainLength: hasEnded && isInGrace(each, checks) ? Infinity : 0,
  }));
  return verifyChain(primitives, owner, authorChain, { pinned, revoked });
}

/** Whether the author was a manager, under the same key, in the last roster that I held. */
function isVouchedBy(previous: Roster, chain: ChainState | null): boolean {
  const seat = previous.members.find(({ userId }) => userId === chain?.userId);
  return (
    chain !== null && seat?.manager === true && equalBytes(seat.identityKey, chain.identityKey)
  );
}

/**
 * I have left, or `next` adds me after entries that I missed or refused. That is the only way back
 * for such a device, and gives the server nothing: it could have written my removal into the gap.
 */
function startsAfresh(previous: Roster, next: Roster, myId: string): boolean {
  const seatIn = ({ members }: Roster): SeatedMember | undefined =>
    members.find(({ userId }) => userId === myId);
  if (!seatIn(previous)) return next.index > previous.index;
  return next.index > previous.index + 1 && seatIn(next)?.since === next.index;
}

/** Myself, and everyone in `next` who was not in `previous` under the same key. */
const addedSince = (previous: Roster, next: Roster, myId: string): string[] =>
  next.members
    .filter(
      ({ userId, identityKey }) =>
        userId === myId ||
        !previous.members.some(
          (seat) => seat.userId === userId && equalBytes(seat.identityKey, identityKey),
        ),
    )
    .map(({ userId }) => userId);

function noticesOf({ author, index }: Roster, change: RosterChange): NoticeOf<string>[] {
  const by = author.kind === 'manager' ? author.userId : null;
  if (index === 0 && by !== null) return [{ type: 'created', by }];
  const reason = author.kind === 'server' ? author.reason : 'manager';
  const notices: NoticeOf<string>[] = [];
  if (by !== null && change.added.length) notices.push({ type: 'added', by, people: change.added });
  if (change.removed.length) notices.push({ type: 'removed', by, people: change.removed, reason });
  if (change.promoted.length) notices.push({ type: 'promoted', people: change.promoted });
  return notices;
}

async function accept(
  context: Context,
  transaction: Transaction,
  item: Item,
  checks: number,
): Promise<void> {
  const { primitives, me } = context;
  const { chatId } = item;
  const next = await readRoster(primitives, item.entry);
  const previous = await transaction.get(rosters, chatId);
  // An entry from before the pinned one changes nothing. A restored server sends such entries.
  if (previous && (next.index < previous.index || equalBytes(next.hash, previous.hash))) return;
  const chat = await ensureChat(transaction, chatId, me.userId);
  // Only a group that I am creating has a title before it has a roster.
  const isMine = next.author.kind === 'manager' && next.author.userId === me.userId;
  if (!previous && chat.title && !isMine) return;
  const joining = !previous || startsAfresh(previous, next, me.userId);

  const chain = await signerChain(context, transaction, next, item, checks);
  const myKey = (await transaction.get(people, me.userId))?.chain?.identityKey ?? new Uint8Array();
  const myself = { userId: me.userId, identityKey: myKey };
  const change = joining
    ? await judgeFirstRoster(primitives, { ...me, chatId }, next, myself, chain)
    : await judgeNextRoster(primitives, previous, next, chain);

  const rejoining = joining && previous !== undefined;
  const { author } = next;
  const memberIds = next.members.map(({ userId }) => userId);
  const reset = author.kind === 'server' && author.reason === 'identity_reset';
  transaction.put(rosters, chatId, next);
  logRoster(transaction, item, next.index);
  transaction.put(chats, chatId, {
    ...chat,
    ...(joining && { retention: item.retentionSeconds, frozen: null }),
    memberIds,
    awaitingReturn: [...chat.awaitingReturn, ...(reset ? change.removed : [])].filter(
      (userId) => !memberIds.includes(userId),
    ),
    left: !memberIds.includes(me.userId),
    rosterRefused: false,
    unvouched: chat.unvouched || (rejoining && !isVouchedBy(previous, chain)),
  });

  const notices = noticesOf(
    next,
    rejoining ? { ...change, added: addedSince(previous, next, me.userId) } : change,
  );
  const pinnedKey = chain && (await transaction.get(people, chain.userId))?.chain?.identityKey;
  if (joining && chain && pinnedKey && !equalBytes(pinnedKey, chain.identityKey)) {
    notices.push({ type: 'key_changed', people: [chain.userId] });
  }
  for (const notice of notices) await addNotice(context, transaction, item, notice);

  const signedHere = author.kind === 'manager' && author.deviceId === me.deviceId;
  if (signedHere && change.added.length > 0) await enqueueTitle(context, transaction, chatId);
}

export async function applyRoster(
  context: Context,
  transaction: Transaction,
  item: Item,
  checks: number,
): Promise<void> {
  try {
    await transaction.nested((inner) => accept(context, inner, item, checks));
  } catch (error) {
    if (!isCryptoError(error)) throw error;
    if (!(await transaction.get(rosters, item.chatId))) return;
    await updateChat(transaction, item.chatId, () => ({ rosterRefused: true }));
    await addNotice(context, transaction, item, { type: 'refused', what: 'roster' });
  }
}
