/** What a change to the organisation does to chats. One plan serves the preview and the change. */
import type { FrozenReason } from '@bulkhead/protocol/mail';
import { firstConflict, maySitTogether } from '@bulkhead/protocol/reach';
import type { Database } from '../database/database.ts';
import type { Source } from '../database/write.ts';
import { findWalledMail } from '../mailbox/acrossWalls.ts';
import { isHeld } from '../restore/hold.ts';
import type { OrganisationChange } from '../walls/change.ts';
import type { Chat, ChatContext } from './chat.ts';
import { unseat } from './rosters.ts';
import { chatsOf } from './seats.ts';
import { setStanding } from './standing.ts';

interface ChatPlan {
  chat: Chat;
  /** No longer in the workspace. */
  removedIds: string[];
  /** Moved behind a wall from someone who stays. */
  walledIds: string[];
  frozen: FrozenReason | null;
}

const holdsSeats = ({ after }: OrganisationChange, id: string): boolean =>
  maySitTogether(after, id, id);

function planDirect(chat: Chat, change: OrganisationChange): ChatPlan {
  const memberIds = [...chat.memberIds];
  let frozen: FrozenReason | null = null;
  if (!memberIds.every((id) => holdsSeats(change, id))) frozen = 'person_removed';
  else if (firstConflict(change.after, memberIds)) frozen = 'no_reach';
  return { chat, removedIds: [], walledIds: [], frozen };
}

function planGroup(chat: Chat, change: OrganisationChange): ChatPlan {
  const { before, after, movedIds, narrowedIds } = change;
  const removedIds = [...chat.memberIds].filter((id) => !holdsSeats(change, id));
  const present = [...chat.memberIds].filter((id) => holdsSeats(change, id));
  const losesAnyOf = (others: string[]) => (id: string) =>
    others.some((other) => !maySitTogether(after, id, other) && maySitTogether(before, id, other));

  // Those who lose someone who was not moved go first, which may clear the rest of the moved.
  const moved = present.filter((id) => movedIds.has(id));
  const first = moved.filter(losesAnyOf(present.filter((id) => !movedIds.has(id))));
  const rest = moved.filter((id) => !first.includes(id));
  const walledIds = [...first, ...rest.filter(losesAnyOf(rest))];

  const staying = present.filter((id) => !walledIds.includes(id));
  const inConflict = chat.frozen
    ? firstConflict(after, staying) !== undefined
    : staying.filter((id) => narrowedIds.has(id)).some(losesAnyOf(staying));
  return { chat, removedIds, walledIds, frozen: inConflict ? 'conflict' : null };
}

async function planChats(source: Source, change: OrganisationChange): Promise<ChatPlan[]> {
  const { workspaceId, narrowedIds, widenedIds } = change;
  const chats = [
    ...(narrowedIds.size > 0 ? await chatsOf(source, workspaceId, narrowedIds) : []),
    ...(widenedIds.size > 0
      ? await chatsOf(source, workspaceId, widenedIds, { frozenOnly: true })
      : []),
  ];
  return [...new Map(chats.map((chat) => [chat.id, chat])).values()].map((chat) =>
    chat.rosterHash ? planGroup(chat, change) : planDirect(chat, change),
  );
}

export async function applyWallsToChats(
  context: ChatContext,
  change: OrganisationChange,
): Promise<void> {
  const plans = await planChats(context.write, change);
  // Members may hold later entries than a restored roster, and one written here would fork them.
  const mayUnseat = plans.length > 0 && !(await isHeld(context.write));
  for (const { chat, removedIds, walledIds, frozen } of plans) {
    if (!mayUnseat && removedIds.length + walledIds.length > 0) {
      await setStanding(context, chat, 'conflict');
      continue;
    }
    const withoutRemoved = await unseat(context, chat, removedIds, 'removed');
    await setStanding(context, await unseat(context, withoutRemoved, walledIds, 'wall'), frozen);
  }
}

export interface AffectedChats {
  /** That would freeze. */
  directChats: number;
  /** That would freeze or lose someone. */
  groupChats: number;
  /** Waiting messages that would be dropped, counted per device. */
  envelopes: number;
}

export async function countAffected(
  database: Database,
  change: OrganisationChange,
): Promise<AffectedChats> {
  const source = { db: database.read, engine: database.engine };
  const cut = (await planChats(source, change)).filter(
    ({ chat, removedIds, walledIds, frozen }) =>
      removedIds.length + walledIds.length > 0 || (frozen !== null && chat.frozen === null),
  );
  const groupChats = cut.filter(({ chat }) => chat.rosterHash).length;
  const mail = await findWalledMail(source, change);
  const envelopes = mail.filter(({ kind }) => kind === 'message').length;
  return { directChats: cut.length - groupChats, groupChats, envelopes };
}
