/** A member asks for their data to be deleted, and an admin completes the request. */
import { z } from 'zod';
import { personLabel } from './adminValues.ts';
import { emptyReply, endpoint } from './endpoint.ts';
import { pageFields, pageOf } from './paging.ts';
import { id, instant } from './values.ts';

const status = z.enum(['pending', 'done']);

export const deletionRequest = z.object({
  id,
  userId: id,
  requestedAt: instant,
  status,
  completedAt: instant.nullable(),
});
export type DeletionRequest = z.output<typeof deletionRequest>;

export const getMyDeletionRequest = endpoint({
  method: 'GET',
  path: '/account/deletion-request',
  summary: 'Read my pending deletion request',
  response: z.object({ request: deletionRequest.nullable() }),
});

export const requestDeletion = endpoint({
  method: 'PUT',
  path: '/account/deletion-request',
  summary: 'Ask for my data to be deleted. Asking again returns the same request',
  response: deletionRequest,
});

export const cancelDeletionRequest = endpoint({
  method: 'DELETE',
  path: '/account/deletion-request',
  summary: 'Withdraw my pending deletion request',
  response: emptyReply,
});

export const listDeletionRequests = endpoint({
  method: 'GET',
  path: '/admin/deletion-requests',
  summary: 'List deletion requests, oldest first. `person` is null once they have been erased',
  query: z.object({ ...pageFields, status }),
  response: pageOf(deletionRequest.extend({ person: personLabel.nullable() })),
});

export const completeDeletionRequest = endpoint({
  method: 'POST',
  path: '/admin/deletion-requests/:requestId/completion',
  summary: 'Erase the person from the server and their devices. It cannot be undone',
  params: z.object({ requestId: id }),
  response: deletionRequest,
});

export const eraseMember = endpoint({
  method: 'POST',
  path: '/admin/members/:userId/erasure',
  summary: 'Erase someone who has been removed, and so can no longer ask in the app',
  params: z.object({ userId: id }),
  response: deletionRequest,
});
