import { z } from 'zod';
import { ConnectionFailure, failureOfStatus } from './problems.ts';
import type { Credentials } from './settings.ts';
import { inMemory, type Transport } from './transport.ts';

const tokenReply = z.object({ access_token: z.string().regex(/^[\x21-\x7e]+$/) });

const basic = (name: string, password: string): string =>
  `Basic ${Buffer.from(`${name}:${password}`).toString('base64')}`;

function accessTokenIn(text: string): string {
  try {
    return tokenReply.parse(JSON.parse(text)).access_token;
  } catch {
    throw new ConnectionFailure('failed');
  }
}

/** The Authorization header. An OAuth token is fetched for each export, so none is ever kept. */
export async function authorize(send: Transport, { config, secret }: Credentials): Promise<string> {
  if (config.authType === 'token') {
    return config.username === '' ? `Bearer ${secret}` : basic(config.username, secret);
  }
  const form = new URLSearchParams({ grant_type: 'client_credentials' });
  if (config.scope !== '') form.set('scope', config.scope);
  const { status, text } = await send(new URL(config.tokenUrl), {
    method: 'POST',
    headers: {
      // RFC 6749, section 2.3.1: both parts are form-encoded first.
      authorization: basic(encodeURIComponent(config.clientId), encodeURIComponent(secret)),
      accept: 'application/json',
      'content-type': 'application/x-www-form-urlencoded',
    },
    body: inMemory(form.toString()),
  });
  // A token service answers a wrong client or scope with 400.
  if (status !== 200) throw failureOfStatus(status === 400 ? 401 : status);
  return `Bearer ${accessTokenIn(text)}`;
}
