/** One declaration per HTTP call, shared by the server's route, its OpenAPI entry and the client. */
import { z } from 'zod';
import { toBase64Url } from './values.ts';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each field of `params`. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(declaration: E): E => declaration;

export const emptyReply = z.object({});

type InputPart = 'params' | 'query' | 'body';

export type EndpointInput<E extends Endpoint> = {
  [Part in InputPart & keyof E]: z.output<E[Part]>;
};
export type EndpointOutput<E extends Endpoint> = z.output<E['response']>;

/** Not `z.encode`, which would throw its own error for input that the server refuses with a code. */
export const jsonBodyOf = (body: unknown): string =>
  JSON.stringify(body, function (this: Record<string, unknown>, key, value: unknown) {
    // By now `toJSON` has turned a Buffer's `value` into an array.
    const original = this[key];
    return original instanceof Uint8Array ? toBase64Url(original) : value;
  });
