/** A provider's record that a workspace lives at its customer's own address. */
import { Refusal } from '@bulkhead/protocol/errors';
import { type Database, WHOLE_SERVER } from '../database/database.ts';
import type { Queries } from '../database/schema.ts';
import type { WorkspaceTables } from './tables.ts';
import { findWorkspace } from './workspaces.ts';

type Pointer = WorkspaceTables['workspacePointers'];

export const codeTaken = (code: string): Refusal =>
  new Refusal('workspace_code_taken', `The workspace code "${code}" is already in use`);

export const findPointer = (db: Queries, code: string): Promise<Pointer | undefined> =>
  db.selectFrom('workspacePointers').selectAll().where('code', '=', code).executeTakeFirst();

export const setPointer = (database: Database, pointer: Pointer): Promise<void> =>
  database.write(WHOLE_SERVER, async ({ db }) => {
    if (await findWorkspace(db, pointer.code)) throw codeTaken(pointer.code);
    await db
      .insertInto('workspacePointers')
      .values(pointer)
      .onConflict((conflict) => conflict.column('code').doUpdateSet(pointer))
      .execute();
  });

export const removePointer = (database: Database, code: string): Promise<void> =>
  database.write(WHOLE_SERVER, async ({ db }) => {
    if (!(await findPointer(db, code)))
      throw new Refusal('not_found', `"${code}" is not a pointer`);
    await db.deleteFrom('workspacePointers').where('code', '=', code).execute();
  });
