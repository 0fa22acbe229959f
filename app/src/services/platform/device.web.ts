import type { Platform } from '@bulkhead/client/platform';

/** In order: each user agent also claims to be some of those after it. */
const BROWSERS = {
  Edg: 'Edge',
  OPR: 'Opera',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  CrOS: 'ChromeOS',
  Windows: 'Windows',
  Macintosh: 'macOS',
  Linux: 'Linux',
};

const firstNamed = (names: Record<string, string>): string | undefined =>
  Object.entries(names).find(([token]) => navigator.userAgent.includes(token))?.[1];

export function describeDevice(): Platform['device'] {
  const browser = firstNamed(BROWSERS) ?? 'Browser';
  const system = firstNamed(SYSTEMS);
  return { name: system ? `${browser} (${system})` : browser, platform: 'web' };
}
