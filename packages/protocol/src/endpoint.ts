/** One declaration per HTTP call, shared by the server's route, its OpenAPI entry and the client. */
import { z } from 'zod';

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
