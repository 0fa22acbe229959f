/** Keeps a hosted server's customers from making it call into the provider's own network. */
import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { isLoopback } from '../config/settings.ts';
import { ConnectionFailure } from './problems.ts';

/** The only IPv6 space that is routed on the internet. */
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(text: string): boolean {
  const address = ipaddr.process(text);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

/** What can be told without DNS. A URL has already turned every spelling of an address into one. */
export function namesInternalHost({ hostname }: URL): boolean {
  const host = hostname.replace(/^\[|\]$|\.$/g, '');
  return isIP(host) ? !isPublicAddress(host) : isLoopback(host);
}

/** Judges the very addresses that the socket connects to, so a name cannot change in between. */
export const lookUpPublic: LookupFunction = (hostname, options, done) => {
  lookup(hostname, options, (error, found, family) => {
    if (error) return done(error, found);
    const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
    if (addresses.every(isPublicAddress)) done(null, found, family);
    else done(new ConnectionFailure('internal_address'), []);
  });
};
