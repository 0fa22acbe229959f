import { lookUpWorkspace, requestTrial } from '@bulkhead/protocol/accounts';
import { workspaceCode } from '@bulkhead/protocol/accountValues';
import { endpoint } from '@bulkhead/protocol/endpoint';
import { Refusal } from '@bulkhead/protocol/errors';
import { TRIAL_REQUEST_RATE } from '@bulkhead/protocol/limits/accounts';
import { z } from 'zod';
import { signInMethods } from '../accounts/signInRoutes.ts';
import { type Route, route } from '../http/route.ts';
import { readLogo } from './branding.ts';
import { findPointer } from './pointers.ts';
import { storeTrialRequest } from './trials.ts';
import { describeWorkspace, workspaceByCode } from './workspaces.ts';

const getLogo = endpoint({
  method: 'GET',
  path: '/workspace/:code/logo/:version',
  summary: "The image at a workspace's `logoUrl`",
  params: z.object({ code: workspaceCode, version: z.string() }),
  response: z.unknown(),
});

export const workspaceRoutes: Route[] = [
  route(lookUpWorkspace, 'public', async ({ params: { code }, services }) => {
    const pointer = await findPointer(services.database.read, code);
    if (pointer) return { ...pointer, deploymentMode: 'on_premises' } as const;
    const workspace = await workspaceByCode(services.database.read, code);
    return { ...describeWorkspace(services.config, workspace), methods: signInMethods(services) };
  }),

  route(getLogo, 'public', async ({ params, services: { database }, reply }) => {
    const { id, logoHash } = await workspaceByCode(database.read, params.code);
    const logo = logoHash === params.version && (await readLogo(database.read, id));
    if (!logo) throw new Refusal('not_found', 'The workspace has no such logo');
    return reply
      .type(logo.contentType)
      .header('cache-control', 'max-age=31536000, immutable')
      .header('content-security-policy', "default-src 'none'; sandbox")
      .send(Buffer.from(logo.image));
  }),

  route(
    requestTrial,
    'public',
    async ({ body, services }) => {
      await storeTrialRequest(services, { ...body, note: body.note ?? '' });
      return {};
    },
    { rate: TRIAL_REQUEST_RATE },
  ),
];
