/** Requests for a trial, which a provider reviews from the command line. */
import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_WAITING_TRIAL_REQUESTS } from '@bulkhead/protocol/limits/accounts';
import { WHOLE_SERVER } from '../database/database.ts';
import type { Queries } from '../database/schema.ts';
import type { Write } from '../database/write.ts';
import { newId } from '../secrets.ts';
import type { CoreServices } from '../services.ts';
import type { TrialRequestRow } from './tables.ts';

export async function storeTrialRequest(
  { config, database }: Pick<CoreServices, 'config' | 'database'>,
  request: Omit<TrialRequestRow, 'id' | 'createdAt'>,
): Promise<void> {
  if (config.deploymentMode !== 'hosted') {
    throw new Refusal('not_found', 'This server does not offer trials');
  }
  await database.write(WHOLE_SERVER, async ({ db, now }) => {
    const { waiting } = await db
      .selectFrom('trialRequests')
      .select(({ fn }) => fn.countAll<number>().as('waiting'))
      .executeTakeFirstOrThrow();
    if (waiting >= MAX_WAITING_TRIAL_REQUESTS) {
      throw new Refusal('unavailable', 'Too many requests are waiting. Try again another day.');
    }
    // The operator types this id, and one that began with a hyphen would read as an option.
    const id = newId().replace(/^-/, '0');
    await db
      .insertInto('trialRequests')
      .values({ ...request, id, createdAt: now })
      .execute();
  });
}

export const listTrialRequests = (db: Queries): Promise<TrialRequestRow[]> =>
  db.selectFrom('trialRequests').selectAll().orderBy('createdAt').execute();

/** Deletes the request and returns it. */
export async function takeTrialRequest({ db }: Write, id: string): Promise<TrialRequestRow> {
  const request = await db
    .deleteFrom('trialRequests')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!request) throw new Refusal('not_found', `No trial request has the id "${id}"`);
  return request;
}
