/** Moves encrypted files to and from the server, with progress, cancellation and a stall limit. */
import type { Endpoint, EndpointOutput } from '@bulkhead/protocol/endpoint';
import { Refusal } from '@bulkhead/protocol/errors';
import { STALLED_TRANSFER_MS } from '@bulkhead/protocol/limits/files';
import axios from 'axios';
import type { Context } from '../context.ts';
import { Unreachable } from '../errors.ts';
import { Signal, type Observable } from '../observable.ts';
import type { TransferReply, TransferRequest } from './files.ts';

/** By local id, the whole percentage moved of each file in transit. */
export type Progress = ReadonlyMap<string, number>;

export interface Transfer {
  localId: string;
  /** Of the encrypted copy. */
  sizeBytes: number;
}

/** The member cancelled the transfer, or its message has gone. */
export class TransferCancelled extends Error {}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export class Transfers {
  readonly #context: Context;
  readonly #progress = new Signal<Progress>(new Map());
  readonly #running = new Set<{ localId: string; stop(reason: Error): void }>();
  readonly progress: Observable<Progress> = this.#progress;

  constructor(context: Context) {
    this.#context = context;
    context.lifetime.own(() => {
      for (const { localId } of this.#running) this.cancel(localId);
    });
  }

  cancel(localId: string): void {
    for (const running of this.#running) {
      if (running.localId === localId) running.stop(new TransferCancelled());
    }
  }

  async send<E extends Endpoint>(
    transfer: Transfer,
    endpoint: E,
    moreHeaders: Record<string, string> = {},
  ): Promise<EndpointOutput<E>> {
    const body = await this.#run(transfer, endpoint.path, async (request) => {
      const file = await this.#context.platform.files.asRequestBody(transfer.localId);
      const { status, data } = await axios.request<string>({
        url: request.url,
        method: endpoint.method,
        headers: {
          ...request.headers,
          ...file.headers,
          ...moreHeaders,
          'Content-Type': 'application/octet-stream',
        },
        data: file.data,
        // The default would turn a phone's file reference into JSON.
        transformRequest: [],
        responseType: 'text',
        signal: request.signal,
        onUploadProgress: ({ loaded }) => request.onProgress(loaded),
        maxRedirects: 0,
        validateStatus: null,
      });
      return { status, body: data };
    });
    const reply = endpoint.response.safeParse(body);
    if (!reply.success) throw new Unreachable();
    return reply.data as EndpointOutput<E>;
  }

  async receive(transfer: Transfer, path: string): Promise<void> {
    const { files } = this.#context.platform;
    await this.#run(transfer, path, (request) => files.download(transfer.localId, request));
  }

  /** Resolves with the reply's JSON. Never rejects with the HTTP client's error, which holds the token. */
  async #run(
    { localId, sizeBytes }: Transfer,
    path: string,
    move: (request: TransferRequest) => Promise<TransferReply>,
  ): Promise<unknown> {
    const { api, lifetime } = this.#context;
    if (lifetime.ended) throw new TransferCancelled();
    const address = api.addressOf(path);
    const controller = new AbortController();
    let stoppedBy: Error | undefined;
    let cancelStallTimer = (): void => undefined;
    const stop = (reason: Error): void => {
      stoppedBy ??= reason;
      controller.abort();
    };
    const running = { localId, stop };
    const onProgress = (bytes: number): void => {
      if (!this.#running.has(running)) return;
      if (bytes > sizeBytes) return stop(new Refusal('file_damaged'));
      cancelStallTimer();
      cancelStallTimer = lifetime.after(STALLED_TRANSFER_MS, () => stop(new Unreachable()));
      this.#show(localId, Math.floor((100 * bytes) / sizeBytes));
    };

    this.#running.add(running);
    onProgress(0);
    const reply = await move({ ...address, signal: controller.signal, onProgress }).catch(
      () => null,
    );
    // A refusal may come while the file is still being sent.
    controller.abort();
    this.#running.delete(running);
    cancelStallTimer();
    this.#show(localId, undefined);

    if (reply && reply.status !== 200) throw api.failureOf(parseJson(reply.body));
    if (!reply || stoppedBy) throw stoppedBy ?? new Unreachable();
    return parseJson(reply.body);
  }

  #show(localId: string, percent: number | undefined): void {
    if (this.#progress.get().get(localId) === percent) return;
    const next = new Map(this.#progress.get());
    if (percent === undefined) next.delete(localId);
    else next.set(localId, percent);
    this.#progress.set(next);
  }
}
