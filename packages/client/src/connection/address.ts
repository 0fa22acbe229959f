import { SOCKET_PATH } from '@bulkhead/protocol/frames';
import { InsecureAddress } from '../errors.ts';

// Patterns rather than `URL`, whose React Native version parses only part of the standard.
const ADDRESS = /^(https?):\/\/([a-z\d.-]+|\[[a-f\d:]+\])(:\d+)?(\/[\w./~-]*)?$/i;
const LOOPBACK = /^(?:(?:[a-z\d-]+\.)*localhost|127(?:\.\d+){3}|\[::1\])$/i;

/** The address without a trailing slash. A bare host name gets `https://`. */
export function secureBaseUrl(typed: string): string {
  const address = typed.includes('://') ? typed.trim() : `https://${typed.trim()}`;
  const [, scheme = '', host = '', port = '', path = ''] = ADDRESS.exec(address) ?? [];
  if (scheme.toLowerCase() !== 'https' && !LOOPBACK.test(host)) throw new InsecureAddress();
  return `${scheme}://${host}${port}`.toLowerCase() + path.replace(/\/+$/, '');
}

export const socketUrlOf = (baseUrl: string): string =>
  secureBaseUrl(baseUrl).replace(/^http/, 'ws') + SOCKET_PATH;
