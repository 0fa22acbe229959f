/**
 * Whose devices a chat's mail goes to, held in memory so that a send needs no query to find out.
 * It is read only inside writes, and is thrown away when another process has changed any of it.
 */
import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { type Chat, loadChat } from '../chats/chat.ts';
import { isOneOf } from '../database/bulk.ts';
import type { Source, Write } from '../database/write.ts';
import type { Organisation } from '../walls/organisation.ts';

/** Per workspace, counted in seats. */
const CACHED_SEATS = 200_000;

export interface PersonDevices {
  /** Every approved device. Each has a mailbox. */
  all: string[];
  /** Those that have published a prekey, so that others can encrypt to them. */
  reachable: string[];
}

export interface Route {
  /** The reachable devices of each active member. */
  devicesByUser: ReadonlyMap<string, readonly string[]>;
  owners: ReadonlyMap<string, string>;
  /** A hash of the devices. */
  audienceId: string;
  audienceIsStored: boolean;
}

interface Cache {
  version: number;
  devices: Map<string, PersonDevices>;
  chats: LRUCache<string, Chat>;
  routes: WeakMap<Chat, Route>;
  /** What `routes` were worked out from. */
  organisation?: Organisation;
}

export async function loadDevices(
  source: Source,
  workspaceId: string,
  userIds: readonly string[],
): Promise<Map<string, PersonDevices>> {
  const rows = await source.db
    .selectFrom('devices')
    .leftJoin('fallbackPrekeys', 'fallbackPrekeys.deviceId', 'devices.id')
    .select(['devices.id', 'devices.userId', 'fallbackPrekeys.id as prekeyId'])
    .where('devices.workspaceId', '=', workspaceId)
    .where(isOneOf(source, 'devices.userId', userIds))
    .where('devices.status', '=', 'active')
    .execute();
  const people = new Map(
    userIds.map((id): [string, PersonDevices] => [id, { all: [], reachable: [] }]),
  );
  for (const { id, userId, prekeyId } of rows) {
    people.get(userId)?.all.push(id);
    if (prekeyId !== null) people.get(userId)?.reachable.push(id);
  }
  return people;
}

export class Routing {
  readonly #caches = new Map<string, Cache>();

  async devicesOf(write: Write, userIds: Iterable<string>): Promise<Map<string, PersonDevices>> {
    const { devices } = this.#cacheOf(write);
    const found = new Map<string, PersonDevices>();
    const unknownIds: string[] = [];
    for (const userId of userIds) {
      const held = devices.get(userId);
      if (held) found.set(userId, held);
      else unknownIds.push(userId);
    }
    if (unknownIds.length === 0) return found;
    for (const [userId, loaded] of await loadDevices(write, write.workspaceId, unknownIds)) {
      devices.set(userId, loaded);
      found.set(userId, loaded);
    }
    return found;
  }

  async mailboxesOf(write: Write, userIds: Iterable<string>): Promise<string[]> {
    return [...(await this.devicesOf(write, userIds)).values()].flatMap(({ all }) => all);
  }

  /** Absence is not remembered, so creating a chat disturbs no other node's memory. */
  async chat(write: Write, chatId: string): Promise<Chat | undefined> {
    const { chats } = this.#cacheOf(write);
    const held = chats.get(chatId);
    if (held) return held;
    const chat = await loadChat(write.db, write.workspaceId, chatId);
    if (chat) chats.set(chatId, chat);
    return chat;
  }

  async route(write: Write, organisation: Organisation, chat: Chat): Promise<Route> {
    const cache = this.#cacheOf(write);
    if (cache.organisation !== organisation) {
      cache.organisation = organisation;
      cache.routes = new WeakMap();
    }
    const held = cache.routes.get(chat);
    if (held) return held;

    const isActive = (id: string): boolean => organisation.people.get(id)?.status === 'active';
    const people = await this.devicesOf(write, [...chat.memberIds].filter(isActive));
    const devicesByUser = new Map([...people].map(([id, { reachable }]) => [id, reachable]));
    const owners = new Map<string, string>();
    for (const [userId, deviceIds] of devicesByUser) {
      for (const deviceId of deviceIds) owners.set(deviceId, userId);
    }
    const audienceId = hash('sha256', [...owners.keys()].sort().join(), 'base64url').slice(0, 22);
    const route = { devicesByUser, owners, audienceId, audienceIsStored: false };
    cache.routes.set(chat, route);
    return route;
  }

  devicesChanged(write: Write, userId: string): void {
    const cache = this.#change(write);
    cache.devices.delete(userId);
    cache.routes = new WeakMap();
  }

  chatChanged(write: Write, chatId: string): void {
    this.#change(write).chats.delete(chatId);
  }

  audiencesRemoved(write: Write): void {
    this.#change(write).routes = new WeakMap();
  }

  /** For a job that adds rows which this may go on to remember. */
  forgetOnRollback(write: Write): void {
    write.onRollback(() => this.#caches.delete(write.workspaceId));
  }

  #change(write: Write): Cache {
    const cache = this.#cacheOf(write);
    cache.version = ++write.counters.routingVersion;
    this.forgetOnRollback(write);
    return cache;
  }

  #cacheOf({ workspaceId, counters }: Write): Cache {
    const held = this.#caches.get(workspaceId);
    if (held?.version === counters.routingVersion) return held;
    const cache: Cache = {
      version: counters.routingVersion,
      devices: new Map(),
      chats: new LRUCache<string, Chat>({
        maxSize: CACHED_SEATS,
        sizeCalculation: ({ memberIds }) => memberIds.size + 1,
      }),
      routes: new WeakMap(),
    };
    this.#caches.set(workspaceId, cache);
    return cache;
  }
}
