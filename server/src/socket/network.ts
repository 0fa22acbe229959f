import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber holds a whole /64, so that is what counts as an address. */
export function networkOf({ ip }: { ip: string }): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
