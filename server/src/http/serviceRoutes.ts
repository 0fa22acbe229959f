/** What load balancers, phones and tools ask of the server itself. */
import { getServerInfo } from '@bulkhead/protocol/accounts';
import { type Endpoint, endpoint } from '@bulkhead/protocol/endpoint';
import { Refusal } from '@bulkhead/protocol/errors';
import { WIRE_VERSION } from '@bulkhead/protocol/values';
import { z } from 'zod';
import type { Config } from '../config/config.ts';
import { type Route, route } from './route.ts';

const JOIN_PATH = '/join';

const readOnly = (path: string, summary: string): Endpoint =>
  endpoint({ method: 'GET', path, summary, response: z.unknown() });

const health = readOnly('/healthz', 'Say that the process is running');
const readiness = readOnly('/readyz', 'Say whether the database answers');

export const PROBE_PATHS = [health.path, readiness.path];

const wellKnown = (name: string, summary: string, content: (config: Config) => unknown): Route =>
  route(readOnly(`/.well-known/${name}`, summary), 'public', ({ services }) => {
    const document = content(services.config);
    if (!document) throw new Refusal('not_found', 'This server is not configured for that');
    return document;
  });

export const serviceRoutes: Route[] = [
  route(health, 'public', () => ({ status: 'ok' })),

  route(readiness, 'public', async ({ services }) => {
    await services.database.read.selectFrom('workspaces').select('id').limit(1).execute();
    return { status: 'ready' };
  }),

  route(getServerInfo, 'public', ({ services }) => ({
    wireVersion: WIRE_VERSION,
    acceptsTrialRequests: services.config.deploymentMode === 'hosted',
  })),

  route(readOnly('/openapi.json', 'Describe this API'), 'public', ({ request }) =>
    request.server.swagger(),
  ),

  wellKnown(
    'assetlinks.json',
    'Let the Android app open invite links and use passkeys',
    ({ android }) =>
      android && [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: android.packageName,
            sha256_cert_fingerprints: android.fingerprints,
          },
        },
      ],
  ),

  wellKnown(
    'apple-app-site-association',
    'Let the iOS app open invite links and use passkeys',
    ({ iosAppId }) =>
      iosAppId && {
        applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': JOIN_PATH }] }] },
        webcredentials: { apps: [iosAppId] },
      },
  ),

  wellKnown(
    'webauthn',
    'Let pages on other origins use passkeys',
    ({ passkeyOrigins }) => passkeyOrigins.length > 0 && { origins: passkeyOrigins },
  ),
];
