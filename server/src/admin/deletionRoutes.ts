import {
  cancelDeletionRequest,
  completeDeletionRequest,
  eraseMember,
  getMyDeletionRequest,
  listDeletionRequests,
  requestDeletion,
  type DeletionRequest,
} from '@bulkhead/protocol/deletionRequests';
import { DEFAULT_PAGE_SIZE } from '@bulkhead/protocol/limits/admin';
import { eraseFromAudit } from '../audit/log.ts';
import type { Queries, Tables } from '../database/schema.ts';
import type { Write } from '../database/write.ts';
import { confirmCaller } from '../devices/tokens.ts';
import { numericCursor } from '../directory/listing.ts';
import { route, type Route } from '../http/route.ts';
import { newId } from '../secrets.ts';
import { isErased } from '../walls/edits.ts';
import { known } from '../walls/gate.ts';
import { asAdmin, type AdminWrite } from './adminWrite.ts';
import { requireStatus } from './changeRoutes.ts';
import { personLabel } from './views.ts';

type Row = Tables['deletionRequests'];

const requestView = ({ id, userId, requestedAt, completedAt }: Row): DeletionRequest => {
  return {
    id,
    userId,
    requestedAt,
    completedAt,
    status: completedAt === null ? 'pending' : 'done',
  };
};

const findRequest = (
  db: Queries,
  key: { workspaceId: string } & ({ id: string } | { userId: string }),
): Promise<Row | undefined> =>
  db
    .selectFrom('deletionRequests')
    .selectAll()
    .where((row) => row.and(key))
    .executeTakeFirst();

async function openRequest({ db, workspaceId, now }: Write, userId: string): Promise<Row> {
  const existing = await findRequest(db, { workspaceId, userId });
  if (existing) return existing;
  const request = { id: newId(), workspaceId, userId, requestedAt: now, completedAt: null };
  await db.insertInto('deletionRequests').values(request).execute();
  return request;
}

/** Accounts, mail, files and calls each erase their own part as they react to the change. */
async function complete({ write, change }: AdminWrite, request: Row): Promise<DeletionRequest> {
  if (request.completedAt !== null) return requestView(request);
  await change([{ type: 'person.erase', id: request.userId }]);
  await eraseFromAudit(write, request.userId);
  await write.db
    .updateTable('deletionRequests')
    .set({ completedAt: write.now })
    .where('workspaceId', '=', write.workspaceId)
    .where('id', '=', request.id)
    .execute();
  return requestView({ ...request, completedAt: write.now });
}

export const deletionRoutes: Route[] = [
  route(getMyDeletionRequest, 'account', async ({ services, caller: { workspaceId, userId } }) => {
    const request = await findRequest(services.database.read, { workspaceId, userId });
    return { request: request ? requestView(request) : null };
  }),

  route(requestDeletion, 'account', ({ services, caller }) =>
    services.database.write(caller.workspaceId, async (write) => {
      await confirmCaller(write, caller);
      return requestView(await openRequest(write, caller.userId));
    }),
  ),

  route(cancelDeletionRequest, 'account', ({ services, caller: { workspaceId, userId } }) =>
    services.database.write(workspaceId, async ({ db }) => {
      await db
        .deleteFrom('deletionRequests')
        .where((row) => row.and({ workspaceId, userId }))
        .where('completedAt', 'is', null)
        .execute();
      return {};
    }),
  ),

  route(listDeletionRequests, 'admin', async ({ services, caller, query }) => {
    const { status, cursor = '0', limit = DEFAULT_PAGE_SIZE } = query;
    const start = numericCursor(cursor);
    const all = services.database.read
      .selectFrom('deletionRequests')
      .where('workspaceId', '=', caller.workspaceId)
      .where('completedAt', status === 'pending' ? 'is' : 'is not', null);
    const { total } = await all
      .select((row) => row.fn.countAll<number>().as('total'))
      .executeTakeFirstOrThrow();
    const ordered = all.selectAll().orderBy('requestedAt').orderBy('id');
    const rows = await ordered.limit(limit).offset(start).execute();
    const { people } = await services.walls.current(caller.workspaceId);
    const items = rows.map((row) => {
      const person = known(people.get(row.userId));
      return { ...requestView(row), person: isErased(person) ? null : personLabel(person) };
    });
    return { items, total, next: start + limit < total ? String(start + limit) : null };
  }),

  route(completeDeletionRequest, 'admin', ({ services, caller, params }) =>
    asAdmin(services, caller, async (admin) => {
      const key = { workspaceId: caller.workspaceId, id: params.requestId };
      return complete(admin, known(await findRequest(admin.write.db, key)));
    }),
  ),

  route(eraseMember, 'admin', ({ services, caller, params }) =>
    asAdmin(services, caller, async (admin) => {
      const { id } = requireStatus(admin.organisation.people.get(params.userId), 'removed');
      return complete(admin, await openRequest(admin.write, id));
    }),
  ),
];
