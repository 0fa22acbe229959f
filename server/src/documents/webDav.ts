/**
 * The part of WebDAV (RFC 4918) that an export needs. A file is written under a name of its own and
 * then moved with `Overwrite: F`: servers that ignore `If-None-Match` honour that, and a broken
 * upload never appears under the document's name.
 */
import { setTimeout as pause } from 'node:timers/promises';
import { splitExtension } from '@bulkhead/protocol/attachments';
import { MAX_NUMBERED_COPIES } from '@bulkhead/protocol/limits/files';
import { isSuccess, type OutgoingRequest } from '../blobs/sendRequest.ts';
import { newId } from '../secrets.ts';
import { authorize } from './authorization.ts';
import { failureOfStatus } from './problems.ts';
import type { Credentials } from './settings.ts';
import type { Transport } from './transport.ts';

/** Below the base address. Each part is a safe file name. */
export type Path = readonly string[];

const CLEAN_UP_WAITS_MS = [0, 100, 400, 1000];

const NOT_FOUND = 404;
const ALREADY_EXISTS = 405;
const NAME_TAKEN = 412;
/** Another request is writing to the same name. */
const LOCKED = 423;

function* namesLike(name: string): Iterable<string> {
  const [stem, extension] = splitExtension(name);
  yield name;
  for (let copy = 2; copy <= MAX_NUMBERED_COPIES; copy++) yield `${stem} (${copy})${extension}`;
  yield `${stem} (${newId()})${extension}`;
}

function requireSuccess(status: number, ...alsoFine: number[]): void {
  if (!isSuccess(status) && !alsoFine.includes(status)) throw failureOfStatus(status);
}

export class WebDav {
  readonly #send: Transport;
  readonly #baseUrl: string;
  readonly #authorization: string;

  private constructor(send: Transport, baseUrl: string, authorization: string) {
    this.#send = send;
    this.#baseUrl = baseUrl.replace(/\/+$/, '');
    this.#authorization = authorization;
  }

  /** Checks the address and the credentials before any document is sent. */
  static async connect(send: Transport, credentials: Credentials): Promise<WebDav> {
    const dav = new WebDav(send, credentials.config.baseUrl, await authorize(send, credentials));
    requireSuccess(await dav.#ask('PROPFIND', [''], { depth: '0' }));
    return dav;
  }

  async makeFolders(folders: Path): Promise<void> {
    for (let depth = 1; depth <= folders.length; depth++) {
      const folder = [...folders.slice(0, depth), ''];
      // An account may be allowed to write only deep in a tree that already exists.
      if (isSuccess(await this.#ask('PROPFIND', folder, { depth: '0' }))) continue;
      requireSuccess(await this.#ask('MKCOL', folder), ALREADY_EXISTS, LOCKED);
    }
  }

  /** Resolves with the path that it got. `beforeNaming` runs once the bytes are there, and may refuse. */
  async add(
    folders: Path,
    name: string,
    body: OutgoingRequest['body'],
    beforeNaming?: () => Promise<void>,
  ): Promise<Path> {
    const incoming = [...folders, `incoming-${newId()}.tmp`];
    try {
      const headers = { 'content-type': 'application/octet-stream' };
      requireSuccess(await this.#ask('PUT', incoming, headers, body));
      await beforeNaming?.();
      return await this.#moveToFreeName(incoming, folders, name);
    } catch (error) {
      await this.#clearAway(incoming);
      throw error;
    }
  }

  async remove(path: Path): Promise<void> {
    requireSuccess(await this.#ask('DELETE', path));
  }

  /** A server may hold a broken upload locked, or still be creating it, for a moment afterwards. */
  async #clearAway(path: Path): Promise<void> {
    for (const waitMs of CLEAN_UP_WAITS_MS) {
      await pause(waitMs);
      const status = await this.#ask('DELETE', path).catch(() => null);
      if (status !== LOCKED && status !== NOT_FOUND) return;
    }
  }

  async #moveToFreeName(from: Path, folders: Path, name: string): Promise<Path> {
    for (const candidate of namesLike(name)) {
      const to = [...folders, candidate];
      const headers = { destination: this.#urlOf(to).href, overwrite: 'F' };
      const status = await this.#ask('MOVE', from, headers);
      if (isSuccess(status)) return to;
      requireSuccess(status, NAME_TAKEN, LOCKED);
    }
    throw failureOfStatus(NAME_TAKEN);
  }

  #urlOf(path: Path): URL {
    return new URL([this.#baseUrl, ...path.map(encodeURIComponent)].join('/'));
  }

  async #ask(
    method: string,
    path: Path,
    moreHeaders: Record<string, string> = {},
    body?: OutgoingRequest['body'],
  ): Promise<number> {
    const headers = { ...moreHeaders, authorization: this.#authorization };
    return (await this.#send(this.#urlOf(path), { method, headers, body })).status;
  }
}
