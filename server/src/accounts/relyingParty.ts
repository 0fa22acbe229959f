import type { Config } from '../config/config.ts';

/** Browsers refuse `localhost` as the parent of other origins, so local profiles share this one. */
export const LOCAL_PROFILE_DOMAIN = 'bulkhead.localhost';

/** The domain that passkeys belong to, and the pages and apps that may use them. */
export interface RelyingParty {
  id: string;
  origins: string[];
}

const androidOrigin = (fingerprint: string): string =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

export function relyingPartyFor(config: Config, requestOrigin = ''): RelyingParty {
  const pageHost = URL.parse(requestOrigin)?.hostname ?? '';
  if (config.isLocal && `.${pageHost}`.endsWith(`.${LOCAL_PROFILE_DOMAIN}`)) {
    return { id: LOCAL_PROFILE_DOMAIN, origins: [requestOrigin] };
  }
  const id = new URL(config.publicUrl).hostname;
  // An iOS app reports its associated domain as its origin, without a port.
  const iosOrigins = config.iosAppId ? [`https://${id}`] : [];
  const androidOrigins = config.android?.fingerprints.map(androidOrigin) ?? [];
  return {
    id,
    origins: [config.publicUrl, ...config.passkeyOrigins, ...iosOrigins, ...androidOrigins],
  };
}
