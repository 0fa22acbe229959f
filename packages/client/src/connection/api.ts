import {
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
  jsonBodyOf,
} from '@bulkhead/protocol/endpoint';
import axios from 'axios';
import { z } from 'zod';
import { Unreachable } from '../errors.ts';
import { secureBaseUrl } from './address.ts';
import { refusalFrom, sessionEndOf, type SessionEndCode } from './refusals.ts';

const REQUEST_TIMEOUT_MS = 60_000;

const refusalBody = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

export interface ApiTarget {
  baseUrl: string;
  token: string | null;
}

type InputArgument<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? [input?: EndpointInput<E>]
  : [input: EndpointInput<E>];

/** Calls declared endpoints. Rejects with a `Refusal` or `Unreachable`, never with axios's error, which holds the token. */
export class Api {
  readonly #target: () => ApiTarget;
  readonly #onSessionEnded: ((code: SessionEndCode, token: string) => void) | undefined;

  constructor(
    target: () => ApiTarget,
    onSessionEnded?: (code: SessionEndCode, token: string) => void,
  ) {
    this.#target = target;
    this.#onSessionEnded = onSessionEnded;
  }

  /** For a server where nobody is signed in. */
  static anonymous(baseUrl: string): Api {
    return new Api(() => ({ baseUrl, token: null }));
  }

  async call<E extends Endpoint>(
    endpoint: E,
    ...[input]: InputArgument<E>
  ): Promise<EndpointOutput<E>> {
    const { params, query, body } = (input ?? {}) as {
      params?: Record<string, string>;
      query?: Record<string, unknown>;
      body?: unknown;
    };
    const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params?.[name] ?? ''),
    );
    const { token } = this.#target();
    const { url, headers } = this.addressOf(path);
    const response = await axios
      .request<unknown>({
        url,
        method: endpoint.method,
        params: query,
        paramsSerializer: { indexes: null },
        data: endpoint.body ? jsonBodyOf(body) : undefined,
        headers: {
          ...headers,
          'Content-Type': endpoint.body ? 'application/json' : false,
        },
        timeout: REQUEST_TIMEOUT_MS,
        maxRedirects: 0,
        validateStatus: null,
      })
      .catch(() => null);
    if (!response) throw new Unreachable();
    if (response.status >= 300) throw this.failureOf(response.data, token);
    const reply = endpoint.response.safeParse(response.data);
    // Whatever answered, such as a captive portal, was not the server.
    if (!reply.success) throw new Unreachable();
    return reply.data as EndpointOutput<E>;
  }

  /** For transfers that stream, which `call` cannot make. */
  addressOf(path: string): { url: string; headers: Record<string, string> } {
    const { baseUrl, token } = this.#target();
    return {
      url: secureBaseUrl(baseUrl) + path,
      headers: token === null ? {} : { Authorization: `Bearer ${token}` },
    };
  }

  /** The error for a refusing reply's parsed body. One that ends the session signs the member out. */
  failureOf(body: unknown, token: string | null = this.#target().token): Error {
    const parsed = refusalBody.safeParse(body);
    if (!parsed.success) return new Unreachable();
    const refusal = refusalFrom(parsed.data);
    const ended = sessionEndOf(refusal);
    if (ended && token !== null) this.#onSessionEnded?.(ended, token);
    return refusal;
  }
}
