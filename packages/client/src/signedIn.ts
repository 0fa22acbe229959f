/** Everything that lives from sign-in to sign-out, put together. */
import { liveEvent, type LiveEvent } from '@bulkhead/protocol/frames';
import type { Frame } from '@bulkhead/protocol/framing';
import type { Membership } from '@bulkhead/protocol/workspace';
import { createDevicesApi } from './account/devices.ts';
import type { SavedSession } from './account/records.ts';
import { Attachments } from './attachments/index.ts';
import { Calls } from './calls/index.ts';
import { createChatsApi } from './chats/chatsApi.ts';
import { loadChats } from './chats/recentChats.ts';
import { Connection, type Welcome } from './connection/connection.ts';
import type { SessionEndCode } from './connection/refusals.ts';
import type { Context, Core, Self } from './context.ts';
import { createCallHost } from './createCallHost.ts';
import type { Engine } from './engineInterface.ts';
import { Expiry } from './history/expiry.ts';
import { EMPTY_MAILBOX, Inbox, mailboxState } from './inbox/inbox.ts';
import { Lifetime } from './lifetime.ts';
import { Emitter, type Observable } from './observable.ts';
import { jobs } from './outbox/jobs.ts';
import { Outbox } from './outbox/outbox.ts';
import { jobPerformer } from './outbox/perform.ts';
import { Recovery } from './restore/recovery.ts';
import { keepPrekeysStocked } from './sessions/upkeep.ts';
import { Mirror } from './store/mirror.ts';
import { Directory } from './trust/directory.ts';
import { createPeopleApi } from './trust/peopleApi.ts';
import { PresenceWatch } from './trust/presence.ts';

/** Names in this many recent chats are refreshed when the directory changes. Others when opened. */
const FRESHENED_CHATS = 20;
/** Spreads the lookups of everyone whom one admin's change touched. */
const FRESHEN_WITHIN_MS = 3000;

export interface SignedInOptions {
  me: Self;
  session: SavedSession;
  membership: Observable<Membership>;
  /** False for an admin-only browser, which has no socket. */
  connect: boolean;
  onMembership(membership: Membership): void;
  onEnded(code: SessionEndCode): Promise<void>;
}

export interface SignedIn extends Pick<
  Engine,
  'chats' | 'people' | 'devices' | 'calls' | 'attachments'
> {
  connection: Connection;
  close(): void;
}

export async function startSignedIn(core: Core, options: SignedInOptions): Promise<SignedIn> {
  const { platform, store, time, events } = core;
  const { me, session, membership } = options;
  const lifetime = new Lifetime(platform);
  const connection = new Connection({
    platform,
    baseUrl: session.serverBaseUrl,
    greeting: () => ({ token: session.token, mode: 'full', ...inbox.greeting() }),
    onWelcome,
    onFrame,
    onServerTime: (serverTime) => time.set(serverTime),
    onEnded: (code) => lifetime.background(options.onEnded(code)),
  });
  const context: Context = { ...core, me, membership, connection, lifetime };

  await new Expiry(context).start();
  const [queue, mailbox, { mirror: chatRows, complete: chatsLoaded }] = await Promise.all([
    Mirror.load(store, jobs),
    store.get(mailboxState, 'state'),
    loadChats(context),
  ]);
  const directory = new Directory(context);
  const inbox = new Inbox(context, directory, mailbox ?? EMPTY_MAILBOX);
  const recovery = new Recovery(context, directory, inbox.caughtUp);
  const presence = new PresenceWatch(context);
  const restock = keepPrekeysStocked(context);
  const callFrames = new Emitter<Frame>();
  const attachments = new Attachments(context);
  const people = createPeopleApi(context, directory, presence);
  const chatsApi = createChatsApi(context, directory, chatRows, queue);
  const host = createCallHost(context, { directory, chats: chatRows, people, frames: callFrames });
  const calls = new Calls(host, platform.media);

  function onWelcome(welcome: Welcome): void {
    options.onMembership(welcome.membership);
    inbox.begin(welcome);
    recovery.begin(welcome);
    directory.markStale();
    restock(welcome.oneTimePrekeys);
    lifetime.background(time.save(store));
  }

  function freshenNames(): void {
    const recent = chatsApi.list.get().slice(0, FRESHENED_CHATS);
    directory.freshen([me.userId, ...recent.flatMap(({ peerId }) => peerId ?? [])]);
  }

  function onLiveEvent(live: LiveEvent): void {
    switch (live.event) {
      case 'membership.changed':
        return options.onMembership(live.membership);
      case 'directory.changed':
        directory.markStale();
        lifetime.after(Math.random() * FRESHEN_WITHIN_MS, freshenNames);
        return events.emit({ type: 'directory_changed' });
      case 'devices.changed':
        return events.emit({ type: 'devices_changed' });
      case 'prekeys.low':
        return restock(live.oneTimePrekeys);
      case 'presence':
        return presence.update(live.userId, live.presence);
    }
  }

  function onFrame(frame: Frame): void {
    if (frame.event.startsWith('call.')) return callFrames.emit(frame);
    if ('seq' in frame || frame.event === 'mail.drained') return inbox.receive(frame);
    const live = liveEvent.safeParse(frame).data;
    if (live) onLiveEvent(live);
  }

  connection.state.subscribe(() => connection.online || inbox.end());
  const perform = jobPerformer(context, directory, (attachment) => attachments.upload(attachment));
  new Outbox(context, queue, recovery.ready, perform).start();
  // Mail and calls may be about any chat.
  void chatsLoaded.then(() => options.connect && !lifetime.ended && connection.start());

  return {
    connection,
    chats: chatsApi,
    people,
    devices: createDevicesApi(context, directory, () => options.onEnded('device_revoked')),
    calls,
    attachments,
    close() {
      calls.close();
      lifetime.end();
      connection.stop();
      chatRows.close();
      queue.close();
    },
  };
}
