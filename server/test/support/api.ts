import {
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
  jsonBodyOf,
} from '@bulkhead/protocol/endpoint';
import { Refusal, type RefusalBody } from '@bulkhead/protocol/errors';
import { z } from 'zod';

export interface Api {
  /** Throws the server's `Refusal`. */
  call<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>): Promise<EndpointOutput<E>>;
  /** The reply as it came, for its status, headers or bytes. */
  fetch<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>): Promise<Response>;
}

type Input = { params?: object; query?: object; body?: unknown };

export function apiAt(url: string, token?: string, headers: Record<string, string> = {}): Api {
  function send(endpoint: Endpoint, { params = {}, query = {}, body }: Input = {}) {
    const values = new Map(Object.entries(params));
    const address = new URL(
      endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(values.get(name))),
      url,
    );
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) address.searchParams.set(name, String(value));
    }
    return fetch(address, {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(endpoint.body && { 'content-type': 'application/json' }),
        ...headers,
      },
      // Not validated here, so that a test can send what the server must refuse.
      body: jsonBodyOf(body),
    });
  }

  return {
    fetch: (endpoint, input) => send(endpoint, input as Input),
    async call<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>) {
      const response = await send(endpoint, input as Input);
      const reply = await response.json();
      if (response.ok) return z.parse(endpoint.response, reply) as EndpointOutput<E>;
      const { code, message, details } = reply as RefusalBody;
      throw new Refusal(code, message, details);
    },
  };
}

/** The code that the call was refused with, or `accepted`. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'accepted',
    (error: unknown) => {
      if (error instanceof Refusal) return error.code;
      throw error;
    },
  );
